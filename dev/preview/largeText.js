// Imitates the system's text size: open the preview with ?fontScale=2.
import { Dimensions, StyleSheet, Text, TextInput } from "react-native";

const fontScale = Number(
  new URLSearchParams(location.search).get("fontScale") ?? 1,
);

function withScaledFont(props) {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (!fontSize || props.allowFontScaling === false) return props;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  const scaled = {
    fontSize: fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [props.style, scaled] };
}

if (fontScale !== 1) {
  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) => render(withScaledFont(props), ref);
  }
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
}
