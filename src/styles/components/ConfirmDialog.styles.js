import { StyleSheet } from "react-native";
import { SPACE, TYPE } from "../tokens";

export default StyleSheet.create({
  content: { gap: SPACE.small },
  message: { ...TYPE.body, lineHeight: 23 },
});
