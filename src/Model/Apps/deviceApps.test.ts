import assert from "node:assert/strict";
import { test } from "node:test";
import { describeAppActivity, listDeviceAppItems } from "./deviceApps.ts";

const createApp = (label, managed = false) => ({ label, packageName: `com.example.${label}`, managed });
const createInstall = (label, fields) => ({
  type: "installApp",
  subject: label,
  payload: { packageName: `com.example.${label}` },
  ...fields,
});
const listLabels = (apps, commands) => listDeviceAppItems({ apps, commands }).map(({ label }) => label);

test("lists new installs first and untouched apps last", () => {
  const apps = [createApp("Camera"), createApp("Routes"), createApp("Stock", true)];
  const commands = [createInstall("Visitors", { state: "queued" }), createInstall("Routes", { state: "failed" })];

  assert.deepEqual(listLabels(apps, commands), ["Visitors", "Routes", "Stock", "Camera"]);
});

for (const state of ["cancelled", "succeeded"]) {
  test(`lists no row for an absent app whose install is ${state}`, () => {
    assert.deepEqual(listLabels([], [createInstall("Stock", { state })]), []);
  });
}

test("says why an installed app lacks its default config", () => {
  const command = createInstall("Stock", { state: "succeeded", result: { configErrorCode: "needs_device_owner" } });

  assert.match(describeAppActivity(command, true, 0).text, /without its default configuration.*fully managed/);
});
