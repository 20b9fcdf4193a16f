import { ScrollView, Text, View } from "react-native";
import styles from "../styles/components/EmptyState.styles";
import { SCALE_CAP } from "../styles/tokens";
import { useLayout } from "../styles/useLayout";
import ButtonRow from "./ButtonRow";
import Mark from "./Mark";

/** Fills a screen that has nothing to show. Its children are the ways on. */
export default function EmptyState({ title, message, children }) {
  const { isLandscape } = useLayout();
  const centred = !isLandscape && styles.centred;
  return (
    <ScrollView
      contentContainerStyle={[styles.content, isLandscape && styles.beside]}
    >
      <View style={styles.halo}>
        <Mark style={styles.mark} />
      </View>
      <View style={[styles.words, !isLandscape && styles.wordsBelow]}>
        <Text
          role="heading"
          style={[styles.title, centred]}
          maxFontSizeMultiplier={SCALE_CAP}
        >
          {title}
        </Text>
        <Text style={[styles.message, centred]}>{message}</Text>
        <ButtonRow>{children}</ButtonRow>
      </View>
    </ScrollView>
  );
}
