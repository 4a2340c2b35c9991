import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

/** expo-task-manager starts JavaScript through the class that this entry names. */
const APP_LOADER_KEY = "org.unimodules.core.AppLoader#react-native-headless";

/** Keeps the JavaScript runtime, and with it the agent, after a background location task. */
const withPersistentRuntime: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const attributes = {
      "android:name": APP_LOADER_KEY,
      "android:value": "expo.modules.deviceagent.PersistentAppLoader",
      "tools:replace": "android:value",
    };
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, APP_LOADER_KEY);
    application["meta-data"] = [...(application["meta-data"] ?? []), { $: attributes }];
    return modConfig;
  });

// Expo loads a plugin from its default export.
export default withPersistentRuntime;
