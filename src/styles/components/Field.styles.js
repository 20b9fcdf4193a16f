import { StyleSheet } from "react-native";
import { COLOR, RADIUS, SPACE, TOUCH_TARGET, TYPE } from "../tokens";

export default StyleSheet.create({
  field: { gap: SPACE.tiny },
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.small },
  label: TYPE.label,
  input: {
    ...TYPE.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 72,
    paddingHorizontal: SPACE.snug,
    paddingTop: SPACE.snug,
    paddingBottom: SPACE.snug,
    backgroundColor: COLOR.well,
    borderColor: COLOR.outline,
    borderWidth: 1.5,
    borderRadius: RADIUS.input,
  },
  focused: { borderColor: COLOR.amber },
  refused: { borderColor: COLOR.error },
  error: { ...TYPE.caption, color: COLOR.error },
});
