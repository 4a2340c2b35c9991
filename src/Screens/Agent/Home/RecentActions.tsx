import type { ReactNode } from "react";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Section } from "../../../Components/Section.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { ActivityPlaceholder } from "../Activity/ActivityPlaceholder.tsx";
import { AuditRow } from "../Activity/AuditRow.tsx";
import { useOwnAudit } from "../Activity/useOwnAudit.ts";

const RECENT_ENTRY_COUNT = 4;

export function RecentActions({ onShowAll }: { onShowAll: () => void }): ReactNode {
  const now = useNow();
  const audit = useOwnAudit();
  const entries = audit.data ?? [];
  return (
    <Section title="Actions on this device">
      {entries.length === 0 && <ActivityPlaceholder audit={audit} compact />}
      {entries.slice(0, RECENT_ENTRY_COUNT).map((entry) => (
        <AuditRow key={entry.id} entry={entry} now={now} />
      ))}
      {entries.length > RECENT_ENTRY_COUNT && (
        <ListRow icon="history" iconColor="primary" title="All actions" chevron onPress={onShowAll} />
      )}
    </Section>
  );
}
