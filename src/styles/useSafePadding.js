import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Styles that keep content clear of notches and system bars. */
export function useSafePadding() {
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const upper = { ...sides, paddingTop: insets.top };
  const lower = { ...sides, paddingBottom: insets.bottom };
  return { upper, lower, all: { ...upper, ...lower } };
}
