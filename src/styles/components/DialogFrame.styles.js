import { StyleSheet } from "react-native";
import { COLOR, SPACE, SURFACE, TYPE } from "../tokens";

export default StyleSheet.create({
  dialog: {
    ...SURFACE.card,
    ...SURFACE.raised,
    borderColor: COLOR.outline,
    minWidth: 0,
    maxWidth: 440,
    margin: 0,
    padding: 0,
  },
  wideDialog: { maxWidth: 600 },
  // The library's own header and blur differ by platform.
  unused: { display: "none" },
  body: { flexShrink: 1, padding: SPACE.medium, gap: SPACE.snug },
  lowBody: { paddingVertical: SPACE.snug, gap: SPACE.small },
  title: TYPE.userCardTitle,
});
