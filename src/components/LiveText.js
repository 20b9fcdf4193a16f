import { useEffect } from "react";
import { AccessibilityInfo, Text } from "react-native";

/** Text that a screen reader reads out as soon as it shows or changes. */
export default function LiveText({ text, ...textProps }) {
  useEffect(() => {
    // Queued, so that it never talks over the result of a pick.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    });
  }, [text]);

  return <Text {...textProps}>{text}</Text>;
}
