import { jest } from "@jest/globals";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual<{ default: unknown }>("react-native-safe-area-context/jest/mock").default,
);
// Nothing is laid out in Jest, so FlashList would render no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual<object>("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));

// The cache's garbage collection timers last for days and must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => (setTimeout(callback, delayMs) as unknown as NodeJS.Timeout).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => (setInterval(callback, delayMs) as unknown as NodeJS.Timeout).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

// The default of one second is too short for the first render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
