import { StyleSheet } from "react-native";
import { SPACE, TYPE } from "../tokens";

export default StyleSheet.create({
  board: { flex: 1 },
  unmeasured: { opacity: 0 },
  middle: { flexGrow: 1, justifyContent: "center" },
  centred: { textAlign: "center" },
  largeName: { fontWeight: "800", textAlign: "center" },
  listedName: { fontWeight: "700", padding: SPACE.tiny },
  hint: { ...TYPE.caption, textAlign: "center", paddingTop: SPACE.tiny },
});
