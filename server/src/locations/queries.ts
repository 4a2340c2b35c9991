import { subHours } from "date-fns/subHours";
import { sql } from "kysely";
import { z } from "zod";
import type { Scope } from "../database/scope.ts";
import { buildStatusExpression, compliantExpression, isManagedExpression } from "../devices/status.ts";
import { createPage, decodeCursor, type Page, type PageQuery } from "../http/pagination.ts";
import type { DeviceLocation, LocationPoint } from "./schemas.ts";

const HISTORY_HOURS = 7 * 24;

const pointSortKeySchema = z.tuple([z.iso.datetime(), z.int()]);

/** The managed devices whose policy has reporting on and that have a point, each with its latest one. */
export async function listDeviceLocations(
  { database, now }: Scope,
  orgId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<DeviceLocation>> {
  let selection = database
    .selectFrom("devices")
    .innerJoinLateral(
      ({ selectFrom }) =>
        selectFrom("locationPoints")
          .select(["lat", "lng", "accuracyM", "recordedAt"])
          .whereRef("deviceId", "=", "devices.id")
          .orderBy("recordedAt", "desc")
          .orderBy("sequence", "desc")
          .limit(1)
          .as("latest"),
      (join) => join.onTrue(),
    )
    .selectAll("latest")
    .select(["id", "name", "formFactor", buildStatusExpression(now).as("status"), compliantExpression.as("compliant")])
    .where("orgId", "=", orgId)
    .where(isManagedExpression)
    .where("policyId", "in", ({ selectFrom }) =>
      selectFrom("policies").select("id").where("orgId", "=", orgId).where("locationIntervalMin", ">", 0),
    );
  if (cursor) selection = selection.where("id", ">", decodeCursor(cursor, z.uuid()));
  const rows = await selection
    .orderBy("id")
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => row.id);
}

/** The last 7 days, newest first. */
export async function listLocationHistory(
  { database, now }: Scope,
  deviceId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<LocationPoint>> {
  let selection = database
    .selectFrom("locationPoints")
    .selectAll()
    .where("deviceId", "=", deviceId)
    .where("recordedAt", ">", subHours(now, HISTORY_HOURS));
  if (cursor) {
    const [recordedAt, sequence] = decodeCursor(cursor, pointSortKeySchema);
    selection = selection.where(sql<boolean>`(recorded_at, sequence) < (${recordedAt}, ${sequence})`);
  }
  const rows = await selection
    .orderBy("recordedAt", "desc")
    .orderBy("sequence", "desc")
    .limit(limit + 1)
    .execute();
  return createPage(rows, limit, (row) => [row.recordedAt, row.sequence]);
}
