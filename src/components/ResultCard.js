import { ScrollView, Text, View } from "react-native";
import styles from "../styles/components/ResultCard.styles";
import { COLOR, SCALE_CAP } from "../styles/tokens";
import Button from "./Button";
import Entrance from "./Entrance";
import Mark from "./Mark";
import NameBoard from "./NameBoard";

const TURN_MS = 300;

/**
 * Shows `draw` or, with none, `title` and `message`. It turns over whenever
 * `turn` changes, to its other colour, so that a repeat is plainly a new draw.
 */
export default function ResultCard({
  turn = 0,
  caption,
  draw,
  numbered,
  title,
  message,
  onUndo,
  onCopy,
}) {
  const isAmber = turn > 0 && turn % 2 === 0;
  return (
    <Entrance
      kind="flip"
      cue={turn}
      duration={TURN_MS}
      style={[styles.card, isAmber && styles.amberCard]}
    >
      <View style={styles.backdrop}>
        <Mark style={styles.watermark} />
      </View>

      {draw ? (
        <NameBoard
          drawId={draw.id}
          names={draw.names}
          numbered={numbered}
          color={COLOR.ink}
          minSize={18}
          maxSize={128}
        />
      ) : (
        <ScrollView contentContainerStyle={styles.words}>
          <Text style={styles.title} maxFontSizeMultiplier={SCALE_CAP}>
            {title}
          </Text>
          {message && <Text style={styles.message}>{message}</Text>}
        </ScrollView>
      )}

      <View style={styles.footer}>
        {onUndo && (
          <Button
            kind="onCard"
            label="Undo"
            maxScale={SCALE_CAP}
            onPress={onUndo}
          />
        )}
        {caption && (
          <Text style={styles.caption} maxFontSizeMultiplier={SCALE_CAP}>
            {caption}
          </Text>
        )}
        {onCopy && (
          <Button
            kind="onCard"
            label="Copy"
            maxScale={SCALE_CAP}
            onPress={onCopy}
          />
        )}
      </View>
    </Entrance>
  );
}
