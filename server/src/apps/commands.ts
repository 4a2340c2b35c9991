import { z } from "zod";
import { defineCommand, emptySchema } from "../commands/definition.ts";
import { commandErrorCodeSchema } from "../commands/types.ts";
import type { Scope } from "../database/scope.ts";
import { retainFile } from "../files/store.ts";
import { Problem } from "../http/problem.ts";
import { readInventory } from "./inventory.ts";
import { lockCatalogApp } from "./queries.ts";
import { managedConfigSchema, type InstalledApp } from "./schemas.ts";

const packageSchema = z.object({ packageName: z.string().max(255) });

async function getInstalledApp(scope: Scope, deviceId: string, packageName: string): Promise<InstalledApp> {
  const { apps } = await readInventory(scope, deviceId);
  const app = apps.find((candidate) => candidate.packageName === packageName);
  if (!app) throw new Problem("app_not_installed");
  return app;
}

const installAppCommand = defineCommand({
  type: "installApp",
  requestSchema: z.object({ catalogAppId: z.uuid() }),
  payloadSchema: packageSchema.extend({
    catalogAppId: z.uuid(),
    versionCode: z.int(),
    managedConfig: managedConfigSchema,
    fileId: z.uuid().nullable(),
    digest: z.object({ sizeBytes: z.int(), sha256: z.string() }).nullable(),
  }),
  resultSchema: z.object({
    configErrorCode: commandErrorCodeSchema
      .optional()
      .meta({ description: "Why the default managed config could not be applied" }),
  }),
  isInterruptible: true,
  async prepare(transaction, { device, request: { catalogAppId } }) {
    const app = await lockCatalogApp(transaction, device.orgId, catalogAppId);
    const file = app.fileId ? await retainFile(transaction, device.orgId, app.fileId, null) : null;
    return {
      subject: app.label,
      payload: {
        catalogAppId,
        packageName: app.packageName,
        versionCode: app.versionCode,
        managedConfig: managedConfigSchema.parse(app.managedConfig),
        fileId: app.fileId,
        digest: file && { sizeBytes: file.sizeBytes, sha256: file.sha256 },
      },
    };
  },
});

const uninstallAppCommand = defineCommand({
  type: "uninstallApp",
  requestSchema: packageSchema,
  payloadSchema: packageSchema,
  resultSchema: emptySchema,
  async prepare(transaction, { device, request }) {
    const app = await getInstalledApp(transaction, device.id, request.packageName);
    if (app.catalogVersionCode === null) throw new Problem("app_not_managed");
    return { subject: app.label, payload: request };
  },
});

const configChangeSchema = packageSchema.extend({ managedConfig: managedConfigSchema });

const setAppConfigCommand = defineCommand({
  type: "setAppConfig",
  requestSchema: configChangeSchema,
  payloadSchema: configChangeSchema,
  resultSchema: emptySchema,
  async prepare(transaction, { device, request }) {
    const app = await getInstalledApp(transaction, device.id, request.packageName);
    return { subject: app.label, payload: request };
  },
});

export const appCommands = [installAppCommand, uninstallAppCommand, setAppConfigCommand];
