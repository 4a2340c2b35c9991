import type { Capability } from "../Api/types.ts";

/** The capabilities that the device user can grant; `deviceOwner` comes only from provisioning. */
export type Permission = Exclude<Capability, "deviceOwner">;

export type SettingsScreen = "passcode" | "systemUpdate" | "appInfo";

/** Opens system prompts and screens. Each promise resolves when the user is back in the app. */
export type Permissions = {
  /** The outcome shows in `DeviceControl.readState`. */
  request(permission: Permission): Promise<void>;
  isBatteryOptimizationExempt(): Promise<boolean>;
  requestBatteryOptimizationExemption(): Promise<void>;
  openSettings(screen: SettingsScreen): Promise<void>;
};
