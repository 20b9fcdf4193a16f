import { StyleSheet } from "react-native";
import { COLOR, RADIUS, SPACE, SURFACE, TOUCH_TARGET, TYPE } from "../tokens";

export default StyleSheet.create({
  trigger: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
  pressed: SURFACE.pressed,
  menu: {
    ...SURFACE.card,
    width: 230,
    paddingVertical: SPACE.tiny,
    borderColor: COLOR.outline,
    borderRadius: RADIUS.button,
  },
  option: {
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: SPACE.medium,
  },
  optionText: TYPE.label,
  dangerText: { color: COLOR.error },
});
