import { spawn } from "node:child_process";
import { once } from "node:events";
import { setTimeout } from "node:timers/promises";

const STATUS_INTERVAL_MS = 250;

export type ExpoProcess = {
  url: string;
  /** Resolves with the exit code. In a terminal Expo reads the keyboard, so Ctrl-C reaches only that process. */
  exit: Promise<number>;
  /** Resolves with false if Expo exits before it answers. */
  waitUntilReady(): Promise<boolean>;
  stop(): Promise<void>;
};

/** Serves the dev entry to a development build and to browsers. */
export function startExpo(port: number, serverUrl: string): ExpoProcess {
  const url = `http://localhost:${port}`;
  // The app refuses plain HTTP to any host but loopback, so a phone reaches Metro through `adb reverse`.
  const options = ["--dev-client", "--localhost", "--scheme", "exp+tetherline", "--port", String(port)];
  const child = spawn(process.execPath, ["node_modules/expo/bin/cli", "start", "dev", ...options], {
    env: { ...process.env, EXPO_NO_QR_CODE: "1", EXPO_PUBLIC_SERVER_URL: serverUrl },
    stdio: "inherit",
  });
  const exit = once(child, "exit").then(([exitCode]) => Number(exitCode));

  return {
    url,
    exit,
    async waitUntilReady() {
      while (child.exitCode === null && child.signalCode === null) {
        const response = await fetch(`${url}/status`).catch(() => undefined);
        if (response?.ok) return true;
        await setTimeout(STATUS_INTERVAL_MS);
      }
      return false;
    },
    async stop() {
      child.kill();
      await exit;
    },
  };
}
