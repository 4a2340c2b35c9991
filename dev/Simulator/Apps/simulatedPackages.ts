import { capitalizeFirst } from "../../../src/Model/Text/formatText.ts";
import { DeviceError } from "../../../src/Services/DeviceError.ts";
import type { PackageOperation, Packages } from "../../../src/Services/Packages.ts";
import type { DeviceStore } from "../deviceState.ts";
import type { LocalFiles } from "../Files/localFiles.ts";
import { admitPlatformCall } from "../platformCall.ts";
import { readApk } from "./apkManifest.ts";
import { createPackage, type PackagePrompt, type SimulatedPackage } from "./packageState.ts";

export function findPackage(store: DeviceStore, packageName: string): SimulatedPackage | undefined {
  return store.getState().packages.find((candidate) => candidate.packageName === packageName);
}

/** Removes a package, as the device user can. */
export function removePackage(store: DeviceStore, packageName: string): void {
  store.setState({ packages: store.getState().packages.filter((other) => other.packageName !== packageName) });
}

/** Adds or replaces a package, as the device user can. */
export function putPackage(store: DeviceStore, newPackage: SimulatedPackage): void {
  const otherPackages = store.getState().packages.filter((other) => other.packageName !== newPackage.packageName);
  store.setState({ packages: [...otherPackages, newPackage] });
}

export function answerPackagePrompt(store: DeviceStore, isAccepted: boolean): void {
  const { packagePrompt } = store.getState();
  if (packagePrompt) store.setState({ packagePrompt: { ...packagePrompt, isAccepted } });
}

/** Resolves with the device user's answer, or with false when `signal` aborts. */
function showPrompt(store: DeviceStore, prompt: PackagePrompt, signal: AbortSignal): Promise<boolean> {
  return new Promise((resolve) => {
    store.setState({ packagePrompt: prompt });
    const unsubscribe = store.subscribe(({ packagePrompt }) => {
      if (packagePrompt?.isAccepted !== undefined) closePrompt(packagePrompt.isAccepted);
    });
    const handleAbort = (): void => closePrompt(false);
    signal.addEventListener("abort", handleAbort);

    function closePrompt(isAccepted: boolean): void {
      unsubscribe();
      signal.removeEventListener("abort", handleAbort);
      store.setState({ packagePrompt: null });
      resolve(isAccepted);
    }
  });
}

export function createSimulatedPackages(store: DeviceStore, localFiles: LocalFiles): Packages {
  async function confirmWithUser(prompt: PackagePrompt, operation: PackageOperation): Promise<void> {
    if (store.getState().capabilities.includes("deviceOwner")) return;
    const answer = showPrompt(store, prompt, operation.signal);
    operation.onWaitingForUser();
    if (!(await answer)) throw new DeviceError("user_declined", "INSTALL_FAILED_ABORTED: User rejected permissions");
  }

  /** The simulated store always has a version above the installed one. */
  function installFromStore(packageName: string, label: string): void {
    const current = findPackage(store, packageName) ?? createPackage(packageName, label, { versionCode: 0 });
    putPackage(store, { ...current, versionCode: current.versionCode + 1 });
  }

  return {
    async listInstalled() {
      await admitPlatformCall(store, "listInstalled");
      return store.getState().packages;
    },
    onChange: (listener) =>
      store.subscribe(({ packages }, previous) => {
        if (packages !== previous.packages) listener();
      }),

    async install(packageName, fileUri, operation) {
      await admitPlatformCall(store, "install");
      const apk = readApk(await localFiles.read(fileUri));
      if (apk.packageName !== packageName) throw new DeviceError("app_invalid", "INSTALL_FAILED_INVALID_APK");
      await confirmWithUser({ kind: "install", label: apk.label }, operation);

      const current = findPackage(store, packageName) ?? apk;
      if (apk.versionCode < current.versionCode) {
        throw new DeviceError("app_downgrade", "INSTALL_FAILED_VERSION_DOWNGRADE");
      }
      if (apk.signer !== current.signer) {
        throw new DeviceError("app_signature_mismatch", "INSTALL_FAILED_UPDATE_INCOMPATIBLE");
      }
      putPackage(store, { ...apk, isSystem: current.isSystem, managedConfig: current.managedConfig });
    },

    async uninstall(packageName, operation) {
      await admitPlatformCall(store, "uninstall");
      const current = findPackage(store, packageName);
      if (!current || current.isSystem) throw new DeviceError("platform_error", "DELETE_FAILED_INTERNAL_ERROR");
      await confirmWithUser({ kind: "uninstall", label: current.label }, operation);
      removePackage(store, packageName);
    },

    async offerStoreListing(packageName, signal) {
      await admitPlatformCall(store, "offerStoreListing");
      const label = findPackage(store, packageName)?.label ?? capitalizeFirst(packageName.replace(/.*\./, ""));
      void showPrompt(store, { kind: "store", label }, signal).then((isAccepted) => {
        if (isAccepted) installFromStore(packageName, label);
      });
    },

    async setManagedConfig(packageName, managedConfig) {
      await admitPlatformCall(store, "setManagedConfig", "deviceOwner");
      const current = findPackage(store, packageName);
      if (current) putPackage(store, { ...current, managedConfig });
    },
  };
}
