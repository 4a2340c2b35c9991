import type { Config } from "../config.ts";

const RECEIVER_CLASS = "expo.modules.deviceagent.AgentAdminReceiver";

export function getDeviceAdminComponent(config: Config): string {
  return `${config.AGENT_PACKAGE_NAME}/${RECEIVER_CLASS}`;
}

/** Returns the JSON that Android's setup wizard reads from a QR code, or null if the APK is not configured. */
export function createProvisioningQrPayload(config: Config, serverUrl: string, code: string): string | null {
  if (!config.AGENT_APK_URL) return null;
  return JSON.stringify({
    "android.app.extra.PROVISIONING_DEVICE_ADMIN_COMPONENT_NAME": getDeviceAdminComponent(config),
    "android.app.extra.PROVISIONING_DEVICE_ADMIN_PACKAGE_DOWNLOAD_LOCATION": config.AGENT_APK_URL,
    "android.app.extra.PROVISIONING_DEVICE_ADMIN_SIGNATURE_CHECKSUM": config.AGENT_APK_CHECKSUM,
    "android.app.extra.PROVISIONING_LEAVE_ALL_SYSTEM_APPS_ENABLED": true,
    "android.app.extra.PROVISIONING_ADMIN_EXTRAS_BUNDLE": { serverUrl, code },
  });
}
