import { StyleSheet } from "react-native";
import { COLOR, RADIUS, SPACE, SURFACE, TOUCH_TARGET, TYPE } from "../tokens";

export default StyleSheet.create({
  layer: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    ...SURFACE.raised,
    maxWidth: "92%",
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    marginTop: SPACE.small,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    backgroundColor: COLOR.well,
    borderColor: COLOR.amber,
    borderWidth: 2,
    borderRadius: RADIUS.button,
  },
  text: { ...TYPE.label, textAlign: "center" },
});
