import { useState } from "react";
import { Text, TextInput, View } from "react-native";
import styles from "../styles/components/Field.styles";
import { COLOR, SCALE_CAP } from "../styles/tokens";
import LiveText from "./LiveText";

/** A text input with its error below. Its children are buttons beside it. */
export default function Field({
  label,
  showsLabel = false,
  error,
  children,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.row}>
        {showsLabel && (
          <Text
            style={styles.label}
            maxFontSizeMultiplier={SCALE_CAP}
            aria-hidden
          >
            {label}
          </Text>
        )}
        <TextInput
          aria-label={label}
          placeholder={showsLabel ? undefined : label}
          placeholderTextColor={COLOR.muted}
          cursorColor={COLOR.amber}
          keyboardAppearance="dark"
          autoCapitalize="words"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="done"
          // In landscape Android would swap the whole screen for its own editor.
          disableFullscreenUI
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            isFocused && styles.focused,
            error && styles.refused,
          ]}
          {...inputProps}
        />
        {children}
      </View>
      {error && <LiveText text={error} style={styles.error} />}
    </View>
  );
}
