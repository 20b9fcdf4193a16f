import { StyleSheet } from "react-native";
import { COLOR, SPACE, SURFACE, TOUCH_TARGET, TYPE } from "../tokens";

export default StyleSheet.create({
  rows: { gap: SPACE.small },
  row: {
    ...SURFACE.row,
    borderColor: COLOR.outline,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "space-between",
    columnGap: SPACE.small,
    minHeight: TOUCH_TARGET,
    padding: SPACE.snug,
  },
  pressed: SURFACE.pressed,
  name: { ...TYPE.label, flexShrink: 1 },
});
