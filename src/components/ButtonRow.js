import { View } from "react-native";
import styles from "../styles/components/ButtonRow.styles";

/** Wraps onto more lines when large text leaves no room. */
export default function ButtonRow({ children, ...viewProps }) {
  return (
    <View style={styles.row} {...viewProps}>
      {children}
    </View>
  );
}
