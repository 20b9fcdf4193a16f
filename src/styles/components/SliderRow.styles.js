import { StyleSheet } from "react-native";
import { TOUCH_TARGET } from "../tokens";

export default StyleSheet.create({
  slider: { height: TOUCH_TARGET },
});
