import { StyleSheet } from "react-native";
import { SPACE } from "../tokens";

export default StyleSheet.create({
  body: { flex: 1 },
  beside: { flexDirection: "row", gap: SPACE.medium },
  optionsAbove: { flexGrow: 0, maxHeight: "60%" },
  fill: { flex: 1 },
  options: { gap: SPACE.small, paddingTop: SPACE.snug },
});
