import { StyleSheet } from "react-native";
import { COLOR, SPACE, TYPE } from "../tokens";

export default StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.medium,
  },
  label: { ...TYPE.body, flexShrink: 1 },
  value: { ...TYPE.label, flexShrink: 1, color: COLOR.sky },
});
