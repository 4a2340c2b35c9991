import type { ReactNode } from "react";
import type { AuditEntry } from "../../../Api/types.ts";
import { IconTile } from "../../../Components/IconTile.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { describeAuditEntry, getAuditActorName } from "../../../Model/auditText.ts";
import { joinDetails } from "../../../Model/Text/formatText.ts";
import { formatClockTime } from "../../../Model/Text/formatTime.ts";

export function AuditEntryRow({ entry, ownId }: { entry: AuditEntry; ownId: string }): ReactNode {
  const { sentence, icon, tone } = describeAuditEntry(entry);
  // An entry that the device caused names the device only once.
  const actorName = entry.actorId === ownId ? "You" : getAuditActorName(entry, "");
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      title={sentence}
      titleLineCount={6}
      description={joinDetails(formatClockTime(entry.at), entry.deviceName, actorName)}
    />
  );
}
