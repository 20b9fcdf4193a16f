import { Text } from "react-native";
import styles from "../styles/components/Note.styles";

export default function Note({ children }) {
  return <Text style={styles.note}>{children}</Text>;
}
