import { useState, type ReactNode } from "react";
import type { Policy } from "../../../Api/types.ts";
import { ListRow } from "../../../Components/ListRow.tsx";
import { PolicyPickerSheet } from "../Policies/PolicyPickerSheet.tsx";

type Props = { policy: Policy; onSelect: (policyId: string) => void };

export function PolicyPickerRow({ policy, onSelect }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="shield-check-outline"
        title={policy.name}
        description={`Policy · version ${policy.version}`}
        chevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PolicyPickerSheet policyId={policy.id} onSelect={({ id }) => onSelect(id)} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
