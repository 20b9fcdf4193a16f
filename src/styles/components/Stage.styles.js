import { StyleSheet } from "react-native";
import { SPACE } from "../tokens";

export default StyleSheet.create({
  stage: { flex: 1, gap: SPACE.snug, paddingVertical: SPACE.snug },
  beside: {
    flexDirection: "row",
    gap: SPACE.medium,
    paddingVertical: SPACE.small,
  },
  result: { flex: 1 },
  desk: { gap: SPACE.small },
  deskBelow: { maxHeight: "62%" },
  deskBeside: { width: "44%", minWidth: 310, maxWidth: 400 },
  controls: { flexGrow: 1, justifyContent: "flex-end", gap: SPACE.small },
});
