import { useInfiniteQuery, useQueryClient, type UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect } from "react";
import { invalidateByKey } from "../../../Api/Connection/invalidation.ts";
import { cursorPaging, flattenPages } from "../../../Api/pagination.ts";
import type { AuditEntry } from "../../../Api/types.ts";
import { useAgent, useAgentState } from "../AgentContext.ts";

const AUDIT_KEY = ["agentAudit"];

export type OwnAuditQuery = UseInfiniteQueryResult<AuditEntry[]>;

/** The actions taken on this device since it was enrolled, newest first. It starts from the stored page. */
export function useOwnAudit(): OwnAuditQuery {
  const { audit } = useAgent().features;
  const { enrollment } = useAgentState();
  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...AUDIT_KEY, enrollment?.deviceId],
    queryFn: ({ pageParam }) => audit.fetchPage({ cursor: pageParam }),
    initialData() {
      const stored = audit.getStoredPage();
      return stored ? { pages: [stored.page], pageParams: [cursorPaging.initialPageParam] } : undefined;
    },
    initialDataUpdatedAt: () => audit.getStoredPage()?.fetchedAt,
    select: flattenPages,
  });
}

/** Refetches the audit after each check-in and each reported command, since both can add entries. */
export function useOwnAuditUpdates(): void {
  const { store } = useAgent();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      store.subscribe((state, previous) => {
        const hasCheckedIn = previous.isSyncing && !state.isSyncing && state.syncError === null;
        if (!hasCheckedIn && state.reportedCommandCount === previous.reportedCommandCount) return;
        void invalidateByKey(queryClient, AUDIT_KEY);
      }),
    [store, queryClient],
  );
}
