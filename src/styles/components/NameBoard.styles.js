import { StyleSheet } from "react-native";
import { SPACE } from "../tokens";

export default StyleSheet.create({
  board: { flex: 1 },
  unmeasured: { opacity: 0 },
  centred: { flexGrow: 1, justifyContent: "center" },
  name: { fontWeight: "800" },
  centredName: { textAlign: "center" },
  listedName: { fontWeight: "700", padding: SPACE.tiny },
});
