import { StyleSheet } from "react-native";
import { COLOR, RADIUS, SPACE, SURFACE, TOUCH_TARGET, TYPE } from "../tokens";

export default StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: SPACE.small, paddingTop: SPACE.small },
  suggestion: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.small,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.medium,
    backgroundColor: COLOR.well,
    borderColor: COLOR.outline,
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
  pressed: SURFACE.pressed,
  plus: { ...TYPE.label, color: COLOR.amber },
  name: TYPE.label,
});
