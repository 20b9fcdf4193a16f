import { Pressable, Text, View } from "react-native";
import styles from "../styles/components/ImportRow.styles";
import Pill from "./Pill";

export default function ImportRow({
  name,
  isIncluded,
  isAlreadyThere,
  onToggle,
}) {
  return (
    <Pressable
      role="checkbox"
      aria-label={isAlreadyThere ? `${name}, already in the list` : name}
      aria-checked={isIncluded}
      onPress={onToggle}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={[styles.box, isIncluded && styles.tickedBox]}>
        {isIncluded && <View style={styles.tick} />}
      </View>
      <Text style={[styles.name, !isIncluded && styles.leftOut]}>{name}</Text>
      {isAlreadyThere && <Pill text="In the list" />}
    </Pressable>
  );
}
