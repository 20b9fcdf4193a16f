import { StyleSheet } from "react-native";
import { SPACE, SURFACE, TYPE } from "../tokens";

export default StyleSheet.create({
  panel: { ...SURFACE.card, padding: SPACE.medium, gap: SPACE.snug },
  title: TYPE.cardTitle,
});
