import { z } from "zod";
import type { Scope } from "../database/scope.ts";
import { fetchPage, type Page, type PageQuery } from "../http/pagination.ts";
import type { AuditAction } from "./actions.ts";
import type { AuditEntry, AuditQuery } from "./schemas.ts";

/** The device user reads what happened to the device, not what is waiting to happen to it, such as a wipe. */
const ACTIONS_HIDDEN_FROM_DEVICE: AuditAction[] = [
  "command.requested",
  "command.started",
  "command.stopRequested",
  "command.cancelled",
  "command.cancelRefused",
  "command.expired",
];

const NEWEST_FIRST = { direction: "desc", keySchemas: { id: z.int() } } as const;

export function listOrganizationEntries(
  { database }: Scope,
  orgId: string,
  query: AuditQuery,
): Promise<Page<AuditEntry>> {
  const { deviceId, adminId, category } = query;
  const actorType = adminId ? "admin" : undefined;
  const selection = database
    .selectFrom("auditEntries")
    .selectAll()
    // Kysely leaves undefined values out of the condition.
    .where(({ and }) => and({ orgId, deviceId, actorType, actorId: adminId, category }));
  return fetchPage(selection, query, NEWEST_FIRST);
}

export function listDeviceEntries({ database }: Scope, deviceId: string, query: PageQuery): Promise<Page<AuditEntry>> {
  const selection = database
    .selectFrom("auditEntries")
    .selectAll()
    .where("deviceId", "=", deviceId)
    .where("action", "not in", ACTIONS_HIDDEN_FROM_DEVICE);
  return fetchPage(selection, query, NEWEST_FIRST);
}
