import type { Schemas } from "../../Api/types.ts";
import { createSerialExecutor } from "../../Model/serialExecutor.ts";
import type { InstalledPackage } from "../../Services/Packages.ts";
import type { FeatureContext } from "../AgentFeature.ts";
import { isPermanentRefusal, logFailure } from "../errors.ts";

/** What the agent has done to an app. Android records neither. */
type AppRecord = Pick<Schemas["InstalledApp"], "packageName" | "catalogVersionCode" | "managedConfig">;

type InventoryState = { records: AppRecord[]; uploadedDigest: string | null };

export type Inventory = {
  listRecords(): AppRecord[];
  getRecord(packageName: string): AppRecord;
  updateRecord(packageName: string, change: Partial<AppRecord>): Promise<void>;
  findPackage(packageName: string): Promise<InstalledPackage | undefined>;
  /** Makes the next `synchronize` read the packages again, which takes Android a second or more. */
  invalidate(): void;
  /** Uploads the inventory if it differs from the one that the server has. */
  synchronize(): Promise<void>;
};

export function createInventory(context: FeatureContext): Inventory {
  const { packages, cryptography } = context.services;
  const store = context.createStore<InventoryState>("apps", { records: [], uploadedDigest: null });
  const runSerially = createSerialExecutor();
  let isStale = true;

  function getRecord(packageName: string): AppRecord {
    const record = store.getState().records.find((candidate) => candidate.packageName === packageName);
    return record ?? { packageName, catalogVersionCode: null, managedConfig: [] };
  }

  /** An app that the device user removes and installs again is no longer the one from the catalog. */
  async function deleteStaleRecords(installed: InstalledPackage[]): Promise<void> {
    const installedNames = new Set(installed.map(({ packageName }) => packageName));
    const records = store.getState().records.filter(({ packageName }) => installedNames.has(packageName));
    if (records.length < store.getState().records.length) await store.save({ records });
  }

  /** Leaves out the hundreds of system packages that nobody can open. */
  function describeApps(installed: InstalledPackage[]): Schemas["InstalledApp"][] {
    return installed
      .filter(({ isLaunchable, isSystem, packageName }) => {
        return isLaunchable || !isSystem || getRecord(packageName).catalogVersionCode !== null;
      })
      .map(({ packageName, label, versionCode, versionName, isLaunchable }) => {
        return { ...getRecord(packageName), label, versionCode, versionName, isLaunchable };
      })
      .sort((first, second) => (first.packageName < second.packageName ? -1 : 1));
  }

  async function uploadIfChanged(): Promise<void> {
    const installed = await packages.listInstalled();
    await deleteStaleRecords(installed);
    const apps = describeApps(installed);
    // A new enrollment has a new device record, which has no inventory yet.
    const deviceId = context.agentStore.getState().enrollment?.deviceId;
    const digest = await cryptography.computeSha256(JSON.stringify({ deviceId, apps }));
    if (digest === store.getState().uploadedDigest) return;
    // If the response is lost, the server's inventory is unknown.
    await store.save({ uploadedDigest: null });
    await context.getApi().PUT("/agent/apps", { body: { apps } });
    await store.save({ uploadedDigest: digest });
  }

  return {
    listRecords: () => store.getState().records,
    getRecord,
    updateRecord: (packageName, change) =>
      // Serial, so that `deleteStaleRecords` never judges a new record by an older list of packages.
      runSerially(() => {
        const otherRecords = store.getState().records.filter((record) => record.packageName !== packageName);
        isStale = true;
        return store.save({ records: [...otherRecords, { ...getRecord(packageName), ...change }] });
      }),
    async findPackage(packageName) {
      return (await packages.listInstalled()).find((candidate) => candidate.packageName === packageName);
    },
    invalidate() {
      isStale = true;
    },
    synchronize: () =>
      runSerially(async () => {
        if (!isStale) return;
        isStale = false;
        try {
          await uploadIfChanged();
        } catch (error) {
          if (isPermanentRefusal(error)) return logFailure(error);
          isStale = true;
          throw error;
        }
      }),
  };
}
