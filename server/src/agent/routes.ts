import { commandAcknowledgementSchema, commandReportSchema } from "../commands/schemas.ts";
import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/validation.ts";
import { checkInRequestSchema, checkInResponseSchema } from "./schemas.ts";

/** The largest result is a directory listing. */
const MAX_REPORT_BYTES = 8_000_000;

const postCheckIn = defineRoute({
  method: "post",
  path: "/agent/checkin",
  operationId: "checkIn",
  summary: "Stores the device's state, evaluates compliance and returns its open commands",
  access: "device",
  body: checkInRequestSchema,
  result: checkInResponseSchema,
  handle: ({ context, device, body }) => context.fleetOperations.checkIn({ device, report: body }),
});

const postCommandState = defineRoute({
  method: "post",
  path: "/agent/commands/:id/state",
  operationId: "reportCommandState",
  summary: "Reports a command's start, progress or outcome",
  access: "device",
  params: idParamsSchema,
  body: commandReportSchema,
  maxBodyBytes: MAX_REPORT_BYTES,
  result: commandAcknowledgementSchema,
  handle: ({ context, device, params, body }) =>
    context.fleetOperations.reportCommandState({ deviceId: device.id, commandId: params.id, report: body }),
});

export const agentRoutes = [postCheckIn, postCommandState];
