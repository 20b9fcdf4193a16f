import { StyleSheet } from "react-native";
import { SPACE } from "../tokens";

export default StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.small },
});
