import { sql, type Selectable } from "kysely";
import { z } from "zod";
import type { CatalogApps } from "../database/generatedTypes.ts";
import type { Scope } from "../database/scope.ts";
import { buildSearchCondition } from "../database/search.ts";
import { fetchPage, type Page } from "../http/pagination.ts";
import { createNotFoundProblem } from "../http/problem.ts";
import type { AppSearch, CatalogApp, KnownApp, ManagedConfig } from "./schemas.ts";

function selectCatalogApps({ database }: Scope, orgId: string) {
  return database
    .selectFrom("catalogApps")
    .select(["id", "packageName", "label", "versionCode", "versionName", "updatedAt"])
    .select(({ selectFrom }) =>
      selectFrom("storedFiles")
        .select("sizeBytes")
        .whereRef("storedFiles.id", "=", "catalogApps.fileId")
        .as("sizeBytes"),
    )
    .select(sql<ManagedConfig>`managed_config`.as("managedConfig"))
    .where("orgId", "=", orgId);
}

export function getCatalogApp(scope: Scope, orgId: string, id: string): Promise<CatalogApp> {
  return selectCatalogApps(scope, orgId).where("id", "=", id).executeTakeFirstOrThrow(createNotFoundProblem);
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

export function listCatalogApps(scope: Scope, orgId: string, query: AppSearch): Promise<Page<CatalogApp>> {
  let selection = selectCatalogApps(scope, orgId);
  if (query.search) selection = selection.where(buildSearchCondition("searchText", query.search));
  return fetchPage(selection, query, { direction: "asc", keySchemas: { label: z.string(), id: z.uuid() } });
}

/** A package that is both in the catalog and on a device appears once, with the catalog's label. */
export function listKnownApps({ database }: Scope, orgId: string, query: AppSearch): Promise<Page<KnownApp>> {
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
  return fetchPage(selection, query, { direction: "asc", keySchemas: { label: z.string(), packageName: z.string() } });
}
