import { createPageSchema, pageQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/validation.ts";
import { getDeviceDetail } from "./detail.ts";
import { countDevices, listDevices } from "./queries.ts";
import { retireDevice } from "./retirement.ts";
import {
  deviceCountsSchema,
  deviceDetailSchema,
  deviceFilterSchema,
  deviceSchema,
  deviceUpdateSchema,
} from "./schemas.ts";
import { updateDevice } from "./update.ts";

const getDevices = defineRoute({
  method: "get",
  path: "/devices",
  operationId: "listDevices",
  summary: "Lists the devices that match a filter, by name",
  access: "admin",
  query: deviceFilterSchema.extend(pageQuerySchema.shape),
  result: createPageSchema(deviceSchema),
  handle: ({ scope, admin, query }) => listDevices(scope, admin.orgId, query),
});

const getDeviceCounts = defineRoute({
  method: "get",
  path: "/devices/counts",
  operationId: "countDevices",
  summary: "Counts the devices that match a filter",
  access: "admin",
  query: deviceFilterSchema,
  result: deviceCountsSchema,
  handle: ({ scope, admin, query }) => countDevices(scope, admin.orgId, query),
});

const getDevice = defineRoute({
  method: "get",
  path: "/devices/:id",
  operationId: "getDevice",
  summary: "Returns a device with its policy and the commands that it cannot take",
  access: "admin",
  params: idParamsSchema,
  result: deviceDetailSchema,
  handle: ({ scope, admin, params }) => getDeviceDetail(scope, admin.orgId, params.id),
});

const patchDevice = defineRoute({
  method: "patch",
  path: "/devices/:id",
  operationId: "updateDevice",
  summary: "Changes a device's name, group or policy",
  access: "admin",
  params: idParamsSchema,
  body: deviceUpdateSchema,
  result: deviceDetailSchema,
  async handle({ scope, admin, params, body }) {
    await updateDevice(scope, admin, params.id, body);
    return getDeviceDetail(scope, admin.orgId, params.id);
  },
});

const postRetirement = defineRoute({
  method: "post",
  path: "/devices/:id/retire",
  operationId: "retireDevice",
  summary: "Ends the management of a device",
  access: "admin",
  params: idParamsSchema,
  result: deviceDetailSchema,
  async handle({ scope, admin, params }) {
    await retireDevice(scope, admin, params.id);
    return getDeviceDetail(scope, admin.orgId, params.id);
  },
});

export const deviceRoutes = [getDevices, getDeviceCounts, getDevice, patchDevice, postRetirement];
