import Slider from "@react-native-community/slider";
import { useState } from "react";
import { View } from "react-native";
import styles from "../styles/components/SliderRow.styles";
import { COLOR } from "../styles/tokens";
import Fact from "./Fact";

export default function SliderRow({
  label,
  value,
  valueText,
  range,
  onChange,
}) {
  // The slider keeps its own place. Feeding it back mid-drag makes it jump.
  const [startValue] = useState(value);
  return (
    <View>
      <Fact label={label} value={valueText} />
      <Slider
        accessibilityRole="adjustable"
        accessibilityLabel={label}
        aria-valuetext={valueText}
        value={startValue}
        minimumValue={range.min}
        maximumValue={range.max}
        step={range.step}
        // Native sliders report values such as 1.2000000477.
        onValueChange={(reported) => onChange(Number(reported.toFixed(1)))}
        minimumTrackTintColor={COLOR.amber}
        maximumTrackTintColor={COLOR.outline}
        thumbTintColor={COLOR.amber}
        tapToSeek
        style={styles.slider}
      />
    </View>
  );
}
