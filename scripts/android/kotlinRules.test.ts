import assert from "node:assert/strict";
import { test } from "node:test";
import { DEFAULT_IDLE_TIMEOUT_MS } from "../../src/Agent/agent.ts";
import { MINUTE_MS } from "../../src/Model/timeUnits.ts";
import { findCaptures, readKotlinFile } from "./moduleSources.ts";

test("lock task mode keeps the lock screen for Lock and the Home button for the exit sequence", () => {
  const features = findCaptures(readKotlinFile("LockTask"), /LOCK_TASK_FEATURE_(\w+)/g);

  assert.partialDeepStrictEqual(features, ["HOME", "KEYGUARD"]);
});

test("the headless task holds its wake lock for longer than the agent may work", () => {
  const [timeoutMinutes] = findCaptures(readKotlinFile("SyncTaskService"), /TASK_TIMEOUT_MS = (\d+) \* 60 \* 1000L/g);

  assert.ok(Number(timeoutMinutes) * MINUTE_MS > DEFAULT_IDLE_TIMEOUT_MS);
});

test("only a secure window yields a frame without an image", () => {
  const conditions = findCaptures(readKotlinFile("ScreenCapture"), /(\w+) ->\s+promise.+"jpegBase64" to null/g);

  assert.deepEqual(conditions, ["ERROR_TAKE_SCREENSHOT_SECURE_WINDOW"]);
});

test("the location capability depends on the Location setting", () => {
  assert.match(readKotlinFile("DeviceStatus"), /fun canLocateInBackground\(\).+(&&\n.+)+\.isLocationEnabled/);
});

test("the headless task waits for a runtime that is still starting", () => {
  const source = readKotlinFile("SyncTaskService");

  assert.match(source, /hasActiveReactInstance\(\) == false[^]+onReactContextInitialized[^}]+startTask\(/);
});

test("an exception while handling an installer status fails the operation", () => {
  assert.match(readKotlinFile("PackageOperations"), /handleStatus\(.+\s+} catch [^}]+outcome\.completeExceptionally/);
});

test("shared storage does not report denied access as a missing path", () => {
  assert.doesNotMatch(readKotlinFile("SharedStorageModule"), /FileNotFoundException/);
});
