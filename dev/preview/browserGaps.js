// Makes up for what react-native-web lacks, so that src/ needn't know of it.
import { AccessibilityInfo } from "react-native";
import "./browserGaps.css";
import "./largeText";

// react-native-dialog asks for system colours, and the app overrides each one.
require("react-native-web").PlatformColor = () => "transparent";

AccessibilityInfo.announceForAccessibilityWithOptions = () => {};
