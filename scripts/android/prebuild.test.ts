import assert from "node:assert/strict";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { after, describe, test } from "node:test";
import configPlugins from "expo/config-plugins";
import { findCaptures, KOTLIN_PACKAGE } from "./moduleSources.ts";

// Prebuild rewrites package.json and creates android/, so it runs on a copy of its inputs.
const projectDirectory = mkdtempSync(path.join(tmpdir(), "tetherline-prebuild-"));
after(() => rmSync(projectDirectory, { recursive: true }));
for (const input of ["app.config.ts", "assets", "modules", "package.json", "plugins"]) {
  cpSync(input, path.join(projectDirectory, input), { recursive: true });
}
symlinkSync(path.resolve("node_modules"), path.join(projectDirectory, "node_modules"));

function runNpx(args, variant = "production") {
  const env = { ...process.env, APP_VARIANT: variant };
  return execFileSync("npx", ["--no", "--", ...args], { cwd: projectDirectory, env, encoding: "utf8", stdio: "pipe" });
}

runNpx(["expo", "prebuild", "--platform", "android", "--no-install"]);

const getAndroidPath = (file) => path.join(projectDirectory, "android", file);
const readAndroidFile = (file) => readFileSync(getAndroidPath(file), "utf8");
const { manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(
  getAndroidPath("app/src/main/AndroidManifest.xml"),
);
const [application] = manifest.application;

function listPermissions({ isBlocked }) {
  return manifest["uses-permission"]
    .filter(({ $ }) => ($["tools:node"] === "remove") === isBlocked)
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();
}

function readApplicationResource(attribute) {
  return readAndroidFile(`app/src/main/res/${application.$[attribute].replace("@", "")}.xml`);
}

describe("generated Android project", () => {
  test("has the package that provisioning QR codes name", () => {
    assert.match(readAndroidFile("app/build.gradle"), /applicationId ["']com\.tetherline\.app["']/);
  });

  test("requires Android 11", () => {
    assert.match(readAndroidFile("gradle.properties"), /^android\.minSdkVersion=30$/m);
  });

  test("targets Android 16, which lets the background service ring on Android 17", () => {
    assert.match(readAndroidFile("gradle.properties"), /^android\.targetSdkVersion=36$/m);
  });

  test("links the device-agent module", () => {
    const linkedModules = runNpx(["expo-modules-autolinking", "resolve", "--platform", "android", "--json"]);

    assert.ok(linkedModules.includes(`${KOTLIN_PACKAGE}.DeviceControlModule`));
  });

  test("requests only the permissions that the app uses", () => {
    assert.deepEqual(listPermissions({ isBlocked: false }), [
      "ACCESS_BACKGROUND_LOCATION",
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "CAMERA",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  test("blocks the sensitive permissions that libraries add", () => {
    assert.partialDeepStrictEqual(
      new Set(listPermissions({ isBlocked: true })),
      new Set(["READ_EXTERNAL_STORAGE", "RECORD_AUDIO", "SYSTEM_ALERT_WINDOW", "WRITE_EXTERNAL_STORAGE"]),
    );
  });

  test("replaces the app loader that would destroy the agent after a location task", () => {
    const loader = application["meta-data"].find(({ $ }) => $["android:name"].endsWith("#react-native-headless"));

    assert.partialDeepStrictEqual(loader.$, {
      "android:value": `${KOTLIN_PACKAGE}.PersistentAppLoader`,
      "tools:replace": "android:value",
    });
  });

  test("turns backup off", () => {
    assert.equal(application.$["android:allowBackup"], "false");
  });

  test("excludes all app data from device transfer", () => {
    const rules = readApplicationResource("android:dataExtractionRules");
    const [transferRules] = findCaptures(rules, /<device-transfer>([^]*)<\/device-transfer>/g);

    assert.deepEqual(findCaptures(transferRules, /<exclude domain="(\w+)" path="\." \/>/g), [
      "root",
      "file",
      "database",
      "sharedpref",
      "external",
    ]);
  });

  test("forbids cleartext traffic by default", () => {
    const securityConfig = readApplicationResource("android:networkSecurityConfig");

    assert.match(securityConfig, /<base-config cleartextTrafficPermitted="false"/);
  });

  test("exempts only loopback hosts from TLS", () => {
    const securityConfig = readApplicationResource("android:networkSecurityConfig");

    assert.deepEqual(findCaptures(securityConfig, />([^<]+)<\/domain>/g), ["localhost", "127.0.0.1", "::1"]);
  });

  for (const image of [
    "mipmap-xxxhdpi/ic_launcher_foreground.webp",
    "mipmap-xxxhdpi/ic_launcher_monochrome.webp",
    "drawable-xxxhdpi/notification_icon.png",
    "drawable-xxxhdpi/splashscreen_logo.png",
  ]) {
    test(`has ${image}`, () => {
      assert.ok(existsSync(getAndroidPath(`app/src/main/res/${image}`)));
    });
  }
});

describe("build variants", () => {
  for (const [variant, expectedPackage] of [
    ["development", "com.tetherline.app.dev"],
    ["preview", "com.tetherline.app.preview"],
  ]) {
    test(`${variant} installs beside production`, () => {
      const config = JSON.parse(runNpx(["expo", "config", "--json"], variant));

      assert.equal(config.android.package, expectedPackage);
    });
  }

  test("an unknown variant is refused by name", () => {
    assert.throws(() => runNpx(["expo", "config"], "staging"), /APP_VARIANT is "staging"/);
  });
});
