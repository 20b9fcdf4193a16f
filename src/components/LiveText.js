import { useEffect } from "react";
import { AccessibilityInfo, Text } from "react-native";

/** Text that a screen reader reads out as soon as it shows or changes. */
export default function LiveText({ text, ...textProps }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return <Text {...textProps}>{text}</Text>;
}
