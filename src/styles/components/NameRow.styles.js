import { StyleSheet } from "react-native";
import { COLOR, SPACE, SURFACE, TYPE } from "../tokens";

export default StyleSheet.create({
  row: {
    ...SURFACE.row,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    marginVertical: SPACE.tiny,
    paddingLeft: SPACE.snug,
    paddingRight: SPACE.tiny,
  },
  who: { flexShrink: 1, paddingVertical: SPACE.tiny },
  name: { ...TYPE.body, fontWeight: "600", lineHeight: 22 },
  outOfPool: { color: COLOR.muted },
  marks: { flexDirection: "row", gap: SPACE.tiny },
  buttons: {
    flexDirection: "row",
    flexWrap: "wrap",
    flexShrink: 1,
    marginLeft: "auto",
  },
});
