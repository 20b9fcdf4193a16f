import { StyleSheet } from "react-native";
import { COLOR, RADIUS, SPACE, SURFACE, TOUCH_TARGET, TYPE } from "../tokens";

export default StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    paddingHorizontal: SPACE.medium,
    paddingVertical: SPACE.tiny,
    borderRadius: RADIUS.button,
    alignItems: "center",
    justifyContent: "center",
  },
  grow: { flexGrow: 1 },
  pressed: SURFACE.pressed,
  disabled: {
    ...SURFACE.disabled,
    backgroundColor: COLOR.panel,
    borderColor: COLOR.outline,
    borderWidth: 2,
  },
  disabledText: { color: COLOR.text },

  hero: { minHeight: 64, borderRadius: RADIUS.card },
  primary: { backgroundColor: COLOR.amber },
  secondary: {
    backgroundColor: COLOR.panel,
    borderColor: COLOR.outline,
    borderWidth: 2,
    paddingHorizontal: SPACE.snug,
  },
  symbol: { minWidth: 56 },
  danger: { backgroundColor: COLOR.error },
  onCard: {
    borderColor: COLOR.ink,
    borderWidth: 2,
    paddingHorizontal: SPACE.snug,
  },
  link: { paddingHorizontal: SPACE.small },

  heroText: { ...TYPE.hero, color: COLOR.ink, textAlign: "center" },
  symbolText: { ...TYPE.label, fontSize: 24 },
  inkText: {
    ...TYPE.label,
    fontWeight: "800",
    color: COLOR.ink,
    textAlign: "center",
  },
  lightText: { ...TYPE.label, textAlign: "center" },
  linkText: { ...TYPE.label, fontSize: 14, color: COLOR.sky },
  dangerLinkText: { color: COLOR.error },
});
