import type { ReactNode } from "react";
import { useMembership } from "../../../../Api/account.ts";
import { Notice } from "../../../../Components/Notice.tsx";
import { Section } from "../../../../Components/Section.tsx";
import { PermissionRow } from "./PermissionRow.tsx";
import { RequirementNote } from "./RequirementNote.tsx";
import type { SectionProps } from "./SectionProps.ts";
import { usePolicyValues } from "./usePolicyValues.ts";

export function SupportSection({ policy }: SectionProps): ReactNode {
  const { organization, role } = useMembership();
  const { remoteControl } = usePolicyValues();
  return (
    <>
      <Section title="Support">
        <PermissionRow name="remoteControl" />
      </Section>
      {remoteControl && <RequirementNote name="remoteControl" policy={policy} />}
      {remoteControl && !organization.remoteControlAllowed && (
        <Notice
          message={`Remote control is off for ${organization.name}. ${role === "owner" ? "You" : "The owner"} can turn it on in Settings.`}
        />
      )}
    </>
  );
}
