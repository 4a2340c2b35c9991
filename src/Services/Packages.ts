import type { Schemas } from "../Api/types.ts";

export type InstalledPackage = {
  packageName: string;
  label: string;
  versionCode: number;
  versionName: string | null;
  /** Whether the package has an activity that a launcher can open. */
  isLaunchable: boolean;
  /** Whether it came with the device. */
  isSystem: boolean;
};

export type PackageOperation = {
  /** Aborting dismisses any prompt and makes the operation reject. */
  signal: AbortSignal;
  /** Called when Android asks the device user to confirm, which it does unless the app is the device owner. */
  onWaitingForUser(): void;
};

/** The device's apps. A refusal rejects with a `DeviceError`. */
export type Packages = {
  listInstalled(): Promise<InstalledPackage[]>;
  /** Calls `listener` after a package is installed, updated or removed. Returns a function that unsubscribes. */
  onChange(listener: () => void): () => void;
  /** Installs or updates `packageName` from a local APK. Never settles if Android's installer does not answer. */
  install(packageName: string, fileUri: string, operation: PackageOperation): Promise<void>;
  uninstall(packageName: string, operation: PackageOperation): Promise<void>;
  /** Asks the device user to install the package from its store listing. The prompt stays until `signal` aborts. */
  offerStoreListing(packageName: string, signal: AbortSignal): Promise<void>;
  /** Replaces the app's whole managed config. Requires `deviceOwner`. */
  setManagedConfig(packageName: string, entries: Schemas["ConfigEntry"][]): Promise<void>;
};
