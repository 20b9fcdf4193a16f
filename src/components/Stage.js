import { ScrollView, View } from "react-native";
import styles from "../styles/components/Stage.styles";
import { useLayout } from "../styles/useLayout";

/**
 * A result, with its controls (the children) below it, or beside it in
 * landscape. The controls scroll when they must; `action` always shows.
 */
export default function Stage({ result, action, children }) {
  const { isLandscape } = useLayout();
  return (
    <View style={[styles.stage, isLandscape && styles.beside]}>
      <View style={styles.result}>{result}</View>
      <View
        style={[
          styles.desk,
          isLandscape ? styles.deskBeside : styles.deskBelow,
        ]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          persistentScrollbar
          contentContainerStyle={styles.controls}
        >
          {children}
        </ScrollView>
        {action}
      </View>
    </View>
  );
}
