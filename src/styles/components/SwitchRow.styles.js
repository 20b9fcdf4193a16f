import { StyleSheet } from "react-native";
import { SPACE, SURFACE, TOUCH_TARGET, TYPE } from "../tokens";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.snug,
    minHeight: TOUCH_TARGET,
  },
  pressed: SURFACE.pressed,
  words: { flex: 1 },
  label: TYPE.label,
  untouchable: { pointerEvents: "none" },
});
