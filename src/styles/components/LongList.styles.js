import { StyleSheet } from "react-native";
import { SPACE } from "../tokens";

export default StyleSheet.create({
  content: { paddingVertical: SPACE.small },
});
