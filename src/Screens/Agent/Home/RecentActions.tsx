import type { ReactNode } from "react";
import { describeError } from "../../../Api/describeError.ts";
import { Button } from "../../../Components/Button.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Section } from "../../../Components/Section.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { AuditRow } from "../Activity/AuditRow.tsx";
import { useOwnAudit, type OwnAuditQuery } from "../Activity/useOwnAudit.ts";

const RECENT_ENTRY_COUNT = 4;

export function RecentActions({ onShowAll }: { onShowAll: () => void }): ReactNode {
  const now = useNow();
  const audit = useOwnAudit();
  const entries = audit.data ?? [];
  return (
    <Section title="Actions on this device">
      {entries.length === 0 && <Placeholder audit={audit} />}
      {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
        <AuditRow key={entry.id} entry={entry} now={now} />
      ))}
      {entries.length > RECENT_ENTRY_COUNT && (
        <ListRow icon="history" iconColor="primary" title="All actions" chevron onPress={onShowAll} />
      )}
    </Section>
  );
}

/** The loading, error or empty state. */
function Placeholder({ audit }: { audit: OwnAuditQuery }): ReactNode {
  if (audit.isPending) return <SkeletonRows rowCount={3} label="Loading actions" />;
  if (!audit.isError) {
    return <ListRow icon="history" title="No actions yet" description="What administrators do appears here." />;
  }
  return (
    <ListRow
      icon="alert-circle-outline"
      iconColor="error"
      title="Couldn’t load the actions"
      description={describeError(audit.error)}
      action={<Button variant="text" label="Retry" onPress={() => void audit.refetch()} pending={audit.isFetching} />}
    />
  );
}
