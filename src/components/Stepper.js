import { useState } from "react";
import { Pressable, Text, View } from "react-native";
import styles from "../styles/components/Stepper.styles";
import { SCALE_CAP } from "../styles/tokens";
import { countOf, formatNumber } from "../utils/wording";
import Button from "./Button";
import CountDialog from "./CountDialog";

/** A number of `unit`s from 1 to `max`. A tap on the number lets it be typed. */
export default function Stepper({
  label,
  unit,
  value,
  max,
  onChange,
  onAll,
  onTypingChange,
}) {
  const [isTyping, setIsTyping] = useState(false);
  const isAtMax = value >= max;

  function showTyping(isShown) {
    setIsTyping(isShown);
    onTypingChange?.(isShown);
  }

  return (
    <View>
      <View style={styles.row}>
        <Button
          kind="symbol"
          label="−"
          spokenLabel="Fewer"
          disabled={value <= 1}
          onPress={() => onChange(value - 1)}
        />
        <Pressable
          role="button"
          aria-label={`${label}: ${value}`}
          accessibilityHint="Lets you type a number"
          disabled={max < 1}
          onPress={() => showTyping(true)}
          style={({ pressed }) => [
            styles.value,
            pressed && styles.pressed,
            max < 1 && styles.disabled,
          ]}
        >
          <Text style={styles.valueText} maxFontSizeMultiplier={SCALE_CAP}>
            {countOf(value, unit)}
          </Text>
        </Pressable>
        <Button
          kind="symbol"
          label="+"
          spokenLabel="More"
          disabled={isAtMax}
          onPress={() => onChange(value + 1)}
        />
        {onAll && (
          <Button
            label="All"
            maxScale={SCALE_CAP}
            disabled={isAtMax}
            onPress={onAll}
          />
        )}
      </View>
      {isTyping && (
        <CountDialog
          title={label}
          label={label}
          placeholder={`1 to ${formatNumber(max)}`}
          max={max}
          submitLabel="Set"
          onSubmit={onChange}
          onClose={() => showTyping(false)}
        />
      )}
    </View>
  );
}
