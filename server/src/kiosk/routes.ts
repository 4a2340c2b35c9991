import { getDevice } from "../devices/queries.ts";
import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/validation.ts";
import { getKioskStatus, recordKioskEvents } from "./events.ts";
import { kioskReportSchema, kioskStatusSchema } from "./schemas.ts";

const postKioskReport = defineRoute({
  method: "post",
  path: "/agent/kiosk-events",
  operationId: "reportKioskEvents",
  summary: "Audits the exits from kiosk mode and the re-entries that a device user made",
  access: "device",
  body: kioskReportSchema,
  handle: ({ scope, device, body }) => recordKioskEvents(scope, device, body.events),
});

const getDeviceKiosk = defineRoute({
  method: "get",
  path: "/devices/:id/kiosk",
  operationId: "getKioskStatus",
  summary: "Tells whether the device user has left kiosk mode with the exit PIN",
  access: "admin",
  params: idParamsSchema,
  result: kioskStatusSchema,
  async handle({ scope, admin, params }) {
    const device = await getDevice(scope, admin.orgId, params.id);
    return getKioskStatus(scope, device.id);
  },
});

export const kioskRoutes = [postKioskReport, getDeviceKiosk];
