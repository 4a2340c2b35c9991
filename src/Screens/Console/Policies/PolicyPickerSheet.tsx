import type { ReactNode } from "react";
import { usePolicies, type PolicySummary } from "../../../Api/policies.ts";
import { OptionSheet } from "../../../Components/OptionSheet.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import { summarizePolicy } from "../../../Model/Policies/policyFields.ts";
import { QueryErrorState } from "../QueryStates.tsx";

type Props = { policyId?: string; onSelect: (policy: PolicySummary) => void; onClose: () => void };

export function PolicyPickerSheet({ policyId, onSelect, onClose }: Props): ReactNode {
  const query = usePolicies();
  const policies = query.data ?? [];
  const selectPolicy = (selectedId: string) => {
    const policy = policies.find(({ id }) => id === selectedId);
    if (policy) onSelect(policy);
  };
  return (
    <OptionSheet
      visible
      onClose={onClose}
      title="Policy"
      options={policies.map((policy) => ({
        value: policy.id,
        label: policy.name,
        description: summarizePolicy(policy),
      }))}
      value={policyId}
      onSelect={selectPolicy}
    >
      {query.isPending && <SkeletonRows rowCount={3} label="Loading policies" />}
      {query.isLoadingError && <QueryErrorState query={query} compact />}
    </OptionSheet>
  );
}
