import { StyleSheet } from "react-native";
import { TYPE } from "../tokens";

export default StyleSheet.create({
  note: TYPE.caption,
});
