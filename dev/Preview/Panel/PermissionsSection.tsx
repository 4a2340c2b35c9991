import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Section } from "../../../src/Components/Section.tsx";
import { SwitchRow } from "../../../src/Components/SwitchRow.tsx";
import { CAPABILITIES, CAPABILITY_NAMES } from "../../../src/Model/Devices/capabilities.ts";
import { listGrants, setCapability } from "../../Simulator/deviceState.ts";
import type { SectionProps } from "./SectionProps.ts";

export function PermissionsSection({ device: { store } }: SectionProps): ReactNode {
  const state = useStore(store);
  const grants = listGrants(state);
  return (
    <Section title="Permissions">
      {CAPABILITY_NAMES.map((capability) => (
        <SwitchRow
          key={capability}
          icon={CAPABILITIES[capability].icon}
          title={CAPABILITIES[capability].label}
          value={grants.includes(capability)}
          disabled={capability === "deviceAdmin" && grants.includes("deviceOwner")}
          onChange={(isGranted) => setCapability(store, capability, isGranted)}
        />
      ))}
      <SwitchRow
        icon="battery-sync-outline"
        title="Battery exemption"
        value={state.isBatteryOptimizationExempt}
        onChange={(isBatteryOptimizationExempt) => store.setState({ isBatteryOptimizationExempt })}
      />
      <SwitchRow
        icon="gesture-tap"
        title="Accept prompts"
        description="How the user answers Android’s prompts"
        value={state.acceptsPrompts}
        onChange={(acceptsPrompts) => store.setState({ acceptsPrompts })}
      />
    </Section>
  );
}
