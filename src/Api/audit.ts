import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { readData } from "./client.ts";
import type { TopicKey } from "./Connection/invalidation.ts";
import { cursorPaging, flattenPages } from "./pagination.ts";
import type { operations } from "./schema.ts";
import type { AuditEntry } from "./types.ts";
import { useApi } from "./Connection/useApi.ts";

export type AuditFilter = Omit<NonNullable<operations["listAudit"]["parameters"]["query"]>, "cursor" | "limit">;

/** The organization's audit entries, newest first. */
export function useAuditLog(filter: AuditFilter): UseInfiniteQueryResult<AuditEntry[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ["audit", "list", filter] satisfies TopicKey,
    queryFn: ({ pageParam }) => readData(api.GET("/audit", { params: { query: { ...filter, cursor: pageParam } } })),
    ...cursorPaging,
    select: flattenPages,
  });
}
