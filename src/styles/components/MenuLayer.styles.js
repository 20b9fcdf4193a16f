import { StyleSheet } from "react-native";
import { COLOR } from "../tokens";

export default StyleSheet.create({
  backdrop: { backgroundColor: COLOR.black, opacity: 0.3 },
});
