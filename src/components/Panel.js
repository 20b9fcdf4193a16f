import { Text, View } from "react-native";
import styles from "../styles/components/Panel.styles";
import { useLayout } from "../styles/useLayout";

export default function Panel({ title, children }) {
  const { cardColumns } = useLayout();
  return (
    <View style={[styles.panel, cardColumns > 1 && styles.half]}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}
