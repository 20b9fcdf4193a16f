import { View } from "react-native";
import styles from "../styles/components/Banner.styles";
import { SCALE_CAP } from "../styles/tokens";
import LiveText from "./LiveText";

/** A message, with any buttons that answer it as its children. */
export default function Banner({ text, isError = false, children }) {
  return (
    <View style={[styles.banner, isError && styles.errorBanner]}>
      <LiveText
        text={text}
        maxFontSizeMultiplier={SCALE_CAP}
        style={[styles.text, isError && styles.errorText]}
      />
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}
