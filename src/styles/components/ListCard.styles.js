import { StyleSheet } from "react-native";
import { COLOR, RADIUS, SPACE, SURFACE, TOUCH_TARGET, TYPE } from "../tokens";

export default StyleSheet.create({
  card: {
    ...SURFACE.card,
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
  },
  body: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    gap: SPACE.snug,
    padding: SPACE.medium,
    paddingRight: 0,
  },
  pressed: SURFACE.pressed,
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.small,
  },
  name: { ...TYPE.userCardTitle, flexShrink: 1 },
  track: { height: 6, backgroundColor: COLOR.well, borderRadius: RADIUS.pill },
  bar: {
    height: "100%",
    backgroundColor: COLOR.amber,
    borderRadius: RADIUS.pill,
  },
  dot: {
    width: 5,
    height: 5,
    margin: 1.5,
    backgroundColor: COLOR.sky,
    borderRadius: RADIUS.pill,
  },
});
