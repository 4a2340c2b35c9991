import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { constraints } from "../../../../Api/constraints.ts";
import type { PolicyInput } from "../../../../Api/policies.ts";
import { ListRow } from "../../../../Components/ListRow.tsx";
import { Section } from "../../../../Components/Section.tsx";
import { Stepper } from "../../../../Components/Stepper.tsx";
import { formatPolicyField, POLICY_FIELDS } from "../../../../Model/Policies/policyFields.ts";
import { countDevicesMissingCapability } from "../../../../Model/Policies/policyRequirements.ts";
import { QuantityRow } from "./QuantityRow.tsx";
import { RequirementNote } from "./RequirementNote.tsx";
import type { SectionProps } from "./SectionProps.ts";

export function SecuritySection({ policy }: SectionProps): ReactNode {
  const isLockTimeoutUnmet = countDevicesMissingCapability("lockTimeout", policy?.missingCapabilityCounts) > 0;
  return (
    <>
      <Section title="Security">
        <PasscodeRow />
        <QuantityRow name="lockTimeoutSec" />
        <QuantityRow name="maxPatchAgeDays" />
      </Section>
      <RequirementNote name="passcode" policy={policy} />
      {isLockTimeoutUnmet && <RequirementNote name="lockTimeout" policy={policy} />}
    </>
  );
}

function PasscodeRow(): ReactNode {
  const {
    field: { value, onChange },
  } = useController<PolicyInput, "passcodeMinLength">({ name: "passcodeMinLength" });
  const { label, icon } = POLICY_FIELDS.passcodeMinLength;
  const { minimum, maximum } = constraints.PolicyInput.passcodeMinLength;
  return (
    <ListRow
      icon={icon}
      title={label}
      description={formatPolicyField("passcodeMinLength", value)}
      action={<Stepper label="passcode length" value={value} min={minimum} max={maximum} onChange={onChange} />}
    />
  );
}
