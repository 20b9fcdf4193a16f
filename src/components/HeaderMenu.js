import { Text, View } from "react-native";
import styles from "../styles/components/Button.styles";
import { HEADING_MAX_SCALE } from "../styles/tokens";
import ActionMenu from "./ActionMenu";

export default function HeaderMenu({ items }) {
  return (
    <ActionMenu label="Menu" items={items}>
      <View style={[styles.button, styles.primary]}>
        <Text style={styles.inkText} maxFontSizeMultiplier={HEADING_MAX_SCALE}>
          Menu
        </Text>
      </View>
    </ActionMenu>
  );
}
