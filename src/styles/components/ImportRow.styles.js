import { StyleSheet } from "react-native";
import { COLOR, SPACE, SURFACE, TOUCH_TARGET, TYPE } from "../tokens";

export default StyleSheet.create({
  row: {
    ...SURFACE.row,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.snug,
    minHeight: TOUCH_TARGET,
    marginVertical: SPACE.tiny,
    paddingHorizontal: SPACE.snug,
    paddingVertical: SPACE.small,
  },
  pressed: SURFACE.pressed,
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderColor: COLOR.outline,
    borderWidth: 2,
    borderRadius: 6,
  },
  tickedBox: { backgroundColor: COLOR.amber, borderColor: COLOR.amber },
  tick: {
    width: 7,
    height: 13,
    marginTop: -3,
    borderColor: COLOR.ink,
    borderRightWidth: 3,
    borderBottomWidth: 3,
    transform: [{ rotate: "45deg" }],
  },
  name: { ...TYPE.body, flex: 1 },
  leftOut: { color: COLOR.muted, textDecorationLine: "line-through" },
});
