import { ActivityIndicator } from "react-native";
import styles from "../styles/components/Loading.styles";
import { COLOR } from "../styles/tokens";

export default function Loading({ label }) {
  return (
    <ActivityIndicator
      aria-label={label}
      size="large"
      color={COLOR.amber}
      style={styles.spinner}
    />
  );
}
