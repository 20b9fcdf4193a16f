import { StyleSheet } from "react-native";
import { COLOR } from "../tokens";

export default StyleSheet.create({
  root: { flex: 1, backgroundColor: COLOR.page },
});
