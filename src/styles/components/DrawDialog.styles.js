import { StyleSheet } from "react-native";
import { SPACE, SURFACE, TYPE } from "../tokens";

export default StyleSheet.create({
  lines: {
    ...SURFACE.row,
    height: 420,
    flexShrink: 1,
    paddingHorizontal: SPACE.snug,
    overflow: "hidden",
  },
  line: { ...TYPE.body, paddingVertical: SPACE.tiny },
});
