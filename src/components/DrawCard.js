import { Text, View } from "react-native";
import styles from "../styles/components/DrawCard.styles";
import { drawSummary, drawTag, formatTime } from "../utils/drawText";
import { countOf } from "../utils/wording";
import Button from "./Button";
import Note from "./Note";
import Pill from "./Pill";

export default function DrawCard({ draw, onShowAll }) {
  const tag = drawTag(draw);
  const summary = drawSummary(draw);
  return (
    <View testID="draw" style={styles.card}>
      <View style={styles.heading}>
        <Text style={styles.listName}>{draw.listName}</Text>
        {tag && <Pill text={tag} isAmber={draw.undone} />}
      </View>
      <Note>{formatTime(draw.createdAt)}</Note>
      <Text style={[styles.names, draw.undone && styles.undone]}>
        {summary.text}
      </Text>
      {!summary.isWhole && (
        <Button
          kind="link"
          label={`Show all ${countOf(draw.names.length, "name")}`}
          onPress={onShowAll}
        />
      )}
    </View>
  );
}
