import { Pressable, Switch, Text, View } from "react-native";
import styles from "../styles/components/SwitchRow.styles";
import { COLOR } from "../styles/tokens";
import Note from "./Note";

const TRACK = { false: COLOR.outline, true: COLOR.amber };

/** The whole row is the control, since a bare switch is too small a target. */
export default function SwitchRow({
  label,
  hint,
  value,
  disabled = false,
  onChange,
}) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={styles.words}>
        <Text style={styles.label}>{label}</Text>
        {hint && <Note>{hint}</Note>}
      </View>
      <View aria-hidden style={styles.untouchable}>
        <Switch
          value={value}
          disabled={disabled}
          trackColor={TRACK}
          thumbColor={COLOR.white}
          ios_backgroundColor={TRACK.false}
        />
      </View>
    </Pressable>
  );
}
