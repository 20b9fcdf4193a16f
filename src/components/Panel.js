import { Text, View } from "react-native";
import styles from "../styles/components/Panel.styles";

export default function Panel({ title, children }) {
  return (
    <View style={styles.panel}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}
