import { reportCommandState } from "../commands/reporting.ts";
import { commandAcknowledgementSchema, commandReportSchema } from "../commands/schemas.ts";
import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/validation.ts";
import { checkIn } from "./checkIn.ts";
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
  handle: ({ scope, device, body }) => checkIn(scope, device, body),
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
  handle: ({ scope, device, params, body }) => reportCommandState(scope, device.id, params.id, body),
});

export const agentRoutes = [postCheckIn, postCommandState];
