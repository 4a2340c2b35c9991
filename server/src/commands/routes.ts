import { MAX_CONFIG_BODY_BYTES } from "../apps/schemas.ts";
import { getDevice } from "../devices/queries.ts";
import { createPageSchema, pageQuerySchema } from "../http/pagination.ts";
import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/validation.ts";
import { cancelCommand } from "./cancellation.ts";
import { getCommand, listCommandHistory } from "./queries.ts";
import { commandRequestSchema, commandSchema } from "./schemas.ts";
import { sendCommand } from "./sending.ts";

const postCommand = defineRoute({
  method: "post",
  path: "/devices/:id/commands",
  operationId: "sendCommand",
  summary: "Queues a command for a device",
  access: "admin",
  params: idParamsSchema,
  body: commandRequestSchema,
  maxBodyBytes: MAX_CONFIG_BODY_BYTES,
  result: commandSchema,
  handle: ({ scope, admin, params, body }) => sendCommand(scope, admin, params.id, body),
});

const getCommands = defineRoute({
  method: "get",
  path: "/devices/:id/commands",
  operationId: "listCommands",
  summary: "Lists a device's commands, newest first, without directory listings",
  access: "admin",
  params: idParamsSchema,
  query: pageQuerySchema,
  result: createPageSchema(commandSchema),
  async handle({ scope, admin, params, query }) {
    const device = await getDevice(scope, admin.orgId, params.id);
    return listCommandHistory(scope, device.id, query);
  },
});

const getCommandDetail = defineRoute({
  method: "get",
  path: "/commands/:id",
  operationId: "getCommand",
  summary: "Returns a command",
  access: "admin",
  params: idParamsSchema,
  result: commandSchema,
  handle: ({ scope, admin, params }) => getCommand(scope, admin.orgId, params.id),
});

const postCancellation = defineRoute({
  method: "post",
  path: "/commands/:id/cancel",
  operationId: "cancelCommand",
  summary: "Cancels a command that has not started, or asks the agent to stop a transfer",
  access: "admin",
  params: idParamsSchema,
  result: commandSchema,
  async handle({ scope, admin, params }) {
    await cancelCommand(scope, admin, params.id);
    return getCommand(scope, admin.orgId, params.id);
  },
});

export const commandRoutes = [postCommand, getCommands, getCommandDetail, postCancellation];
