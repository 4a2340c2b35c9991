import { createHash } from "node:crypto";
import { createApk, type ApkOptions } from "../../server/test/support/apk.ts";
import { readData } from "../../src/Api/client.ts";
import type { Schemas } from "../../src/Api/types.ts";
import type { AdminClient } from "./adminClient.ts";

type CatalogApp = Schemas["CatalogApp"];

export const STOCK_COUNT = { packageName: "com.fieldops.stock", label: "Stock Count", versionCode: 4 };

async function storeApk({ serverUrl, token }: AdminClient, options: ApkOptions): Promise<string> {
  const body = createApk(options);
  const sha256 = createHash("sha256").update(body).digest("hex");
  const response = await fetch(`${serverUrl}/files?sizeBytes=${body.length}&sha256=${sha256}`, {
    method: "POST",
    headers: { Authorization: `Bearer ${token}`, "Content-Type": "application/octet-stream" },
    body,
  });
  if (!response.ok) throw new Error(`Storing ${options.packageName} failed: ${await response.text()}`);
  return ((await response.json()) as Schemas["StoredFile"]).id;
}

/** Builds an APK and adds it to the catalog. */
export async function addInstallerApp(
  admin: AdminClient,
  options: ApkOptions,
  managedConfig: Schemas["ConfigEntry"][] = [],
): Promise<CatalogApp> {
  const { packageName, label, versionCode } = options;
  const body = { packageName, label, versionCode, managedConfig, fileId: await storeApk(admin, options) };
  return readData(admin.api.POST("/catalog-apps", { body }));
}

export function addStoreApp(admin: AdminClient, packageName: string, label: string): Promise<CatalogApp> {
  return readData(admin.api.POST("/catalog-apps", { body: { packageName, label, versionCode: 1, fileId: null } }));
}

export async function publishVersion(admin: AdminClient, app: CatalogApp, options: ApkOptions): Promise<CatalogApp> {
  const body = { fileId: await storeApk(admin, options) };
  return readData(admin.api.PATCH("/catalog-apps/{id}", { params: { path: { id: app.id } }, body }));
}

export function sendInstall(admin: AdminClient, deviceId: string, app: CatalogApp): Promise<Schemas["Command"]> {
  return admin.sendCommand(deviceId, { type: "installApp", payload: { catalogAppId: app.id } });
}
