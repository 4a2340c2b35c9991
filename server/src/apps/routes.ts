import { z } from "zod";
import { commandSchema } from "../commands/schemas.ts";
import { getDevice } from "../devices/queries.ts";
import { createPageSchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/validation.ts";
import { inspectApk } from "./apk.ts";
import { addCatalogApp, removeCatalogApp, updateCatalogApp } from "./catalog.ts";
import { readDeviceApps } from "./deviceApps.ts";
import { storeInventory } from "./inventory.ts";
import { listCatalogApps, listKnownApps } from "./queries.ts";
import {
  apkDetailsSchema,
  appSearchSchema,
  catalogAppInputSchema,
  catalogAppSchema,
  catalogAppUpdateSchema,
  deviceAppSchema,
  inventorySchema,
  knownAppSchema,
  MAX_CONFIG_BODY_BYTES,
} from "./schemas.ts";

/** Fits the largest number of apps, with managed configs. */
const MAX_INVENTORY_BODY_BYTES = 4_000_000;

const getApkDetails = defineRoute({
  method: "get",
  path: "/files/:id/apk",
  operationId: "inspectApk",
  summary: "Reads the package name, version and label from a stored APK",
  access: "admin",
  params: idParamsSchema,
  result: apkDetailsSchema,
  handle: ({ scope, context, admin, params }) => inspectApk(scope, context.config, admin.orgId, params.id),
});

const getCatalog = defineRoute({
  method: "get",
  path: "/catalog-apps",
  operationId: "listCatalogApps",
  summary: "Lists the app catalog by label",
  access: "admin",
  query: appSearchSchema,
  result: createPageSchema(catalogAppSchema),
  handle: ({ scope, admin, query }) => listCatalogApps(scope, admin.orgId, query),
});

const postCatalogApp = defineRoute({
  method: "post",
  path: "/catalog-apps",
  operationId: "addCatalogApp",
  summary: "Adds an installer file or a store reference to the catalog",
  access: "admin",
  body: catalogAppInputSchema,
  maxBodyBytes: MAX_CONFIG_BODY_BYTES,
  result: catalogAppSchema,
  handle: ({ scope, context, admin, body }) => addCatalogApp(scope, context.config, admin, body),
});

const patchCatalogApp = defineRoute({
  method: "patch",
  path: "/catalog-apps/:id",
  operationId: "updateCatalogApp",
  summary: "Edits a catalog app or publishes a newer version of it",
  access: "admin",
  params: idParamsSchema,
  body: catalogAppUpdateSchema,
  maxBodyBytes: MAX_CONFIG_BODY_BYTES,
  result: catalogAppSchema,
  handle: ({ scope, context, admin, params, body }) => updateCatalogApp(scope, context.config, admin, params.id, body),
});

const deleteCatalogApp = defineRoute({
  method: "delete",
  path: "/catalog-apps/:id",
  operationId: "removeCatalogApp",
  summary: "Removes an app from the catalog; devices keep it",
  access: "admin",
  params: idParamsSchema,
  handle: ({ scope, admin, params }) => removeCatalogApp(scope, admin, params.id),
});

const getKnownApps = defineRoute({
  method: "get",
  path: "/known-apps",
  operationId: "listKnownApps",
  summary: "Lists by label the catalog's apps and the launchable apps that devices have reported",
  access: "admin",
  query: appSearchSchema,
  result: createPageSchema(knownAppSchema),
  handle: ({ scope, admin, query }) => listKnownApps(scope, admin.orgId, query),
});

const getDeviceApps = defineRoute({
  method: "get",
  path: "/devices/:id/apps",
  operationId: "getDeviceApps",
  summary: "Returns a device's latest inventory without contacting the device",
  access: "admin",
  params: idParamsSchema,
  result: z
    .object({
      apps: z.array(deviceAppSchema),
      reportedAt: z.date().nullable(),
      commands: z.array(commandSchema).meta({ description: "The latest open or recent command for each package" }),
    })
    .meta({ id: "DeviceApps" }),
  handle: async ({ scope, admin, params }) => readDeviceApps(scope, await getDevice(scope, admin.orgId, params.id)),
});

const putInventory = defineRoute({
  method: "put",
  path: "/agent/apps",
  operationId: "reportAppInventory",
  summary: "Replaces the calling device's app inventory",
  access: "device",
  body: inventorySchema,
  maxBodyBytes: MAX_INVENTORY_BODY_BYTES,
  handle: ({ scope, device, body }) => storeInventory(scope, device, body.apps),
});

export const appRoutes = [
  putInventory,
  getApkDetails,
  getCatalog,
  postCatalogApp,
  patchCatalogApp,
  deleteCatalogApp,
  getKnownApps,
  getDeviceApps,
];
