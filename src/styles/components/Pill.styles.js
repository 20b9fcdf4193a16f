import { StyleSheet } from "react-native";
import { COLOR, RADIUS, SPACE, TYPE } from "../tokens";

export default StyleSheet.create({
  pill: {
    paddingHorizontal: SPACE.small,
    paddingVertical: 2,
    backgroundColor: COLOR.border,
    borderRadius: RADIUS.pill,
  },
  amberPill: { backgroundColor: COLOR.amber },
  text: { ...TYPE.label, fontSize: 13 },
  amberText: { color: COLOR.ink },
});
