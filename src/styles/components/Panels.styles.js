import { StyleSheet } from "react-native";
import { SPACE } from "../tokens";

export default StyleSheet.create({
  panels: { gap: SPACE.snug, paddingVertical: SPACE.snug },
  beside: { flexDirection: "row" },
  column: { gap: SPACE.snug },
  half: { flex: 1 },
});
