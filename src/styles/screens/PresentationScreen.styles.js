import { StyleSheet } from "react-native";
import { SPACE, SURFACE, TOUCH_TARGET, TYPE } from "../tokens";

export default StyleSheet.create({
  fill: { flex: 1 },
  stage: { flex: 1, paddingHorizontal: SPACE.medium },
  listName: {
    ...TYPE.userCardTitle,
    textAlign: "center",
    paddingVertical: SPACE.snug,
  },
  close: { minHeight: TOUCH_TARGET, justifyContent: "center" },
  closeText: { ...TYPE.caption, textAlign: "center" },
  pressed: SURFACE.pressed,
});
