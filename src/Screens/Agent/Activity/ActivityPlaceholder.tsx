import type { ReactNode } from "react";
import { describeError } from "../../../Api/describeError.ts";
import { NetworkError } from "../../../Api/errors.ts";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { ErrorState } from "../../../Components/ErrorState.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import type { OwnAuditQuery } from "./useOwnAudit.ts";

type Props = { audit: OwnAuditQuery; compact?: boolean };

/** The loading, error or empty state of an audit that has no entries to show. */
export function ActivityPlaceholder({ audit, compact }: Props): ReactNode {
  if (audit.isPending) return <SkeletonRows rowCount={compact ? 3 : 8} label="Loading actions" />;
  if (audit.isError) {
    return (
      <ErrorState
        title="Couldn’t load the actions"
        message={describeError(audit.error)}
        isOffline={audit.error instanceof NetworkError}
        onRetry={() => void audit.refetch()}
        isRetrying={audit.isFetching}
        compact={compact}
      />
    );
  }
  return (
    <EmptyState
      icon="history"
      title="No actions yet"
      message="What administrators do to this device is listed here."
      compact={compact}
    />
  );
}
