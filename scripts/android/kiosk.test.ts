import assert from "node:assert/strict";
import { test } from "node:test";
import { findCaptures, MODULE_DIRECTORY, readFiles } from "./moduleSources.ts";

test("lock task mode keeps the lock screen for Lock and the Home button for the exit sequence", () => {
  const [source] = readFiles(`${MODULE_DIRECTORY}/android/**/LockTask.kt`);

  assert.partialDeepStrictEqual(findCaptures(source, /LOCK_TASK_FEATURE_(\w+)/g), ["HOME", "KEYGUARD"]);
});

test("the kiosk's home activity is disabled until kiosk mode starts", () => {
  const [manifest] = readFiles(`${MODULE_DIRECTORY}/android/src/main/AndroidManifest.xml`);

  assert.match(manifest, /KioskHomeActivity"\s+android:enabled="false"/);
});
