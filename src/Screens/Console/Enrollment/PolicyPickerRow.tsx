import { useState, type ReactNode } from "react";
import type { Policy } from "../../../Api/types.ts";
import { ListRow } from "../../../Components/ListRow.tsx";
import { OptionSheet } from "../../../Components/OptionSheet.tsx";

type Props = { policies: Policy[]; policy: Policy; onSelect: (policyId: string) => void };

export function PolicyPickerRow({ policies, policy, onSelect }: Props): ReactNode {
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
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Policy"
        options={policies.map(({ id, name, version }) => ({
          value: id,
          label: name,
          description: `Version ${version}`,
        }))}
        value={policy.id}
        onSelect={onSelect}
      />
    </>
  );
}
