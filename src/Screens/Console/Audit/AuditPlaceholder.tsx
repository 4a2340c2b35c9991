import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import { QueryErrorState, StaleDataNotice } from "../QueryStates.tsx";

type Props = { log: UseInfiniteQueryResult; onClearFilters: () => void };

/** The unfiltered log is never empty: its first entry is the creation of the organization. */
export function AuditPlaceholder({ log, onClearFilters }: Props): ReactNode {
  if (log.data === undefined) {
    return log.isError ? <QueryErrorState query={log} /> : <SkeletonRows rowCount={8} label="Loading the audit log" />;
  }
  return (
    <>
      <StaleDataNotice query={log} />
      <EmptyState
        icon="text-box-search-outline"
        tone="neutral"
        title="No results"
        message="Nothing in the audit log matches these filters."
        action={{ label: "Clear filters", onPress: onClearFilters }}
        compact
      />
    </>
  );
}
