import { StyleSheet } from "react-native";
import { COLOR, COLUMN, SPACE, TOUCH_TARGET, TYPE } from "../tokens";

export default StyleSheet.create({
  header: { borderBottomColor: COLOR.border, borderBottomWidth: 1 },
  content: { ...COLUMN, paddingVertical: SPACE.small, gap: SPACE.small },
  oneRow: { flexDirection: "row", alignItems: "flex-start" },
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.snug,
  },
  fill: { flex: 1 },
  inputBeside: { flex: 1.5 },
  mark: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  homeTitle: TYPE.hero,
  title: TYPE.title,
  listName: TYPE.userTitle,
  caption: TYPE.caption,
});
