import { BricolageGrotesque_800ExtraBold } from "@expo-google-fonts/bricolage-grotesque/800ExtraBold";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import styles from "../styles/components/AppFrame.styles";
import { HEADING_FONT } from "../styles/tokens";

export default function AppFrame({ children }) {
  const [hasFont, fontError] = useFonts({
    [HEADING_FONT]: BricolageGrotesque_800ExtraBold,
  });

  // Without their font, headings fall back to the system's and all still works.
  useEffect(() => {
    if (fontError) console.warn(fontError);
  }, [fontError]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>{(hasFont || fontError) && children}</SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
