import { MINUTE_MS } from "../../Model/timeUnits.ts";
import { DeviceError } from "../../Services/DeviceError.ts";
import type { AgentFeature, FeatureContext } from "../AgentFeature.ts";
import { TRANSFER_TIMEOUT_MS } from "../Files/commandFile.ts";
import { installApp, recoverInstallation, type InstallState } from "./installation.ts";
import { createInventory } from "./inventory.ts";
import { INSTALLER_TIMEOUT_MS, runPackageOperation, USER_TIMEOUT_MS } from "./packageOperation.ts";

/** Longer than both of an operation's own timeouts, whose failures name the cause. */
const OPERATION_TIMEOUT_MS = INSTALLER_TIMEOUT_MS + USER_TIMEOUT_MS + MINUTE_MS;
const CONFIG_TIMEOUT_MS = 2 * MINUTE_MS;

export function createAppManagement(context: FeatureContext): AgentFeature {
  const { clock, deviceControl, packages } = context.services;
  const inventory = createInventory(context);
  const installStore = context.createStore<InstallState>("appInstall", { attempt: null });
  let stopWatchingPackages = (): void => undefined;

  /** Precedes a command's result, so that the console shows both together. A failed upload is retried on its own. */
  async function publishInventory(): Promise<void> {
    inventory.invalidate();
    const upload = inventory.synchronize();
    context.runInBackground(() => upload);
    await Promise.allSettled([upload]);
  }

  return {
    commandHandlers: {
      installApp: {
        queue: "apps",
        timeoutMs: TRANSFER_TIMEOUT_MS + OPERATION_TIMEOUT_MS,
        async execute(payload, execution) {
          const result = await installApp({ context, inventory, installStore, payload, execution });
          await publishInventory();
          return result;
        },
        async recover(execution) {
          const result = await recoverInstallation({ context, inventory, installStore, execution });
          await publishInventory();
          return result;
        },
      },
      uninstallApp: {
        queue: "apps",
        timeoutMs: OPERATION_TIMEOUT_MS,
        async execute({ packageName }, execution) {
          if (await inventory.findPackage(packageName)) {
            // The server checked when the command was sent; the device user may have installed their own copy since.
            if (inventory.getRecord(packageName).catalogVersionCode === null) {
              throw new DeviceError("app_not_managed", `${packageName} was not installed from the catalog.`);
            }
            await runPackageOperation(clock, execution, (operation) => packages.uninstall(packageName, operation));
          }
          await publishInventory();
          return {};
        },
      },
      setAppConfig: {
        queue: "apps",
        timeoutMs: CONFIG_TIMEOUT_MS,
        async execute({ packageName, managedConfig }) {
          if (!(await inventory.findPackage(packageName))) {
            throw new DeviceError("app_not_installed", `${packageName} is not installed.`);
          }
          await packages.setManagedConfig(packageName, managedConfig);
          await inventory.updateRecord(packageName, { managedConfig });
          await publishInventory();
          return {};
        },
      },
    },

    async onStart() {
      inventory.invalidate();
      stopWatchingPackages = packages.onChange(() => context.runInBackground(publishInventory));
    },
    onSync: inventory.synchronize,
    async onUnenroll() {
      const { capabilities } = await deviceControl.readState();
      if (!capabilities.includes("deviceOwner")) return;
      for (const { packageName, managedConfig } of inventory.listRecords()) {
        if (managedConfig.length > 0) await packages.setManagedConfig(packageName, []);
      }
    },
    onStop: () => stopWatchingPackages(),
  };
}
