// Without it, the preset replaces Node's fetch, Request and Response with stubs.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1";

const preset = require("jest-expo/android/jest-preset");

/** These publish untranspiled modules, as the React Native packages that the preset lists do. */
const TRANSFORMED_PACKAGES = [
  "@shopify/flash-list",
  "@noble/hashes",
  "eventsource-parser",
  "supercluster",
  "kdbush",
  "lineclip",
];

const [babelJest, babelOptions] = preset.transform["\\.[jt]sx?$"];

module.exports = {
  preset: "jest-expo/android",
  // Reanimated runs its JavaScript implementation in tests.
  resolver: "react-native-reanimated/jest/resolver",
  roots: ["<rootDir>/src", "<rootDir>/dev"],
  // node:test runs the *.test.ts files.
  testMatch: ["**/*.test.tsx"],
  setupFiles: ["react-native-gesture-handler/jestSetup"],
  setupFilesAfterEnv: ["<rootDir>/dev/Testing/jestSetup.ts"],
  // As on the phone, the React Compiler memoizes the app's components. Libraries keep the preset's transform.
  transform: {
    "^(?!.*node_modules).+\\.tsx?$": [
      babelJest,
      { ...babelOptions, caller: { ...babelOptions.caller, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace("(?!(", `(?!(${TRANSFORMED_PACKAGES.join("|")}|`),
  ),
  // The first test of a file also transforms and loads the whole app.
  testTimeout: 60_000,
};
