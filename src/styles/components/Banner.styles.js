import { StyleSheet } from "react-native";
import { COLOR, RADIUS, SPACE, TOUCH_TARGET, TYPE } from "../tokens";

export default StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACE.snug,
    paddingRight: SPACE.tiny,
    backgroundColor: COLOR.border,
    borderRadius: RADIUS.row,
  },
  errorBanner: { backgroundColor: COLOR.errorWell },
  text: {
    ...TYPE.body,
    fontSize: 15,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: "45%",
    paddingVertical: SPACE.small,
    paddingRight: SPACE.small,
  },
  errorText: { color: COLOR.error },
  buttons: { flexDirection: "row", marginLeft: "auto" },
});
