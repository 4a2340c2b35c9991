import assert from "node:assert/strict";
import { globSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";
import configPlugins from "expo/config-plugins";
import {
  findCaptures,
  KOTLIN_PACKAGE,
  MODULE_DIRECTORY,
  readFiles,
  readKotlinFile,
  readKotlinSources,
} from "./moduleSources.ts";

const MAIN_DIRECTORY = `${MODULE_DIRECTORY}/android/src/main`;
const BIND_DEVICE_ADMIN = "android.permission.BIND_DEVICE_ADMIN";

const { manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(
  `${MAIN_DIRECTORY}/AndroidManifest.xml`,
);
const [{ activity, receiver, service }] = manifest.application;
const components = [...activity, ...receiver, ...service];
const kotlinSource = readKotlinSources().join("\n");

const getName = (element) => element.$["android:name"];

function findComponentByAction(action) {
  return components.find((component) =>
    component["intent-filter"]?.some((filter) => filter.action.map(getName).includes(action)),
  );
}

describe("module manifest", () => {
  test("declares exactly the Kotlin activities, receivers and services", () => {
    const classNames = findCaptures(kotlinSource, /^class (\w+) : \w*(?:Activity|Receiver|Service)\(\)/gm);

    assert.deepEqual(
      components.map(getName).sort(),
      classNames.map((className) => `${KOTLIN_PACKAGE}.${className}`).sort(),
    );
  });

  test("states for every component whether it is exported", () => {
    assert.deepEqual(components.filter(({ $ }) => $["android:exported"] === undefined).map(getName), []);
  });

  test("guards every exported receiver and service with a permission", () => {
    const exportedComponents = [...receiver, ...service].filter(({ $ }) => $["android:exported"] === "true");

    assert.deepEqual(exportedComponents.filter(({ $ }) => $["android:permission"] === undefined).map(getName), []);
  });

  for (const [action, className, permission] of [
    ["android.app.action.DEVICE_ADMIN_ENABLED", "AgentAdminReceiver", BIND_DEVICE_ADMIN],
    ["android.app.action.PROFILE_PROVISIONING_COMPLETE", "AgentAdminReceiver", BIND_DEVICE_ADMIN],
    ["android.app.action.DEVICE_ADMIN_SERVICE", "AgentAdminService", BIND_DEVICE_ADMIN],
    ["android.app.action.GET_PROVISIONING_MODE", "ProvisioningModeActivity", BIND_DEVICE_ADMIN],
    ["android.app.action.ADMIN_POLICY_COMPLIANCE", "PolicyComplianceActivity", BIND_DEVICE_ADMIN],
    [
      "android.accessibilityservice.AccessibilityService",
      "AgentAccessibilityService",
      "android.permission.BIND_ACCESSIBILITY_SERVICE",
    ],
  ]) {
    test(`lets only the system send ${action} to ${className}`, () => {
      assert.partialDeepStrictEqual(findComponentByAction(action).$, {
        "android:name": `${KOTLIN_PACKAGE}.${className}`,
        "android:exported": "true",
        "android:permission": permission,
      });
    });
  }

  for (const action of ["android.intent.action.BOOT_COMPLETED", "android.intent.action.MY_PACKAGE_REPLACED"]) {
    test(`resumes delivery on ${action}`, () => {
      assert.equal(getName(findComponentByAction(action)), `${KOTLIN_PACKAGE}.PushChannelReceiver`);
    });
  }

  test("disables the kiosk's home activity by default", () => {
    assert.equal(findComponentByAction("android.intent.action.MAIN").$["android:enabled"], "false");
  });

  test("holds the event stream in a foreground service without a time limit", () => {
    const streamService = service.find((element) => getName(element).endsWith(".EventStreamService"));

    assert.equal(streamService.$["android:foregroundServiceType"], "specialUse");
  });

  test("requests the permissions that the foreground service needs", () => {
    assert.partialDeepStrictEqual(
      new Set(manifest["uses-permission"].map(getName)),
      new Set([
        "android.permission.FOREGROUND_SERVICE",
        "android.permission.FOREGROUND_SERVICE_SPECIAL_USE",
        "android.permission.RECEIVE_BOOT_COMPLETED",
        "android.permission.WAKE_LOCK",
      ]),
    );
  });

  test("requests exactly the device-admin policies that the agent uses", () => {
    const [policies] = readFiles(`${MAIN_DIRECTORY}/res/xml/agent_admin_policies.xml`);

    assert.deepEqual(findCaptures(policies, /<([\w-]+) \/>/g), [
      "disable-camera",
      "force-lock",
      "limit-password",
      "wipe-data",
    ]);
  });
});

describe("module resources", () => {
  test("every resource that Kotlin or XML refers to exists", () => {
    const fileResources = globSync("*/*", { cwd: `${MAIN_DIRECTORY}/res` })
      .map((file) => path.parse(file))
      .map(({ dir, name }) => `${dir}/${name}`);
    const values = readFiles(`${MAIN_DIRECTORY}/res/values/*.xml`).join();
    const valueResources = [...values.matchAll(/<(\w+) name="([\w.]+)"/g)].map(([, type, name]) => `${type}/${name}`);
    const references = new Set([
      ...findCaptures(kotlinSource, /(?<!\.)\bR\.(\w+\.\w+)/g).map((reference) => reference.replace(".", "/")),
      ...findCaptures(readFiles(`${MAIN_DIRECTORY}/**/*.xml`).join(), /"@(\w+\/[\w.]+)"/g),
    ]);

    assert.deepEqual(references.difference(new Set([...fileResources, ...valueResources])), new Set());
  });
});

describe("the server's provisioning QR code", () => {
  const [serverSource] = readFiles("server/src/enrollment/provisioning.ts");

  test("names the device-admin receiver", () => {
    const adminReceiver = findComponentByAction("android.app.action.DEVICE_ADMIN_ENABLED");

    assert.deepEqual(findCaptures(serverSource, /RECEIVER_CLASS = "([\w.]+)"/g), [getName(adminReceiver)]);
  });

  test("carries the admin extras that Kotlin reads", () => {
    const extrasSource = readKotlinFile("ProvisioningExtras");
    const [serverExtras] = findCaptures(serverSource, /ADMIN_EXTRAS_BUNDLE": \{ (.+) \}/g);

    assert.deepEqual(findCaptures(extrasSource, /_EXTRA = "(\w+)"/g), serverExtras.split(", "));
  });
});
