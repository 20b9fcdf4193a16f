import { Text, View } from "react-native";
import styles from "../styles/components/Pill.styles";

export default function Pill({ text, isAmber = false }) {
  return (
    <View style={[styles.pill, isAmber && styles.amberPill]}>
      <Text style={[styles.text, isAmber && styles.amberText]}>{text}</Text>
    </View>
  );
}
