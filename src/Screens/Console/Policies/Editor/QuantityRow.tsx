import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import type { PolicyInput } from "../../../../Api/policies.ts";
import { ListRow } from "../../../../Components/ListRow.tsx";
import { OptionSheet } from "../../../../Components/OptionSheet.tsx";
import { formatPolicyField, POLICY_FIELDS } from "../../../../Model/Policies/policyFields.ts";
import {
  formatQuantityRange,
  POLICY_QUANTITIES,
  type QuantityName,
} from "../../../../Model/Policies/policyQuantities.ts";
import { CustomQuantitySheet } from "./CustomQuantitySheet.tsx";

type Props = { name: QuantityName; validate?: (value: number, input: PolicyInput) => string | true };

/** A number that is picked from common values or typed. */
export function QuantityRow({ name, validate }: Props): ReactNode {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController<PolicyInput, QuantityName>({ name, rules: { validate } });
  const [sheet, setSheet] = useState<"presets" | "custom" | null>(null);
  const closeSheet = () => setSheet(null);
  const { label, icon } = POLICY_FIELDS[name];
  const { presets, explanation } = POLICY_QUANTITIES[name];
  const optionValues = [...new Set([...presets, value])].sort((first, second) => first - second);
  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        description={error?.message ?? formatPolicyField(name, value)}
        descriptionColor={error && "error"}
        chevron
        onPress={() => setSheet("presets")}
      />
      <OptionSheet
        visible={sheet === "presets"}
        onClose={closeSheet}
        title={label}
        subtitle={explanation}
        options={optionValues.map((option) => ({ value: option, label: formatPolicyField(name, option) }))}
        value={value}
        onSelect={onChange}
      >
        <ListRow title="Custom" description={formatQuantityRange(name)} chevron onPress={() => setSheet("custom")} />
      </OptionSheet>
      {sheet === "custom" && <CustomQuantitySheet name={name} value={value} onSubmit={onChange} onClose={closeSheet} />}
    </>
  );
}
