import { getDevice } from "../devices/queries.ts";
import { createPageSchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/validation.ts";
import { listDeviceLocations, listLocationHistory } from "./queries.ts";
import { storeLocationReport } from "./reporting.ts";
import { deviceLocationSchema, locationPageQuerySchema, locationPointSchema, locationReportSchema } from "./schemas.ts";

const postLocationReport = defineRoute({
  method: "post",
  path: "/agent/locations",
  operationId: "reportLocations",
  summary: "Stores a device's location points and geofence crossings",
  access: "device",
  body: locationReportSchema,
  handle: ({ scope, device, body }) => storeLocationReport(scope, device, body),
});

const getDeviceLocations = defineRoute({
  method: "get",
  path: "/locations",
  operationId: "listDeviceLocations",
  summary: "Lists the managed devices that report their location, each with its latest point",
  access: "admin",
  query: locationPageQuerySchema,
  result: createPageSchema(deviceLocationSchema),
  handle: ({ scope, admin, query }) => listDeviceLocations(scope, admin.orgId, query),
});

const getLocationHistory = defineRoute({
  method: "get",
  path: "/devices/:id/locations",
  operationId: "listLocationHistory",
  summary: "Lists a device's points of the last 7 days, newest first; none for a retired device",
  access: "admin",
  params: idParamsSchema,
  query: locationPageQuerySchema,
  result: createPageSchema(locationPointSchema),
  async handle({ scope, admin, params, query }) {
    const device = await getDevice(scope, admin.orgId, params.id);
    // A retired device is no longer the organization's to track. A wiped one may be lost, so its history stays.
    if (device.managementState === "retired") return { items: [], nextCursor: null };
    return listLocationHistory(scope, device.id, query);
  },
});

export const locationRoutes = [postLocationReport, getDeviceLocations, getLocationHistory];
