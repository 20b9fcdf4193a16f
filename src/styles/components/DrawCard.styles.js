import { StyleSheet } from "react-native";
import { COLOR, SPACE, SURFACE, TYPE } from "../tokens";

export default StyleSheet.create({
  card: {
    ...SURFACE.card,
    flexGrow: 1,
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.snug,
  },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.small,
  },
  listName: { ...TYPE.userCardTitle, flexShrink: 1 },
  names: { ...TYPE.body, lineHeight: 23, marginTop: SPACE.small },
  undone: { color: COLOR.muted, textDecorationLine: "line-through" },
});
