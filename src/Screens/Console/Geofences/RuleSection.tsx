import { useState, type ReactNode } from "react";
import { useController, type Control } from "react-hook-form";
import { describeError } from "../../../Api/describeError.ts";
import { usePolicies } from "../../../Api/policies.ts";
import type { Policy } from "../../../Api/types.ts";
import { ListRow } from "../../../Components/ListRow.tsx";
import { OptionRow, OptionSheet } from "../../../Components/OptionSheet.tsx";
import { Section } from "../../../Components/Section.tsx";
import { SegmentedControl } from "../../../Components/SegmentedControl.tsx";
import type { GeofenceFormValues } from "../../../Model/Location/geofenceForm.ts";
import { GEOFENCE_ACTIONS } from "../../../Model/Location/geofenceText.ts";

const TRIGGER_OPTIONS = [
  { value: "exit", label: "Leaves" },
  { value: "enter", label: "Enters" },
] as const;

const ACTIONS = ["alert", "lock", "altPolicy"] as const;

const ALTERNATE_POLICY_SCOPE =
  "The alternate policy sets the passcode, screen lock, camera, USB and kiosk rules. The other rules stay as assigned.";

/** `usingPolicies` have this geofence, so none of them can be its alternate. */
type Props = { control: Control<GeofenceFormValues>; usingPolicies: Policy[] };

export function RuleSection({ control, usingPolicies }: Props): ReactNode {
  const { field: trigger } = useController({ control, name: "trigger" });
  const { field: action } = useController({ control, name: "action" });
  return (
    <>
      <Section title="When a device" padded>
        <SegmentedControl label="Trigger" options={TRIGGER_OPTIONS} value={trigger.value} onChange={trigger.onChange} />
      </Section>
      <Section title="Then" footnote={action.value === "altPolicy" ? ALTERNATE_POLICY_SCOPE : undefined}>
        {ACTIONS.map((option) => (
          <OptionRow
            key={option}
            {...GEOFENCE_ACTIONS[option]}
            isSelected={option === action.value}
            onPress={() => action.onChange(option)}
          />
        ))}
        {action.value === "altPolicy" && <AlternatePolicyRow control={control} usingPolicies={usingPolicies} />}
      </Section>
    </>
  );
}

function AlternatePolicyRow({ control, usingPolicies }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const policies = usePolicies();
  const { field, fieldState } = useController({
    control,
    name: "altPolicyId",
    rules: {
      validate: (policyId, values) =>
        values.action !== "altPolicy" || policyId !== null || "Choose the policy to switch to.",
    },
  });
  const options = (policies.data ?? []).map((policy) => ({
    value: policy.id,
    label: policy.name,
    disabledReason: usingPolicies.includes(policy) ? "This policy has the geofence" : null,
  }));
  const error = fieldState.error?.message ?? (policies.isLoadingError ? describeError(policies.error) : undefined);
  return (
    <>
      <ListRow
        icon="shield-check-outline"
        title={options.find(({ value }) => value === field.value)?.label ?? "No policy chosen"}
        description={error ?? "Alternate policy"}
        descriptionColor={error ? "error" : undefined}
        pending={policies.isPending}
        chevron
        onPress={() => (policies.data ? setIsOpen(true) : void policies.refetch())}
      />
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        title="Alternate policy"
        options={options}
        value={field.value ?? undefined}
        onSelect={field.onChange}
      />
    </>
  );
}
