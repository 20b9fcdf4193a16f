import { StyleSheet } from "react-native";
import { SPACE, SURFACE, TYPE } from "../tokens";

export default StyleSheet.create({
  panel: {
    ...SURFACE.card,
    flexGrow: 1,
    width: "100%",
    padding: SPACE.medium,
    gap: SPACE.snug,
  },
  half: { width: "45%" },
  title: TYPE.cardTitle,
});
