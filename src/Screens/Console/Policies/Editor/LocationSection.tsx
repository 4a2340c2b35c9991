import type { ReactNode } from "react";
import type { PolicyInput } from "../../../../Api/policies.ts";
import { Section } from "../../../../Components/Section.tsx";
import { PolicyGeofenceRows } from "../../Geofences/PolicyGeofenceRows.tsx";
import { QuantityRow } from "./QuantityRow.tsx";
import { RequirementNote } from "./RequirementNote.tsx";
import type { SectionProps } from "./SectionProps.ts";
import { usePolicyValues } from "./usePolicyValues.ts";

function validateInterval(minutes: number, { geofenceIds }: PolicyInput): string | true {
  return minutes > 0 || geofenceIds.length === 0 || "Geofences need location reporting. Turn it on or remove them.";
}

export function LocationSection({ policy }: SectionProps): ReactNode {
  const { locationIntervalMin } = usePolicyValues();
  return (
    <>
      <Section title="Location">
        <QuantityRow name="locationIntervalMin" validate={validateInterval} />
        <PolicyGeofenceRows policyId={policy?.id} />
      </Section>
      {locationIntervalMin > 0 && <RequirementNote name="location" policy={policy} />}
    </>
  );
}
