import type { StoreApi } from "zustand/vanilla";
import type { Capability, CommandErrorCode } from "../../src/Api/types.ts";
import type { DeviceIdentity, DeviceState, ProvisioningExtras } from "../../src/Services/DeviceControl.ts";
import type { LocationFix } from "../../src/Services/LocationProvider.ts";
import type { Notice } from "../../src/Services/Notifications.ts";
import type { SettingsScreen } from "../../src/Services/Permissions.ts";
import { FACTORY_PACKAGE_STATE, type PackageState } from "./Apps/packageState.ts";
import { simulatedCryptography } from "./simulatedCryptography.ts";

/** Everything that the device user can grant, as on a phone that was enrolled from inside the app. */
export const GRANTABLE_CAPABILITIES: Capability[] = [
  "notifications",
  "location",
  "allFiles",
  "accessibility",
  "deviceAdmin",
];

/** A fully managed device. */
export const ALL_CAPABILITIES: Capability[] = [...GRANTABLE_CAPABILITIES, "deviceOwner"];

/** The demo organization's depot, near Utrecht. */
export const DEFAULT_POSITION: LocationFix = { lat: 52.1105, lng: 5.0655, accuracyM: 12 };

export type Restrictions = {
  passcodeMinLength: number;
  cameraAllowed: boolean;
  usbTransferAllowed: boolean;
  /** 0 sets no limit. */
  lockTimeoutSec: number;
};

/** Makes a platform call reject with a `DeviceError`, or never settle. */
type Fault = { code: CommandErrorCode; message: string } | "hang";

export type SimulatedDeviceState = DeviceIdentity &
  PackageState &
  DeviceState & {
    /** A PIN or a password; null if the screen has no lock. */
    passcode: string | null;
    isOnline: boolean;
    /** The agent runs only while this is true. */
    isPoweredOn: boolean;
    isLocked: boolean;
    isRinging: boolean;
    isInCall: boolean;
    isWiped: boolean;
    rebootCount: number;
    /** Android's Location setting. */
    isLocationEnabled: boolean;
    /** Null while the device has no signal. */
    position: LocationFix | null;
    /** How often the agent has asked for a fix; 0 if it has not. */
    locationIntervalMs: number;
    restrictions: Restrictions;
    /** The allowlist of lock task mode; null outside it. */
    lockTaskPackages: string[] | null;
    /** The app that the kiosk launcher opened; null while Tetherline is in front. */
    foregroundPackage: string | null;
    homePressCount: number;
    notices: Notice[];
    /** Whether the simulated user accepts permission prompts. */
    acceptsPrompts: boolean;
    isBatteryOptimizationExempt: boolean;
    lastOpenedSettings: SettingsScreen | null;
    provisioningExtras: ProvisioningExtras | null;
    /** By the name of the service function, such as `wipe`. A fault lasts until it is removed. */
    faults: Record<string, Fault | undefined>;
  };

export type DeviceStore = StoreApi<SimulatedDeviceState>;

export const NO_RESTRICTIONS: Restrictions = {
  passcodeMinLength: 0,
  cameraAllowed: true,
  usbTransferAllowed: true,
  lockTimeoutSec: 0,
};

/** What a factory reset restores. */
export const FACTORY_STATE = {
  ...FACTORY_PACKAGE_STATE,
  capabilities: [],
  passcode: null,
  isLocked: false,
  isRinging: false,
  restrictions: NO_RESTRICTIONS,
  isLocationEnabled: true,
  locationIntervalMs: 0,
  lockTaskPackages: null,
  foregroundPackage: null,
  homePressCount: 0,
  notices: [],
  isBatteryOptimizationExempt: false,
  lastOpenedSettings: null,
  provisioningExtras: null,
} satisfies Partial<SimulatedDeviceState>;

/** A phone with a current patch, on which the app has just been installed. */
export function createDefaultState(now: number): SimulatedDeviceState {
  return {
    ...FACTORY_STATE,
    hardwareId: simulatedCryptography.createRandomHex(8),
    name: "Pixel 8a",
    model: "Google Pixel 8a",
    formFactor: "phone",
    osVersion: "16",
    patchDate: `${new Date(now).toISOString().slice(0, 7)}-01`,
    batteryPct: 82,
    isCharging: false,
    isOnline: true,
    isPoweredOn: true,
    isInCall: false,
    isWiped: false,
    rebootCount: 0,
    position: DEFAULT_POSITION,
    acceptsPrompts: true,
    faults: {},
  };
}

/** A device owner is always a device administrator too. */
export function listGrants({ capabilities }: SimulatedDeviceState): Capability[] {
  return ALL_CAPABILITIES.filter(
    (capability) =>
      capabilities.includes(capability) || (capability === "deviceAdmin" && capabilities.includes("deviceOwner")),
  );
}

/** What the device reports: the `location` grant counts only while the Location setting is on. */
export function listCapabilities(state: SimulatedDeviceState): Capability[] {
  return listGrants(state).filter((grant) => grant !== "location" || state.isLocationEnabled);
}

/** Grants or revokes one capability, as the device user or provisioning would. */
export function setCapability(store: DeviceStore, capability: Capability, isGranted: boolean): void {
  const otherCapabilities = store.getState().capabilities.filter((candidate) => candidate !== capability);
  store.setState({ capabilities: isGranted ? [...otherCapabilities, capability] : otherCapabilities });
}
