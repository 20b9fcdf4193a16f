import { StyleSheet } from "react-native";
import { SPACE, SURFACE, TYPE } from "../tokens";

export default StyleSheet.create({
  row: { ...SURFACE.row, marginVertical: SPACE.tiny, padding: SPACE.snug },
  fileName: TYPE.label,
});
