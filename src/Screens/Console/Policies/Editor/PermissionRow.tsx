import type { ReactNode } from "react";
import { useController, type FieldPathByValue } from "react-hook-form";
import type { PolicyInput } from "../../../../Api/policies.ts";
import { SwitchRow } from "../../../../Components/SwitchRow.tsx";
import { formatPolicyField, POLICY_FIELDS } from "../../../../Model/Policies/policyFields.ts";

type PermissionName = FieldPathByValue<Required<PolicyInput>, boolean>;

export function PermissionRow({ name }: { name: PermissionName }): ReactNode {
  const {
    field: { value, onChange },
  } = useController<PolicyInput, PermissionName>({ name });
  const { label, icon } = POLICY_FIELDS[name];
  return (
    <SwitchRow
      icon={icon}
      title={label}
      description={formatPolicyField(name, value)}
      value={value}
      onChange={onChange}
    />
  );
}
