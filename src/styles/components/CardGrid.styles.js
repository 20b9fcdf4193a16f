import { StyleSheet } from "react-native";
import { SPACE } from "../tokens";

export default StyleSheet.create({
  // The cells' padding makes the gaps, and this takes it back at the edges.
  grid: { flex: 1, marginHorizontal: -SPACE.snug / 2 },
  cell: { flexGrow: 1, padding: SPACE.snug / 2 },
});
