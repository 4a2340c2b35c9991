const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.ts", "**/*.test.tsx", "e2e/**"];

const TOOLING = { group: ["**/dev/**", "**/server/**", "node:*"], message: "src/ ships to the phone without them." };
const REACT = {
  group: ["react", "react-native", "react-native-*", "expo", "expo-*", "@expo/*"],
  message: "The agent also runs in Node; reach the platform through AgentServices.",
};
// The end-to-end tests allow the native driver warning of two libraries, so they would miss one of the app's own.
const ANIMATED = { group: ["react-native"], importNames: ["Animated"], message: "Animate with Reanimated." };

function restrictImports(files, forbiddenLayers, extraPatterns = []) {
  const layerPatterns = forbiddenLayers.map((layer) => ({
    group: [`**/${layer}/**`],
    message: "Imports point one way: Screens → Components, Api, Agent → Model and the Services interfaces.",
  }));
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": ["error", { patterns: [TOOLING, ANIMATED, ...layerPatterns, ...extraPatterns] }],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(["server", "**/dist", "**/.expo", "android", ".local", "src/Api/schema.ts"]),
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      ...typescriptEslint.configs.strict.at(-1).rules,
      // tsc resolves and checks imports.
      "import/named": "off",
      "import/namespace": "off",
      "import/default": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TEST_FILES,
    rules: { "@typescript-eslint/explicit-module-boundary-types": "error" },
  },
  { files: TEST_FILES, rules: { "@typescript-eslint/no-non-null-assertion": "off" } },
  // Playwright reads a fixture's dependencies from its parameter pattern, which may be empty.
  { files: ["e2e/**"], rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] } },
  restrictImports(["index.ts", "src/**"], []),
  restrictImports(["src/App.tsx", "src/Screens/**", "src/Navigation/**"], ["Android"]),
  restrictImports(["src/Components/**", "src/Api/**"], ["Screens", "Navigation", "Agent", "Android"]),
  restrictImports(["src/Agent/**"], ["Screens", "Navigation", "Components", "Android"], [REACT]),
  restrictImports(["src/Model/**"], ["Screens", "Navigation", "Components", "Android"]),
  restrictImports(["src/Services/**"], ["Screens", "Navigation"]),
]);
