import { ScrollView } from "react-native";
import styles from "../styles/components/Panels.styles";

export default function Panels({ children }) {
  return (
    <ScrollView contentContainerStyle={styles.panels}>{children}</ScrollView>
  );
}
