import type { ExpoConfig } from "expo/config";
import packageJson from "./package.json";

const BRAND_BLUE = "#2447C7";
const DARK_BACKGROUND = "#11141A";

/** Each variant has its own package, so all three install side by side. */
const VARIANTS = [
  { id: "development", name: "Tetherline (Dev)", packageName: "com.tetherline.app.dev", iconColor: "#566074" },
  { id: "preview", name: "Tetherline (Preview)", packageName: "com.tetherline.app.preview", iconColor: "#0D2272" },
  { id: "production", name: "Tetherline", packageName: "com.tetherline.app", iconColor: BRAND_BLUE },
];

/** Permissions that the project template or a library declares for a feature that the app does not use. */
const UNUSED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  // expo-notifications: Firebase push, the install referrer and launcher badges.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const variantId = process.env.APP_VARIANT ?? "production";
const variant = VARIANTS.find(({ id }) => id === variantId);
if (variant === undefined) {
  throw new Error(`APP_VARIANT is "${variantId}"; expected one of ${VARIANTS.map(({ id }) => id).join(", ")}.`);
}

const config: ExpoConfig = {
  name: variant.name,
  slug: "tetherline",
  version: packageJson.version,
  platforms: ["android"],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  experiments: { reactCompiler: true },
  android: {
    package: variant.packageName,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      // The mark has one color, so themed icons use the same image.
      monochromeImage: "./assets/adaptive-icon.png",
      backgroundColor: variant.iconColor,
    },
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  plugins: [
    // For a target of 37, Android 17 mutes audio from a service that started in the background, and with it Ring.
    ["expo-build-properties", { android: { minSdkVersion: 30, targetSdkVersion: 36 } }],
    ["expo-camera", { recordAudioAndroid: false }],
    ["expo-dev-client", { addGeneratedScheme: variant.id === "development" }],
    ["expo-location", { isAndroidBackgroundLocationEnabled: true }],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_BLUE }],
    [
      "expo-splash-screen",
      {
        image: "./assets/adaptive-icon.png",
        imageWidth: 240,
        backgroundColor: BRAND_BLUE,
        dark: { backgroundColor: DARK_BACKGROUND, image: "./assets/adaptive-icon.png" },
      },
    ],
    "./plugins/withDataProtection.ts",
    "./plugins/withPersistentRuntime.ts",
  ],
};

export default config;
