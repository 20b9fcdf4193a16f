import { View } from "react-native";
import styles from "../styles/components/Trouble.styles";
import { useSafePadding } from "../styles/useSafePadding";
import EmptyState from "./EmptyState";

/** An EmptyState that takes the whole window, for when no screen can show. */
export default function Trouble(props) {
  const safePadding = useSafePadding();
  return (
    <View style={[styles.window, safePadding.all]}>
      <EmptyState {...props} />
    </View>
  );
}
