import type { ReactNode } from "react";
import { Section } from "../../../../Components/Section.tsx";
import { PermissionRow } from "./PermissionRow.tsx";
import { RequirementNote } from "./RequirementNote.tsx";
import type { SectionProps } from "./SectionProps.ts";

export function HardwareSection({ policy }: SectionProps): ReactNode {
  return (
    <>
      <Section title="Hardware">
        <PermissionRow name="cameraAllowed" />
        <PermissionRow name="usbTransferAllowed" />
      </Section>
      <RequirementNote name="hardware" policy={policy} />
    </>
  );
}
