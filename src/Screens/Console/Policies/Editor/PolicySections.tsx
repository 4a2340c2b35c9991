import type { ReactNode } from "react";
import { HardwareSection } from "./HardwareSection.tsx";
import { KioskSection } from "./Kiosk/KioskSection.tsx";
import { LocationSection } from "./LocationSection.tsx";
import type { SectionProps } from "./SectionProps.ts";
import { SecuritySection } from "./SecuritySection.tsx";
import { SupportSection } from "./SupportSection.tsx";

/** The settings of a new or saved policy, in the order of `POLICY_FIELDS`, which holds their lines in the review. */
export function PolicySections({ policy }: SectionProps): ReactNode {
  return (
    <>
      <SecuritySection policy={policy} />
      <HardwareSection policy={policy} />
      <KioskSection policy={policy} />
      <LocationSection policy={policy} />
      <SupportSection policy={policy} />
    </>
  );
}
