import { z } from "zod";
import type { Scope } from "../database/scope.ts";
import { fetchPage, type Page, type PageQuery } from "../http/pagination.ts";
import type { Geofence } from "./schemas.ts";

export function listGeofences({ database }: Scope, orgId: string, query: PageQuery): Promise<Page<Geofence>> {
  const selection = database.selectFrom("geofences").selectAll().where("orgId", "=", orgId);
  return fetchPage(selection, query, { direction: "asc", keySchemas: { name: z.string() } });
}
