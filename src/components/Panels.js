import { Children } from "react";
import { ScrollView, View } from "react-native";
import styles from "../styles/components/Panels.styles";
import { useLayout } from "../styles/useLayout";

/** Panels in a column. In a wide window the last one stands beside the others. */
export default function Panels({ children }) {
  const isWide = useLayout().cardColumns > 1;
  const panels = Children.toArray(children);
  const column = [styles.column, isWide && styles.half];
  return (
    <ScrollView
      contentContainerStyle={[styles.panels, isWide && styles.beside]}
    >
      <View style={column}>{panels.slice(0, -1)}</View>
      <View style={column}>{panels.at(-1)}</View>
    </ScrollView>
  );
}
