import type { AuditAction } from "../audit/actions.ts";
import { recordAudit } from "../audit/record.ts";
import type { Admin } from "../auth/principals.ts";
import type { Config } from "../config.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { releaseFile, retainFile } from "../files/store.ts";
import { Problem } from "../http/problem.ts";
import { inspectApk } from "./apk.ts";
import { getCatalogApp, lockCatalogApp } from "./queries.ts";
import type { ApkDetails, CatalogApp, CatalogAppInput, CatalogAppUpdate } from "./schemas.ts";

async function recordCatalogChange(
  transaction: Scope,
  admin: Admin,
  action: AuditAction,
  detail: string,
): Promise<void> {
  await recordAudit(transaction, { orgId: admin.orgId, actor: admin, action, detail });
  transaction.publish({ kind: "change", orgId: admin.orgId, topic: "catalog" });
}

function assertPackageName(apk: ApkDetails, packageName: string): void {
  if (apk.packageName !== packageName) {
    throw new Problem("package_mismatch", { detail: `The APK's package is ${apk.packageName}, not ${packageName}.` });
  }
}

export async function addCatalogApp(
  scope: Scope,
  config: Config,
  admin: Admin,
  input: CatalogAppInput,
): Promise<CatalogApp> {
  const { orgId } = admin;
  const apk = input.fileId ? await inspectApk(scope, config, orgId, input.fileId) : null;
  if (apk) assertPackageName(apk, input.packageName);

  return runTransaction(scope, async (transaction) => {
    if (input.fileId) await retainFile(transaction, orgId, input.fileId, null);
    const { id } = await transaction.database
      .insertInto("catalogApps")
      .values({
        ...input,
        orgId,
        versionName: apk?.versionName,
        managedConfig: JSON.stringify(input.managedConfig),
        updatedAt: transaction.now,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning("id")
      .executeTakeFirstOrThrow(() => new Problem("package_in_catalog"));
    await recordCatalogChange(transaction, admin, "app.added", input.label);
    return getCatalogApp(transaction, orgId, id);
  });
}

/** A new `fileId` or a higher `versionCode` publishes a version. Open installs keep the file that they were sent. */
export async function updateCatalogApp(
  scope: Scope,
  config: Config,
  admin: Admin,
  id: string,
  update: CatalogAppUpdate,
): Promise<CatalogApp> {
  const { orgId } = admin;
  const apk = update.fileId ? await inspectApk(scope, config, orgId, update.fileId) : null;

  return runTransaction(scope, async (transaction) => {
    const app = await lockCatalogApp(transaction, orgId, id);
    const { label = app.label, versionCode = apk?.versionCode ?? app.versionCode, fileId, managedConfig } = update;
    const isNewer = versionCode > app.versionCode;

    if (apk && fileId && fileId !== app.fileId) {
      assertPackageName(apk, app.packageName);
      if (!isNewer) {
        throw new Problem("version_not_newer", { detail: `versionCode must be greater than ${app.versionCode}.` });
      }
      await retainFile(transaction, orgId, fileId, null);
      if (app.fileId) await releaseFile(transaction, app.fileId);
    }

    await transaction.database
      .updateTable("catalogApps")
      .set({
        label,
        versionCode,
        fileId,
        versionName: apk?.versionName,
        managedConfig: managedConfig && JSON.stringify(managedConfig),
        updatedAt: transaction.now,
      })
      .where("id", "=", id)
      .execute();
    if (isNewer) await recordCatalogChange(transaction, admin, "app.published", `${label} version ${versionCode}`);
    else await recordCatalogChange(transaction, admin, "app.updated", label);
    return getCatalogApp(transaction, orgId, id);
  });
}

/** Devices keep the app, and it stays managed there. */
export function removeCatalogApp(scope: Scope, admin: Admin, id: string): Promise<void> {
  return runTransaction(scope, async (transaction) => {
    const app = await lockCatalogApp(transaction, admin.orgId, id);
    await transaction.database.deleteFrom("catalogApps").where("id", "=", id).execute();
    if (app.fileId) await releaseFile(transaction, app.fileId);
    await recordCatalogChange(transaction, admin, "app.removed", app.label);
  });
}
