import { afterEach, jest } from "@jest/globals";
import { timeoutManager } from "@tanstack/react-query";
import { cleanup, configure } from "@testing-library/react-native/pure";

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

/** The query cache's garbage collection waits longer. Its timers would keep every test's app in memory. */
const MAX_QUERY_TIMER_DELAY_MS = 60_000;

timeoutManager.setTimeoutProvider<NodeJS.Timeout | number>({
  // The persister's throttled write must not keep Jest running either.
  setTimeout: (callback, delayMs) =>
    delayMs > MAX_QUERY_TIMER_DELAY_MS ? 0 : (setTimeout(callback, delayMs) as unknown as NodeJS.Timeout).unref(),
  clearTimeout: (timer) => clearTimeout(timer as NodeJS.Timeout),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer as NodeJS.Timeout),
});

// The library's own hook yields before it unmounts, which lets the app render outside `act`. This one runs first.
afterEach(cleanup);

// The default of one second is too short for the first render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
