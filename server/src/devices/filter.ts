import { expressionBuilder, type Expression, type SqlBool } from "kysely";
import type { DB } from "../database/generatedTypes.ts";
import { buildSearchCondition } from "../database/search.ts";
import type { DeviceFilter } from "./schemas.ts";
import { buildStatusExpression, compliantExpression } from "./status.ts";

/** Matches the devices of `orgId` that the list shows for `filter`. Superseded records never match. */
export function buildDeviceCondition(orgId: string, filter: DeviceFilter, now: Date): Expression<SqlBool> {
  const { search, status, groupId, compliance, policyId } = filter;
  const where = expressionBuilder<DB, "devices">();
  const conditions: Expression<SqlBool>[] = [
    where("devices.orgId", "=", orgId),
    where("devices.supersededAt", "is", null),
  ];
  if (search) conditions.push(buildSearchCondition("devices.searchText", search));
  if (status) conditions.push(where(buildStatusExpression(now), "=", status));
  if (groupId === "none") conditions.push(where("devices.groupId", "is", null));
  else if (groupId) conditions.push(where("devices.groupId", "=", groupId));
  if (compliance) conditions.push(where(compliantExpression, "=", compliance === "compliant"));
  if (policyId) conditions.push(where("devices.policyId", "=", policyId));
  return where.and(conditions);
}
