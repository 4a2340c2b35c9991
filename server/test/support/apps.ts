import { createApk } from "./apk.ts";
import { storeFile } from "./files.ts";

export const STOCK_COUNT = { packageName: "com.fieldops.stock", label: "Stock Count", versionCode: 4 };

export function storeApk(admin, overrides = {}) {
  return storeFile(admin, createApk({ ...STOCK_COUNT, ...overrides }));
}

export async function addStoreApp(admin, overrides = {}) {
  return (await admin.post("/catalog-apps", { ...STOCK_COUNT, fileId: null, ...overrides }).expect(200)).body;
}

/** The result also has `file`, the stored installer. */
export async function addInstallerApp(admin, overrides = {}) {
  const file = await storeApk(admin, overrides);
  return { ...(await addStoreApp(admin, { ...overrides, fileId: file.id })), file };
}

/** Each of `apps` overrides the fields of an unmanaged Stock Count. */
export function createInventory(...apps) {
  const defaults = { versionName: "4.0", isLaunchable: true, catalogVersionCode: null, managedConfig: [] };
  return { apps: apps.map((overrides) => ({ ...STOCK_COUNT, ...defaults, ...overrides })) };
}

export function reportInventory(device, ...apps) {
  return device.put("/agent/apps", createInventory(...apps)).expect(204);
}

export async function getDeviceApps(admin, device) {
  return (await admin.get(`/devices/${device.id}/apps`).expect(200)).body;
}
