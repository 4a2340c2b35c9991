import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/validation.ts";
import { sendContent } from "./content.ts";
import { assertRunningDownload, getFetchedFile, getPayloadFile } from "./queries.ts";
import { fileDigestSchema, storedFileSchema } from "./schemas.ts";
import { storeFile, UNUSED_FILE_RETENTION_HOURS } from "./store.ts";

const BINARY_TYPE = "application/octet-stream";
/** Long enough to open a download again the next morning, short enough that device data does not accumulate. */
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
  async handle({ scope, context, response, admin, params }) {
    await sendContent(context.config, await getFetchedFile(scope, admin.orgId, params.id), response);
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
    await sendContent(context.config, await getPayloadFile(scope, device, params.id), response);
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
    await assertRunningDownload(scope, device.id, params.id);
    const file = { ...query, orgId: device.orgId, commandId: params.id, retentionHours: DOWNLOAD_RETENTION_HOURS };
    return storeFile(scope, context, request, file);
  },
});

export const fileStoreRoutes = [postFile, getDownloadedFile, getCommandFile, postCommandFile];
