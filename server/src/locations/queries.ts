import { subHours } from "date-fns/subHours";
import { sql } from "kysely";
import { z } from "zod";
import type { Scope } from "../database/scope.ts";
import { buildStatusExpression, compliantExpression, isManagedExpression } from "../devices/status.ts";
import { fetchPage, type Page, type PageQuery } from "../http/pagination.ts";
import type { DeviceLocation, LocationPoint } from "./schemas.ts";

const HISTORY_HOURS = 7 * 24;

/** The managed devices whose policy has reporting on and that have a point, each with its latest one. */
export async function listDeviceLocations(
  { database, now }: Scope,
  orgId: string,
  query: PageQuery,
): Promise<Page<DeviceLocation>> {
  // Read first, so that the planner knows how few devices may match.
  const reportingPolicies = await database
    .selectFrom("policies")
    .select("id")
    .where("orgId", "=", orgId)
    .where("locationIntervalMin", ">", 0)
    .execute();
  const selection = database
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
    .where(sql<boolean>`policy_id = ANY(${reportingPolicies.map(({ id }) => id)})`);
  return fetchPage(selection, query, { direction: "asc", keySchemas: { id: z.uuid() } });
}

/** The last 7 days, newest first. */
export function listLocationHistory(
  { database, now }: Scope,
  deviceId: string,
  query: PageQuery,
): Promise<Page<LocationPoint>> {
  const selection = database
    .selectFrom("locationPoints")
    .selectAll()
    .where("deviceId", "=", deviceId)
    .where("recordedAt", ">", subHours(now, HISTORY_HOURS));
  return fetchPage(selection, query, {
    direction: "desc",
    keySchemas: { recordedAt: z.iso.datetime(), sequence: z.int() },
  });
}
