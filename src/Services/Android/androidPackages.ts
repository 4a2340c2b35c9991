import type { PackagesModule } from "../../../modules/device-agent/src/PackagesModule.ts";
import type { PackageOperation, Packages } from "../Packages.ts";
import { callNative } from "./callNative.ts";

export function createAndroidPackages(native: PackagesModule): Packages {
  async function runOperation(
    packageName: string,
    { signal, onWaitingForUser }: PackageOperation,
    startOperation: () => Promise<void>,
  ): Promise<void> {
    if (signal.aborted) throw new Error(`The operation on ${packageName} was aborted before it started.`);
    const abandonOperation = (): void => native.abandonOperation(packageName);
    const subscription = native.addListener("onWaitingForUser", (event) => {
      if (event.packageName === packageName) onWaitingForUser();
    });
    signal.addEventListener("abort", abandonOperation);
    try {
      await callNative(startOperation);
    } finally {
      signal.removeEventListener("abort", abandonOperation);
      subscription.remove();
    }
  }

  return {
    listInstalled: () => callNative(() => native.listInstalled()),
    onChange(listener) {
      const subscription = native.addListener("onPackagesChange", listener);
      return () => subscription.remove();
    },
    install: (packageName, fileUri, operation) =>
      runOperation(packageName, operation, () => native.install(packageName, fileUri)),
    uninstall: (packageName, operation) => runOperation(packageName, operation, () => native.uninstall(packageName)),
    async offerStoreListing(packageName, signal) {
      await callNative(() => native.offerStoreListing(packageName));
      if (signal.aborted) native.abandonOperation(packageName);
      else signal.addEventListener("abort", () => native.abandonOperation(packageName));
    },
    setManagedConfig(packageName, entries) {
      const values = Object.fromEntries(entries.map(({ key, value }) => [key, value]));
      return callNative(() => native.setManagedConfig(packageName, values));
    },
  };
}
