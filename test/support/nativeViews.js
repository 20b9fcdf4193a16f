// Stands in for the layout and animation that only a phone does.
import "react-native-gesture-handler/jestSetup";
import { Dimensions } from "react-native";
import { setUpTests } from "react-native-reanimated";

setUpTests();

const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
Dimensions.set({ window: phone, screen: phone });

jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);

// FlashList's own jestSetup does this too, but it also breaks the export.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewport = () => ({ x: 0, y: 0, width: 400, height: 900 });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: viewport,
    measureFirstChildLayout: viewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 60 }),
  };
});
