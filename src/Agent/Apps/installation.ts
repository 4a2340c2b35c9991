import type { CommandOfType } from "../../Api/types.ts";
import { DeviceError } from "../../Services/DeviceError.ts";
import type { FileDigest } from "../../Services/FileTransfer.ts";
import type { FeatureContext } from "../AgentFeature.ts";
import type { CommandExecution } from "../Commands/CommandHandler.ts";
import { createFailureReport } from "../errors.ts";
import { fetchCommandFile } from "../Files/commandFile.ts";
import type { PersistedStore } from "../persistedStore.ts";
import type { Inventory } from "./inventory.ts";
import { runPackageOperation } from "./packageOperation.ts";

type InstallPayload = CommandOfType<"installApp">["payload"];
type InstallResult = NonNullable<CommandOfType<"installApp">["result"]>;

/** The latest install that was started. Updating this app ends the process before Android answers. */
export type InstallState = {
  attempt: { commandId: string; payload: InstallPayload; previousVersionCode: number } | null;
};

export type Installation = {
  context: FeatureContext;
  inventory: Inventory;
  installStore: PersistedStore<InstallState>;
  payload: InstallPayload;
  execution: CommandExecution;
};

/** Returns -1 for a package that is not installed. */
async function readVersionCode(inventory: Inventory, packageName: string): Promise<number> {
  return (await inventory.findPackage(packageName))?.versionCode ?? -1;
}

async function installFromFile({ context, payload, execution }: Installation, digest: FileDigest): Promise<void> {
  const { clock, fileTransfer, packages } = context.services;
  const fileUri = await fetchCommandFile(context, execution, digest);
  try {
    execution.reportProgress({ phase: "installing" });
    await runPackageOperation(clock, execution, (operation) => {
      return packages.install(payload.packageName, fileUri, operation);
    });
  } finally {
    await fileTransfer.deleteTemporaryFile(fileUri);
  }
}

/** The store chooses the version and reports nothing, so any newer version that appears is the result. */
async function installFromStore(installation: Installation, previousVersionCode: number): Promise<void> {
  const { context, inventory, payload, execution } = installation;
  const { clock, packages } = context.services;
  if (previousVersionCode >= payload.versionCode) return;

  await runPackageOperation(clock, execution, async ({ signal, onWaitingForUser }) => {
    await packages.offerStoreListing(payload.packageName, signal);
    onWaitingForUser();
    await new Promise<void>((resolve, reject) => {
      const checkVersion = (): void => {
        readVersionCode(inventory, payload.packageName).then(
          (versionCode) => versionCode > previousVersionCode && resolve(),
          reject,
        );
      };
      signal.addEventListener("abort", packages.onChange(checkVersion));
      checkVersion();
    });
  });
}

/** The app is installed by now, so a config that cannot be applied is part of the result and not a failure. */
async function applyDefaultConfig({ context, inventory, payload }: Installation): Promise<InstallResult> {
  const { packageName, managedConfig } = payload;
  const hasOwnConfig = inventory.getRecord(packageName).managedConfig.length > 0;
  if (hasOwnConfig || managedConfig.length === 0) return {};
  try {
    await context.services.packages.setManagedConfig(packageName, managedConfig);
  } catch (error) {
    return { configErrorCode: createFailureReport(error).errorCode };
  }
  await inventory.updateRecord(packageName, { managedConfig });
  return {};
}

async function completeInstallation(installation: Installation): Promise<InstallResult> {
  const { inventory, payload } = installation;
  if (!(await inventory.findPackage(payload.packageName))) {
    throw new DeviceError("app_not_installed", `${payload.packageName} is absent after its installation.`);
  }
  await inventory.updateRecord(payload.packageName, { catalogVersionCode: payload.versionCode });
  return applyDefaultConfig(installation);
}

/** Executes `installApp`, which is also an update. */
export async function installApp(installation: Installation): Promise<InstallResult> {
  const { inventory, installStore, payload, execution } = installation;
  const previousVersionCode = await readVersionCode(inventory, payload.packageName);
  await installStore.save({ attempt: { commandId: execution.commandId, payload, previousVersionCode } });
  if (payload.digest) await installFromFile(installation, payload.digest);
  else await installFromStore(installation, previousVersionCode);
  return completeInstallation(installation);
}

/** Concludes an install that outlived its process. It succeeded if the package's version code has increased. */
export async function recoverInstallation(installation: Omit<Installation, "payload">): Promise<InstallResult> {
  const { inventory, installStore, execution } = installation;
  const { attempt } = installStore.getState();
  if (attempt?.commandId === execution.commandId) {
    const { payload, previousVersionCode } = attempt;
    const versionCode = await readVersionCode(inventory, payload.packageName);
    if (versionCode > previousVersionCode) return completeInstallation({ ...installation, payload });
  }
  throw new DeviceError("interrupted", "The agent restarted before the package was installed.");
}
