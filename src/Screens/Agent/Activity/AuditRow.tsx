import type { ReactNode } from "react";
import type { AuditEntry } from "../../../Api/types.ts";
import { ListRow } from "../../../Components/ListRow.tsx";
import { describeAuditEntry, getAuditActorName } from "../../../Model/auditText.ts";
import { joinDetails } from "../../../Model/Text/formatText.ts";
import { formatShortDateTime } from "../../../Model/Text/formatTime.ts";

export function AuditRow({ entry, now }: { entry: AuditEntry; now: number }): ReactNode {
  const { sentence, icon, tone } = describeAuditEntry(entry);
  return (
    <ListRow
      icon={icon}
      iconColor={tone}
      title={sentence}
      titleLineCount={4}
      description={joinDetails(formatShortDateTime(entry.at, now), getAuditActorName(entry, "This device"))}
    />
  );
}
