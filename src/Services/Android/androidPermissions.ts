import type { PermissionsAndroid } from "react-native";
import type { SystemScreen, SystemScreensModule } from "../../../modules/device-agent/src/SystemScreensModule.ts";
import type { DeviceControl } from "../DeviceControl.ts";
import type { Permissions } from "../Permissions.ts";
import { callNative } from "./callNative.ts";

const POST_NOTIFICATIONS = "android.permission.POST_NOTIFICATIONS";
const FINE_LOCATION = "android.permission.ACCESS_FINE_LOCATION";
const COARSE_LOCATION = "android.permission.ACCESS_COARSE_LOCATION";
const BACKGROUND_LOCATION = "android.permission.ACCESS_BACKGROUND_LOCATION";

export function createAndroidPermissions(
  native: SystemScreensModule,
  runtimePermissions: Pick<typeof PermissionsAndroid, "request" | "requestMultiple">,
  deviceControl: Pick<DeviceControl, "readState">,
): Permissions {
  const openScreen = (screen: SystemScreen) => callNative(() => native.openScreen(screen));

  async function openScreenIfMissing(capability: "location" | "notifications"): Promise<void> {
    const { capabilities } = await deviceControl.readState();
    if (!capabilities.includes(capability)) await openScreen(capability);
  }

  // Android shows no prompt before version 13 or after two refusals; then only the settings screen can grant it.
  async function requestNotifications(): Promise<void> {
    if ((await runtimePermissions.request(POST_NOTIFICATIONS)) === "denied") return;
    await openScreenIfMissing("notifications");
  }

  // A request that combines foreground and background location grants neither.
  async function requestLocation(): Promise<void> {
    const foregroundResults = await runtimePermissions.requestMultiple([FINE_LOCATION, COARSE_LOCATION]);
    const foregroundResult = foregroundResults[FINE_LOCATION];
    const result =
      foregroundResult === "granted" ? await runtimePermissions.request(BACKGROUND_LOCATION) : foregroundResult;
    if (result === "never_ask_again") await openScreen("appInfo");
    // With both permissions, only the device's Location setting can still withhold the capability.
    if (result === "granted") await openScreenIfMissing("location");
  }

  return {
    request(permission) {
      if (permission === "notifications") return requestNotifications();
      if (permission === "location") return requestLocation();
      return openScreen(permission);
    },
    isBatteryOptimizationExempt: () => callNative(() => native.isBatteryOptimizationExempt()),
    requestBatteryOptimizationExemption: () => openScreen("batteryOptimization"),
    openSettings: openScreen,
  };
}
