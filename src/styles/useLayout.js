import { useWindowDimensions } from "react-native";

const TALL_FROM = 700;
const WIDE_FROM = 700;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const isLandscape = width > height;
  return {
    isLandscape,
    isTall: !isLandscape && height >= TALL_FROM,
    cardColumns: width / fontScale >= WIDE_FROM ? 2 : 1,
  };
}
