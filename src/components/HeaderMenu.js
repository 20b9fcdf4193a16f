import { Text, View } from "react-native";
import styles from "../styles/components/Button.styles";
import { SCALE_CAP } from "../styles/tokens";
import ActionMenu from "./ActionMenu";

export default function HeaderMenu({ items }) {
  return (
    <ActionMenu label="Menu" items={items}>
      <View style={[styles.button, styles.primary]}>
        <Text style={styles.inkText} maxFontSizeMultiplier={SCALE_CAP}>
          Menu
        </Text>
      </View>
    </ActionMenu>
  );
}
