import { StyleSheet } from "react-native";
import { COLOR, RADIUS, SPACE, SURFACE, TYPE } from "../tokens";

export default StyleSheet.create({
  card: {
    ...SURFACE.raised,
    flex: 1,
    padding: SPACE.snug,
    gap: SPACE.tiny,
    backgroundColor: COLOR.white,
    borderRadius: RADIUS.result,
  },
  amberCard: { backgroundColor: COLOR.amber },
  backdrop: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: "center",
    justifyContent: "center",
  },
  watermark: { width: "72%", height: "72%", opacity: 0.1 },
  words: { flexGrow: 1, justifyContent: "center", gap: SPACE.tiny },
  title: { ...TYPE.hero, color: COLOR.ink, textAlign: "center" },
  message: { ...TYPE.body, color: COLOR.ink, textAlign: "center" },
  footer: { flexDirection: "row", alignItems: "center", gap: SPACE.small },
  caption: { ...TYPE.caption, flex: 1, color: COLOR.ink, textAlign: "center" },
});
