import { StyleSheet } from "react-native";
import { COLUMN, SPACE } from "../tokens";

export default StyleSheet.create({
  fill: { flex: 1 },
  column: { ...COLUMN, flex: 1 },
  banner: { paddingTop: SPACE.small, paddingBottom: SPACE.tiny },
  footer: { paddingTop: SPACE.small, paddingBottom: SPACE.snug },
});
