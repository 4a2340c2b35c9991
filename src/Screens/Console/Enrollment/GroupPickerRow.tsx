import { useState, type ReactNode } from "react";
import type { GroupSummary } from "../../../Api/groups.ts";
import { ListRow } from "../../../Components/ListRow.tsx";
import { GroupPickerSheet } from "../Groups/GroupPickerSheet.tsx";

type Props = { group: GroupSummary | undefined; onSelect: (groupId: string | null) => void };

export function GroupPickerRow({ group, onSelect }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="folder-account-outline"
        title={group?.name ?? "No group"}
        description="Group"
        chevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <GroupPickerSheet
          groupId={group?.id ?? null}
          onSelect={(selected) => onSelect(selected?.id ?? null)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
