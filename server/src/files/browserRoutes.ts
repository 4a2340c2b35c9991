import { z } from "zod";
import { commandSchema } from "../commands/schemas.ts";
import { getDevice } from "../devices/queries.ts";
import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/validation.ts";
import { readDirectory } from "./listings.ts";
import { listOpenFileCommands } from "./queries.ts";
import { directorySchema, pathSchema } from "./schemas.ts";

const getDirectory = defineRoute({
  method: "get",
  path: "/devices/:id/directory",
  operationId: "getDirectory",
  summary: "Returns the latest listing of a directory without contacting the device",
  access: "admin",
  params: idParamsSchema,
  query: z.object({ path: pathSchema.default("") }),
  result: directorySchema,
  async handle({ scope, admin, params, query }) {
    const device = await getDevice(scope, admin.orgId, params.id);
    return readDirectory(scope, device.id, admin.id, query.path);
  },
});

const getOpenFileCommands = defineRoute({
  method: "get",
  path: "/devices/:id/file-commands",
  operationId: "listOpenFileCommands",
  summary: "Lists the caller's open file changes and transfers on a device, oldest first",
  access: "admin",
  params: idParamsSchema,
  result: z.object({ items: z.array(commandSchema) }),
  async handle({ scope, admin, params }) {
    const device = await getDevice(scope, admin.orgId, params.id);
    return { items: await listOpenFileCommands(scope, device.id, admin.id) };
  },
});

export const fileBrowserRoutes = [getDirectory, getOpenFileCommands];
