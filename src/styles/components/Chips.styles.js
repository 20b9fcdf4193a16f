import { StyleSheet } from "react-native";
import { COLOR, RADIUS, SPACE, SURFACE, TOUCH_TARGET, TYPE } from "../tokens";

export default StyleSheet.create({
  groupLabel: { ...TYPE.body, width: "100%" },
  chip: {
    flexGrow: 1,
    maxWidth: "100%",
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.snug,
    paddingVertical: SPACE.tiny,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: COLOR.well,
    borderColor: COLOR.outline,
    borderWidth: 1.5,
    borderRadius: RADIUS.result,
  },
  chosen: {
    borderColor: COLOR.amber,
    boxShadow: `inset 0 0 0 1.5px ${COLOR.amber}`,
  },
  pressed: SURFACE.pressed,
  swatchChip: {
    flexDirection: "row",
    gap: SPACE.small,
    minWidth: "30%",
    paddingHorizontal: SPACE.small,
  },
  swatch: {
    width: 18,
    height: 18,
    borderRadius: RADIUS.pill,
    borderColor: COLOR.muted,
    borderWidth: 1,
  },
  label: { ...TYPE.label, fontSize: 15, textAlign: "center" },
  chosenLabel: { color: COLOR.amber },
  detail: { ...TYPE.caption, fontSize: 12 },
});
