import { Pressable, Text, View } from "react-native";
import styles from "../styles/components/Chips.styles";
import ButtonRow from "./ButtonRow";

/** One choice among `options`, each `{ value, label, detail, swatch }`. */
export default function Chips({
  label,
  showsLabel = false,
  options,
  value,
  onChange,
}) {
  return (
    <ButtonRow role="radiogroup" aria-label={label}>
      {showsLabel && <Text style={styles.groupLabel}>{label}</Text>}
      {options.map((option) => (
        <Pressable
          key={option.value}
          role="radio"
          aria-label={[option.label, option.detail].filter(Boolean).join(", ")}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={({ pressed }) => [
            styles.chip,
            option.swatch && styles.swatchChip,
            option.value === value && styles.chosen,
            pressed && styles.pressed,
          ]}
        >
          {option.swatch && (
            <View style={[styles.swatch, { backgroundColor: option.swatch }]} />
          )}
          <Text
            style={[styles.label, option.value === value && styles.chosenLabel]}
          >
            {option.label}
          </Text>
          {option.detail && <Text style={styles.detail}>{option.detail}</Text>}
        </Pressable>
      ))}
    </ButtonRow>
  );
}
