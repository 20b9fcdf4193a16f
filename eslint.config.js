const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");

// What each folder of src/ may import from src/, besides itself.
const MAY_IMPORT = {
  navigation: ["Screens", "components", "styles"],
  Screens: ["components", "store", "styles", "utils"],
  components: ["styles", "utils"],
  styles: [],
  store: ["utils", "styles/tokens.js"],
  services: ["utils"],
  utils: [],
};

const DEVICE = {
  regex:
    "^(expo-(?!font|linear-gradient|status-bar)|@react-native-async-storage)",
  message: "Only src/services talks to the device.",
};
const REDUX = {
  regex: "redux",
  message: "Only Screens and store know about the store.",
};
const UI = {
  regex: "^@?(react|expo)",
  message: "This code has to load in plain Node.",
};

const forbid = (files, patterns) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns }] },
});

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "coverage/", "android/", "ios/"] },
  expo,
  {
    rules: {
      curly: ["error", "multi-line"],
      eqeqeq: "error",
      "no-empty": "error",
      "no-nested-ternary": "error",
      "no-shadow": "error",
      "prefer-const": "error",
      "react/no-unstable-nested-components": ["error", { allowAsProps: true }],
    },
  },
  {
    files: ["src/**", "App.js", "index.js"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: ["src", "App.js", "index.js"], from: ["dev", "test"] },
            { target: "src", from: ["App.js", "index.js"] },
            { target: "App.js", from: "src/services" },
            ...Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
              target: `src/${folder}`,
              from: "src",
              except: [folder, ...allowed],
            })),
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        { object: "Math", property: "random", message: "Use services.random." },
        { object: "Intl", property: "Segmenter", message: "Hermes lacks it." },
      ],
    },
  },
  {
    files: ["src/**", "App.js"],
    ignores: ["src/styles/tokens.js"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
          message: "Colours belong in src/styles/tokens.js.",
        },
      ],
    },
  },
  forbid(["App.js", "src/{navigation,Screens}/**"], [DEVICE]),
  forbid(["src/{components,styles}/**"], [DEVICE, REDUX]),
  forbid(["src/store/**"], [UI]),
  forbid(["src/utils/**", "src/services/storage.js"], [UI, REDUX]),
  {
    files: ["*.config.js", "plugins/**", "dev/**", "test/**"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
