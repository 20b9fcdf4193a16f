import { Pressable, Text } from "react-native";
import styles from "../styles/components/Button.styles";
import { SCALE_CAP } from "../styles/tokens";

const KINDS = {
  hero: {
    box: [styles.primary, styles.hero],
    text: styles.heroText,
    maxScale: SCALE_CAP,
  },
  symbol: {
    box: [styles.secondary, styles.symbol],
    text: styles.symbolText,
    maxScale: SCALE_CAP,
  },
  primary: { box: styles.primary, text: styles.inkText },
  secondary: { box: styles.secondary, text: styles.lightText },
  danger: { box: styles.danger, text: styles.inkText },
  onCard: { box: styles.onCard, text: styles.inkText },
  link: { box: styles.link, text: styles.linkText },
  dangerLink: {
    box: styles.link,
    text: [styles.linkText, styles.dangerLinkText],
  },
};

/** `label` is what shows; `spokenLabel` adds what it acts on, for a screen reader. */
export default function Button({
  label,
  spokenLabel = label,
  kind = "secondary",
  disabled = false,
  busy = false,
  grow = false,
  maxScale = KINDS[kind].maxScale,
  onPress,
  onLongPress,
}) {
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        styles.button,
        KINDS[kind].box,
        grow && styles.grow,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    >
      <Text
        style={[KINDS[kind].text, disabled && styles.disabledText]}
        maxFontSizeMultiplier={maxScale}
      >
        {label}
      </Text>
    </Pressable>
  );
}
