import { StyleSheet } from "react-native";
import { COLOR, RADIUS, SPACE, SURFACE, TOUCH_TARGET, TYPE } from "../tokens";

export default StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.small },
  value: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    backgroundColor: COLOR.well,
    borderColor: COLOR.outline,
    borderWidth: 1.5,
    borderRadius: RADIUS.input,
  },
  valueText: { ...TYPE.label, fontSize: 18, textAlign: "center" },
  pressed: SURFACE.pressed,
  disabled: SURFACE.disabled,
});
