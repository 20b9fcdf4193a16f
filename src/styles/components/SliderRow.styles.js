import { StyleSheet } from "react-native";
import { TOUCH_TARGET } from "../tokens";

export default StyleSheet.create({
  // The style reaches only a wrapper. As a row, that stretches the control.
  slider: { flexDirection: "row", height: TOUCH_TARGET },
});
