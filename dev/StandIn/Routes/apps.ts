import { randomUUID } from "node:crypto";
import type { Schemas } from "../../../src/Api/types.ts";
import { createPage, defineRoute, findById } from "../route.ts";

export type AppRouteState = {
  catalog: Schemas["CatalogApp"][];
  /** By device ID. */
  inventories: Record<string, Schemas["DeviceApp"][]>;
  /** What every stored file is read as. */
  apk: Schemas["ApkDetails"];
};

const STOCK_COUNT = { packageName: "com.fieldops.stock", label: "Stock Count", versionCode: 4, versionName: "4.0" };
const APP_COMMAND_TYPES = ["installApp", "uninstallApp", "setAppConfig"];

export function createAppRouteState(fields: Partial<AppRouteState> = {}): AppRouteState {
  return { catalog: [], inventories: {}, apk: STOCK_COUNT, ...fields };
}

export function createCatalogApp(fields: Partial<Schemas["CatalogApp"]> = {}): Schemas["CatalogApp"] {
  const updatedAt = new Date(0).toISOString();
  return { ...STOCK_COUNT, id: randomUUID(), sizeBytes: 12_000_000, managedConfig: [], updatedAt, ...fields };
}

export function createDeviceApp(fields: Partial<Schemas["DeviceApp"]> = {}): Schemas["DeviceApp"] {
  return { ...STOCK_COUNT, managed: true, managedConfig: [], update: null, ...fields };
}

export const appRoutes = [
  defineRoute("get", "/files/{id}/apk", ({ standIn }) => standIn.state.apps.apk),
  defineRoute("get", "/catalog-apps", ({ standIn, query }) => {
    const search = query.search?.toLowerCase() ?? "";
    const apps = standIn.state.apps.catalog.filter(({ label }) => label.toLowerCase().includes(search));
    return createPage(apps, query);
  }),
  defineRoute("post", "/catalog-apps", ({ standIn, body }) => {
    const app = createCatalogApp(body);
    standIn.state.apps.catalog.push(app);
    return app;
  }),
  defineRoute("patch", "/catalog-apps/{id}", ({ standIn, params, body }) =>
    Object.assign(findById(standIn.state.apps.catalog, params.id), body),
  ),
  defineRoute("delete", "/catalog-apps/{id}", ({ standIn: { state }, params }) => {
    state.apps.catalog = state.apps.catalog.filter(({ id }) => id !== params.id);
  }),
  defineRoute("get", "/devices/{id}/apps", ({ standIn, params }) => {
    const apps = standIn.state.apps.inventories[params.id];
    const commands = standIn.state.commands.filter(
      ({ deviceId, type }) => deviceId === params.id && APP_COMMAND_TYPES.includes(type),
    );
    return { apps: apps ?? [], reportedAt: apps ? standIn.getTimestamp() : null, commands };
  }),
  defineRoute("put", "/agent/apps", () => undefined),
];
