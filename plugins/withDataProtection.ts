import { cp } from "node:fs/promises";
import path from "node:path";
import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod } from "expo/config-plugins";

const withXmlResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      await cp(path.join(projectRoot, "plugins/xml"), path.join(resourceDirectory, "xml"), { recursive: true });
      return modConfig;
    },
  ]);

/** Requires TLS outside loopback, and keeps enrollment and console data out of backups and device transfers. */
const withDataProtection: ConfigPlugin = (config) =>
  withAndroidManifest(withXmlResources(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    application.$["android:networkSecurityConfig"] = "@xml/network_security_config";
    return modConfig;
  });

// Expo loads a plugin from its default export.
export default withDataProtection;
