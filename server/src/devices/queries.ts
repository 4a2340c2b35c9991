import type { Selectable, SelectQueryBuilder } from "kysely";
import { z } from "zod";
import type { DB, Devices } from "../database/generatedTypes.ts";
import type { Scope } from "../database/scope.ts";
import { fetchPage, type Page, type PageQuery } from "../http/pagination.ts";
import { createNotFoundProblem } from "../http/problem.ts";
import { buildDeviceCondition } from "./filter.ts";
import type { Device, DeviceCounts, DeviceFilter } from "./schemas.ts";
import { buildStatusExpression, compliantExpression } from "./status.ts";

export type DeviceRow = Selectable<Devices>;

function selectDevices({ database, now }: Scope): SelectQueryBuilder<DB, "devices", DeviceRow & Device> {
  return database
    .selectFrom("devices")
    .selectAll()
    .select([buildStatusExpression(now).as("status"), compliantExpression.as("compliant")]);
}

export function getDevice(scope: Scope, orgId: string, deviceId: string): Promise<DeviceRow & Device> {
  return selectDevices(scope)
    .where("id", "=", deviceId)
    .where("orgId", "=", orgId)
    .executeTakeFirstOrThrow(createNotFoundProblem);
}

/** Serializes changes to one device until the transaction ends, without blocking inserts that refer to it. */
export function lockDevice({ database }: Scope, orgId: string, deviceId: string): Promise<DeviceRow> {
  return database
    .selectFrom("devices")
    .selectAll()
    .where("id", "=", deviceId)
    .where("orgId", "=", orgId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundProblem);
}

export function listDevices(scope: Scope, orgId: string, query: DeviceFilter & PageQuery): Promise<Page<Device>> {
  const selection = selectDevices(scope).where(buildDeviceCondition(orgId, query, scope.now));
  return fetchPage(selection, query, { direction: "asc", keySchemas: { name: z.string(), id: z.uuid() } });
}

export function countDevices({ database, now }: Scope, orgId: string, filter: DeviceFilter): Promise<DeviceCounts> {
  const status = buildStatusExpression(now);
  return database
    .selectFrom("devices")
    .where(buildDeviceCondition(orgId, filter, now))
    .select(({ fn }) => [
      fn.countAll<number>().as("total"),
      fn.countAll<number>().filterWhere(status, "=", "active").as("active"),
      fn.countAll<number>().filterWhere(status, "=", "offline").as("offline"),
      fn.countAll<number>().filterWhere(compliantExpression, "=", false).as("nonCompliant"),
    ])
    .executeTakeFirstOrThrow();
}
