import type { AuditEntry, Schemas } from "../../../src/Api/types.ts";
import { createPage, defineRoute } from "../route.ts";

/** The server stores the category, but does not return it. */
export type StoredAuditEntry = AuditEntry & { category: Schemas["AuditCategory"] };

export const auditRoutes = [
  defineRoute("get", "/audit", ({ standIn, query }) => {
    const entries = standIn.state.auditEntries.filter(
      (entry) =>
        (!query.deviceId || entry.deviceId === query.deviceId) &&
        (!query.adminId || entry.actorId === query.adminId) &&
        (!query.category || entry.category === query.category),
    );
    return createPage(entries, query);
  }),
];
