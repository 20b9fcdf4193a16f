import { AccessibilityInfo } from "react-native";

export const screenReader = {
  // Queued, or VoiceOver drops it in favour of the button that was just pressed.
  announce: (text) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    }),
};
