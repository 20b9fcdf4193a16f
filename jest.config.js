// Packages that ship untranspiled or as ES modules only.
const TRANSFORMED = [
  "@?react-native",
  "@?expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@reduxjs/toolkit",
  "@exodus/bytes",
  "immer",
  "react-redux",
];

const transformIgnorePatterns = [
  `/node_modules/(?!(${TRANSFORMED.join("|")}))`,
  "/node_modules/react-native-(reanimated|worklets)/plugin/",
  "/node_modules/@react-native/babel-preset/",
];

const rules = {
  displayName: "rules",
  testMatch: ["<rootDir>/test/{config,store,utils}/*.test.js"],
  setupFilesAfterEnv: ["<rootDir>/test/support/setup.js"],
  transformIgnorePatterns,
};

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [
    "<rootDir>/test/*.test.js",
    "<rootDir>/test/{acceptance,Screens,services,styles}/*.test.js",
  ],
  resolver: "react-native-worklets/jest/resolver.js",
  setupFilesAfterEnv: [
    "<rootDir>/test/support/nativeViews.js",
    "<rootDir>/test/support/phoneDecoding.js",
    "<rootDir>/test/support/setup.js",
  ],
  transformIgnorePatterns,
});

module.exports = {
  projects: [rules, phone("android"), phone("ios")],
  // A file's first test also pays for transpiling React Native.
  testTimeout: 120_000,
};
