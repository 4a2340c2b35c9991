import { sql, type Selectable } from "kysely";
import { z } from "zod";
import type { CatalogApps } from "../database/generatedTypes.ts";
import type { Scope } from "../database/scope.ts";
import { buildSearchCondition } from "../database/search.ts";
import { createPage, decodeCursor, nameSortKeySchema, type Page } from "../http/pagination.ts";
import { createNotFoundProblem } from "../http/problem.ts";
import type { AppSearch, CatalogApp, KnownApp, ManagedConfig } from "./schemas.ts";

const knownAppSortKeySchema = z.tuple([z.string(), z.string()]);

function selectCatalogApps({ database }: Scope, orgId: string) {
  return database
    .selectFrom("catalogApps")
    .leftJoin("storedFiles", "storedFiles.id", "catalogApps.fileId")
    .select(["catalogApps.id", "packageName", "label", "versionCode", "versionName", "sizeBytes", "updatedAt"])
    .select(sql<ManagedConfig>`managed_config`.as("managedConfig"))
    .where("catalogApps.orgId", "=", orgId);
}

export function getCatalogApp(scope: Scope, orgId: string, id: string): Promise<CatalogApp> {
  return selectCatalogApps(scope, orgId)
    .where("catalogApps.id", "=", id)
    .executeTakeFirstOrThrow(createNotFoundProblem);
}

/** The lock keeps the app's installer file from being released until the transaction ends. */
export function lockCatalogApp({ database }: Scope, orgId: string, id: string): Promise<Selectable<CatalogApps>> {
  return database
    .selectFrom("catalogApps")
    .selectAll()
    .where("id", "=", id)
    .where("orgId", "=", orgId)
    .forUpdate()
    .executeTakeFirstOrThrow(createNotFoundProblem);
}

export async function listCatalogApps(scope: Scope, orgId: string, query: AppSearch): Promise<Page<CatalogApp>> {
  let selection = selectCatalogApps(scope, orgId);
  if (query.search) selection = selection.where(buildSearchCondition("searchText", query.search));
  if (query.cursor) {
    const [label, id] = decodeCursor(query.cursor, nameSortKeySchema);
    selection = selection.where(sql<boolean>`(label, catalog_apps.id) > (${label}, ${id})`);
  }
  const rows = await selection
    .orderBy("label")
    .orderBy("catalogApps.id")
    .limit(query.limit + 1)
    .execute();
  return createPage(rows, query.limit, ({ label, id }) => [label, id]);
}

/** A package that is both in the catalog and on a device appears once, with the catalog's label. */
export async function listKnownApps({ database }: Scope, orgId: string, query: AppSearch): Promise<Page<KnownApp>> {
  const columns = ["packageName", "label", "searchText"] as const;
  const catalog = database.selectFrom("catalogApps").where("orgId", "=", orgId);
  const reportedApps = database
    .selectFrom("reportedApps")
    .select(columns)
    .where("orgId", "=", orgId)
    .where("packageName", "not in", catalog.select("packageName"));

  let selection = database
    .selectFrom(catalog.select(columns).unionAll(reportedApps).as("knownApps"))
    .select(["packageName", "label"]);
  if (query.search) selection = selection.where(buildSearchCondition("searchText", query.search));
  if (query.cursor) {
    const [label, packageName] = decodeCursor(query.cursor, knownAppSortKeySchema);
    selection = selection.where(sql<boolean>`(label, package_name) > (${label}, ${packageName})`);
  }
  const rows = await selection
    .orderBy("label")
    .orderBy("packageName")
    .limit(query.limit + 1)
    .execute();
  return createPage(rows, query.limit, ({ label, packageName }) => [label, packageName]);
}
