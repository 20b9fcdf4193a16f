import { StyleSheet } from "react-native";
import { COLOR, RADIUS, SPACE, TYPE } from "../tokens";

export default StyleSheet.create({
  board: { flex: 1 },
  flush: { paddingVertical: 0 },
  card: {
    marginBottom: SPACE.small,
    backgroundColor: COLOR.white,
    borderRadius: RADIUS.card,
    overflow: "hidden",
  },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.small,
    backgroundColor: COLOR.amber,
  },
  title: { ...TYPE.cardTitle, color: COLOR.ink },
  size: { ...TYPE.caption, color: COLOR.ink },
  names: { flexDirection: "row", flexWrap: "wrap", padding: SPACE.small },
  name: {
    ...TYPE.label,
    fontSize: 18,
    color: COLOR.ink,
    minWidth: "50%",
    maxWidth: "100%",
    paddingHorizontal: SPACE.small,
    paddingVertical: 2,
  },
});
