// Makes up for what react-native-web lacks, so that src/ needn't know of it.
import "./browserGaps.css";
import "./largeText";

// react-native-dialog asks for system colours, and the app overrides each one.
require("react-native-web").PlatformColor = () => "transparent";

// submitBehavior is ignored, so a one-line input would lose focus on return.
document.addEventListener(
  "keydown",
  ({ key, target }) => {
    if (key !== "Enter" || target.tagName !== "INPUT") return;
    target.addEventListener("blur", () => target.focus(), { once: true });
  },
  { capture: true },
);
