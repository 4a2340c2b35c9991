import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/validation.ts";
import { listGeofences } from "./queries.ts";
import { createGeofence, deleteGeofence, updateGeofence } from "./saving.ts";
import { geofenceInputSchema, geofenceSchema, geofenceStatusSchema } from "./schemas.ts";
import { dismissAlerts, getGeofenceStatus } from "./status.ts";

const getGeofences = defineRoute({
  method: "get",
  path: "/geofences",
  operationId: "listGeofences",
  summary: "Lists the geofences by name",
  access: "admin",
  query: pageQuerySchema,
  result: createPageSchema(geofenceSchema),
  handle: ({ scope, admin, query }) => listGeofences(scope, admin.orgId, query),
});

const postGeofence = defineRoute({
  method: "post",
  path: "/geofences",
  operationId: "createGeofence",
  summary: "Creates a geofence",
  access: "admin",
  body: geofenceInputSchema,
  result: geofenceSchema,
  handle: ({ scope, admin, body }) => createGeofence(scope, admin, body),
});

const putGeofence = defineRoute({
  method: "put",
  path: "/geofences/:id",
  operationId: "updateGeofence",
  summary: "Changes a geofence and sends a new version of each policy that uses it",
  access: "admin",
  params: idParamsSchema,
  body: geofenceInputSchema,
  result: geofenceSchema,
  handle: ({ scope, admin, params, body }) => updateGeofence(scope, admin, params.id, body),
});

const removeGeofence = defineRoute({
  method: "delete",
  path: "/geofences/:id",
  operationId: "deleteGeofence",
  summary: "Deletes a geofence and sends a new version of each policy that used it",
  access: "admin",
  params: idParamsSchema,
  handle: ({ scope, admin, params }) => deleteGeofence(scope, admin, params.id),
});

const getDeviceGeofenceStatus = defineRoute({
  method: "get",
  path: "/devices/:id/geofence-status",
  operationId: "getGeofenceStatus",
  summary: "Returns a device's open geofence alerts and the alternate policy that it enforces",
  access: "admin",
  params: idParamsSchema,
  result: geofenceStatusSchema,
  handle: ({ scope, admin, params }) => getGeofenceStatus(scope, admin.orgId, params.id),
});

const postAlertDismissal = defineRoute({
  method: "post",
  path: "/devices/:id/geofence-alerts/:alertId/dismiss",
  operationId: "dismissGeofenceAlerts",
  summary: "Dismisses a device's geofence alert and all earlier ones",
  access: "admin",
  params: idParamsSchema.extend({ alertId: z.uuid() }),
  handle: ({ scope, admin, params }) => dismissAlerts(scope, admin, params.id, params.alertId),
});

export const geofenceRoutes = [
  getGeofences,
  postGeofence,
  putGeofence,
  removeGeofence,
  getDeviceGeofenceStatus,
  postAlertDismissal,
];
