import { Platform, Text, useWindowDimensions, View } from "react-native";
import Dialog from "react-native-dialog";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import styles from "../styles/components/DialogFrame.styles";
import { SCALE_CAP, SPACE } from "../styles/tokens";
import { useLayout } from "../styles/useLayout";

const ORIENTATIONS = ["portrait", "portrait-upside-down", "landscape"];
const KEYBOARD_SHARE = { portrait: 0.4, landscape: 0.52 };

export default function DialogFrame({
  title,
  hasKeyboard = false,
  onClose,
  children,
}) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isLandscape } = useLayout();

  // The library avoids the keyboard only on iOS. Android's edge-to-edge dialog
  // window doesn't shrink for it, so there the dialog leaves it room.
  const keyboardShare = isLandscape
    ? KEYBOARD_SHARE.landscape
    : KEYBOARD_SHARE.portrait;
  const size = {
    width: (width - insets.left - insets.right) * 0.92,
    maxHeight: height - insets.top - insets.bottom - 2 * SPACE.large,
    marginBottom:
      hasKeyboard && Platform.OS !== "ios" ? height * keyboardShare : 0,
  };

  return (
    <Dialog.Container
      visible
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}
      // A stray tap outside must not throw away what was typed.
      onBackdropPress={hasKeyboard ? undefined : onClose}
      contentStyle={[styles.dialog, isLandscape && styles.wideDialog, size]}
      headerStyle={styles.unused}
      blurStyle={styles.unused}
    >
      <View
        style={[styles.body, isLandscape && styles.lowBody]}
        onAccessibilityEscape={onClose}
      >
        <Text
          role="heading"
          style={styles.title}
          maxFontSizeMultiplier={SCALE_CAP}
        >
          {title}
        </Text>
        {children}
      </View>
    </Dialog.Container>
  );
}
