import type { Capability, FormFactor } from "../Api/types.ts";

export type DeviceIdentity = { hardwareId: string; name: string; model: string; formFactor: FormFactor };

export type DeviceState = {
  batteryPct: number;
  isCharging: boolean;
  osVersion: string;
  /** `yyyy-MM-dd`, or null when the vendor reports no valid date. */
  patchDate: string | null;
  capabilities: Capability[];
};

/** Android never reveals a passcode's length, only these two measures. */
export type PasscodeState = {
  complexity: "none" | "low" | "medium" | "high";
  /** Whether the passcode meets the minimum that was set; null without `deviceOwner` or before the first unlock. */
  meetsMinimum: boolean | null;
};

export type ProvisioningExtras = { serverUrl: string; code: string };

/** Device administration. Every function rejects with a `DeviceError`. */
export type DeviceControl = {
  readIdentity(): Promise<DeviceIdentity>;
  readState(): Promise<DeviceState>;
  readPasscodeState(): Promise<PasscodeState>;
  /** Calls `listener` when a capability or the passcode may have changed. Returns a function that unsubscribes. */
  onStateChange(listener: () => void): () => void;

  /** Requires `deviceAdmin`. */
  lock(): Promise<void>;
  /** Starts ringing at alarm volume and resolves; the sound ends after `durationMs` or on `stopRinging`. */
  startRinging(durationMs: number): Promise<void>;
  stopRinging(): Promise<void>;
  /** Calls `listener` when ringing starts or ends. Returns a function that unsubscribes. */
  onRingingChange(listener: (isRinging: boolean) => void): () => void;
  /** Requires `deviceOwner`. On success the process ends, possibly before the promise settles. */
  reboot(): Promise<void>;
  /** Requires `deviceOwner` from Android 14 and `deviceAdmin` before. On success the process ends. */
  wipe(): Promise<void>;

  /** Requires `deviceOwner`. A `length` of 0 lifts the rule. */
  setPasscodeMinLength(length: number): Promise<void>;
  /** Requires `deviceOwner`. */
  setCameraAllowed(isAllowed: boolean): Promise<void>;
  /** Requires `deviceOwner`. */
  setUsbTransferAllowed(isAllowed: boolean): Promise<void>;
  /** Requires `deviceAdmin`. A `timeoutSec` of 0 lifts the rule. */
  setLockTimeout(timeoutSec: number): Promise<void>;
  /** Gives up `deviceOwner` and `deviceAdmin`. Irreversible, so every restriction must be lifted first. */
  releaseAdministration(): Promise<void>;

  /** Returns the enrollment data passed by device-owner provisioning, or null if there is none. */
  readProvisioningExtras(): Promise<ProvisioningExtras | null>;
  clearProvisioningExtras(): Promise<void>;
};
