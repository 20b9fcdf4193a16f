import { View } from "react-native";
import styles from "../styles/components/Toast.styles";
import { useSafePadding } from "../styles/useSafePadding";
import LiveText from "./LiveText";

/** Sits at the top, clear of the keyboard and of Pick, and lets taps through. */
export default function Toast({ text }) {
  const safePadding = useSafePadding();
  return (
    <View style={[styles.layer, safePadding.upper]}>
      <View style={styles.toast}>
        <LiveText text={text} style={styles.text} />
      </View>
    </View>
  );
}
