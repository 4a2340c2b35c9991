import type { BrowserContext } from "@playwright/test";

/** What `context.setOffline` and `route.abort` produce. A CORS failure also logs a message of its own. */
const SIMULATED_NETWORK_FAILURE = /^Failed to load resource: net::ERR_(INTERNET_DISCONNECTED|FAILED)/;
/** Paper's `TextInput` and the toast library always request the native driver, which only a phone has. */
const LIBRARY_ANIMATION_NOTICE = /^Animated: `useNativeDriver` is not supported because the native animated module/;
const FAILURE_STATUS = /^Failed to load resource: the server responded with a status of (\d+)/;

export type BrowserLog = {
  watchContext(context: BrowserContext): void;
  /** Chromium logs each 4xx and 5xx response as an error, so a test names the statuses that it provokes. */
  allowStatus(...statuses: number[]): void;
  getUnexpectedMessages(): string[];
};

/** Collects the console warnings, console errors and uncaught exceptions of a test's pages. */
export function createBrowserLog(): BrowserLog {
  const messages: string[] = [];
  const allowedStatuses = new Set<number>();

  function isExpected(message: string): boolean {
    if (LIBRARY_ANIMATION_NOTICE.test(message)) return true;
    return SIMULATED_NETWORK_FAILURE.test(message) || allowedStatuses.has(Number(FAILURE_STATUS.exec(message)?.[1]));
  }

  return {
    watchContext(context) {
      context.on("weberror", (webError) => messages.push(String(webError.error().stack)));
      context.on("console", (message) => {
        if (!["warning", "error"].includes(message.type())) return;
        messages.push(`${message.text()} (${message.location().url})`);
      });
    },
    allowStatus(...statuses) {
      for (const status of statuses) allowedStatuses.add(status);
    },
    getUnexpectedMessages: () => messages.filter((message) => !isExpected(message)),
  };
}
