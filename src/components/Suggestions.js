import { Pressable, ScrollView, Text } from "react-native";
import styles from "../styles/components/Suggestions.styles";

export default function Suggestions({ names, onChoose }) {
  if (names.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {names.map((name) => (
        <Pressable
          key={name}
          role="button"
          aria-label={`Add ${name}`}
          onPress={() => onChoose(name)}
          style={({ pressed }) => [
            styles.suggestion,
            pressed && styles.pressed,
          ]}
        >
          <Text style={styles.plus}>+</Text>
          <Text style={styles.name}>{name}</Text>
        </Pressable>
      ))}
    </ScrollView>
  );
}
