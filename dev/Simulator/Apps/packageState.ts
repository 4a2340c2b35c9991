import type { Schemas } from "../../../src/Api/types.ts";
import type { InstalledPackage } from "../../../src/Services/Packages.ts";

export type SimulatedPackage = InstalledPackage & {
  /** Stands for the signing certificate. An update must have the same one. */
  signer: string;
  managedConfig: Schemas["ConfigEntry"][];
};

/** A dialog of Android or of the store. The device user answers it by setting `isAccepted`. */
export type PackagePrompt = { kind: "install" | "uninstall" | "store"; label: string; isAccepted?: boolean };

export type PackageState = { packages: SimulatedPackage[]; packagePrompt: PackagePrompt | null };

/** A launchable app that the device user installed, unless `overrides` says otherwise. */
export function createPackage(
  packageName: string,
  label: string,
  overrides: Partial<SimulatedPackage> = {},
): SimulatedPackage {
  const defaults = { versionCode: 1, versionName: "1.0", isLaunchable: true, isSystem: false };
  return { packageName, label, ...defaults, signer: "", managedConfig: [], ...overrides };
}

function createSystemPackage(packageName: string, label: string, versionName: string): SimulatedPackage {
  return createPackage(packageName, label, { versionName, isSystem: true, signer: "system" });
}

export const FACTORY_PACKAGE_STATE: PackageState = {
  packages: [
    createSystemPackage("com.google.android.calculator", "Calculator", "9.0"),
    createSystemPackage("com.android.camera2", "Camera", "9.8.102"),
    createSystemPackage("com.android.chrome", "Chrome", "143.0.7499"),
    createSystemPackage("com.google.android.deskclock", "Clock", "8.2"),
    createSystemPackage("com.google.android.apps.maps", "Maps", "25.49.2"),
    createSystemPackage("com.android.settings", "Settings", "16"),
    { ...createSystemPackage("com.android.systemui", "System UI", "16"), isLaunchable: false },
  ],
  packagePrompt: null,
};
