import { sql } from "kysely";
import { createNotFoundProblem } from "../http/problem.ts";
import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/validation.ts";
import { sendContent } from "./content.ts";
import { fileDigestSchema, storedFileSchema } from "./schemas.ts";
import { createFileExpiredProblem, storeFile, UNUSED_FILE_RETENTION_HOURS } from "./store.ts";

const BINARY_TYPE = "application/octet-stream";
/** Long enough to open a download again the next morning, short enough that device data does not pile up. */
const DOWNLOAD_RETENTION_HOURS = 24;

const postFile = defineRoute({
  method: "post",
  path: "/files",
  operationId: "storeFile",
  summary: "Stores a file for a later request to name by its ID",
  access: "admin",
  query: fileDigestSchema,
  rawBodyType: BINARY_TYPE,
  result: storedFileSchema,
  handle: ({ scope, context, request, admin, query }) =>
    storeFile(scope, context, request, { ...query, orgId: admin.orgId, retentionHours: UNUSED_FILE_RETENTION_HOURS }),
});

const getDownloadedFile = defineRoute({
  method: "get",
  path: "/commands/:id/file",
  operationId: "getDownloadedFile",
  summary: "Returns the file that a download command fetched from the device",
  access: "admin",
  params: idParamsSchema,
  rawResultType: BINARY_TYPE,
  async handle({ scope: { database, now }, context, response, admin, params }) {
    const command = await database
      .selectFrom("commands")
      .select("id")
      .where("id", "=", params.id)
      .where("orgId", "=", admin.orgId)
      .where("type", "=", "download")
      // Success is what the audit records, so no file leaves the server unaudited.
      .where("state", "=", "succeeded")
      .executeTakeFirstOrThrow(createNotFoundProblem);
    const file = await database
      .selectFrom("storedFiles")
      .selectAll()
      .where("commandId", "=", command.id)
      .where("isComplete", "=", true)
      .where("expiresAt", ">", now)
      .executeTakeFirstOrThrow(createFileExpiredProblem);
    await sendContent(context.config, file, response);
  },
});

const getCommandFile = defineRoute({
  method: "get",
  path: "/agent/commands/:id/file",
  operationId: "getCommandFile",
  summary: "Returns the file that a running command of the calling device names in payload.fileId",
  access: "device",
  params: idParamsSchema,
  rawResultType: BINARY_TYPE,
  async handle({ scope, context, response, device, params }) {
    const file = await scope.database
      .selectFrom("commands")
      .innerJoin("storedFiles", (join) => join.on("storedFiles.id", "=", sql<string>`(payload ->> 'fileId')::uuid`))
      .selectAll("storedFiles")
      .where("commands.id", "=", params.id)
      .where("deviceId", "=", device.id)
      .where("state", "=", "running")
      .where("storedFiles.orgId", "=", device.orgId)
      .executeTakeFirstOrThrow(createNotFoundProblem);
    await sendContent(context.config, file, response);
  },
});

const postCommandFile = defineRoute({
  method: "post",
  path: "/agent/commands/:id/file",
  operationId: "storeCommandFile",
  summary: "Stores the file that a running download command of the calling device asks for",
  access: "device",
  params: idParamsSchema,
  query: fileDigestSchema,
  rawBodyType: BINARY_TYPE,
  result: storedFileSchema,
  async handle({ scope, context, request, device, params, query }) {
    const command = await scope.database
      .selectFrom("commands")
      .select(["id as commandId", "orgId"])
      .where("id", "=", params.id)
      .where("deviceId", "=", device.id)
      .where("type", "=", "download")
      .where("state", "=", "running")
      .executeTakeFirstOrThrow(createNotFoundProblem);
    return storeFile(scope, context, request, { ...query, ...command, retentionHours: DOWNLOAD_RETENTION_HOURS });
  },
});

export const fileStoreRoutes = [postFile, getDownloadedFile, getCommandFile, postCommandFile];
