import { Text, View } from "react-native";
import styles from "../styles/components/Fact.styles";

export default function Fact({ label, value }) {
  return (
    <View accessible style={styles.row}>
      <Text style={styles.label}>{label}</Text>
      <Text style={styles.value}>{value}</Text>
    </View>
  );
}
