import { StyleSheet } from "react-native";
import { RADIUS, SPACE, SURFACE, TYPE } from "../tokens";

export default StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.large,
    padding: SPACE.medium,
  },
  beside: { flexDirection: "row" },
  halo: { ...SURFACE.card, borderRadius: RADIUS.pill, padding: SPACE.large },
  mark: { width: 96, height: 96 },
  words: { flexShrink: 1, maxWidth: 380, gap: SPACE.small },
  wordsBelow: { flexShrink: 0, width: "100%" },
  centred: { textAlign: "center" },
  title: TYPE.hero,
  message: { ...TYPE.body, lineHeight: 23, marginBottom: SPACE.small },
});
