import { addStoreApp, reportInventory, STOCK_COUNT, storeApk } from "../support/apps.ts";

export const unscopedOperations = ["reportAppInventory"];

export const cases = {
  inspectApk: async ({ owner }) => ({ params: await storeApk(owner), privateText: STOCK_COUNT.packageName }),
  listCatalogApps: async ({ owner }) => ({ privateText: (await addStoreApp(owner)).packageName }),
  addCatalogApp: async ({ owner }) => ({
    body: { ...STOCK_COUNT, fileId: (await storeApk(owner)).id },
    privateText: STOCK_COUNT.packageName,
  }),
  updateCatalogApp: async ({ owner }) => ({ params: await addStoreApp(owner), body: { label: "Stock" } }),
  removeCatalogApp: async ({ owner }) => ({ params: await addStoreApp(owner) }),
  async listKnownApps({ device }) {
    await reportInventory(device, {});
    return { privateText: STOCK_COUNT.packageName };
  },
  getDeviceApps: ({ device }) => ({ params: device }),
};
