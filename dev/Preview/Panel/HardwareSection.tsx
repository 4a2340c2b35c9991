import type { ReactNode } from "react";
import { useStore } from "zustand";
import { ListRow } from "../../../src/Components/ListRow.tsx";
import { Section } from "../../../src/Components/Section.tsx";
import { Stepper } from "../../../src/Components/Stepper.tsx";
import { SwitchRow } from "../../../src/Components/SwitchRow.tsx";
import { closePanel } from "../panelStore.ts";
import type { SectionProps } from "./SectionProps.ts";

export function HardwareSection({ device }: SectionProps): ReactNode {
  const { store } = device;
  const state = useStore(store);
  const restartDevice = () => {
    closePanel();
    device.reboot();
  };
  return (
    <Section title="Hardware">
      <SwitchRow
        icon="wifi"
        title="Network"
        value={state.isOnline}
        onChange={(isOnline) => store.setState({ isOnline })}
      />
      <ListRow
        icon="battery-outline"
        title="Battery"
        action={
          <Stepper
            label="battery"
            value={state.batteryPct}
            min={0}
            max={100}
            step={10}
            formatValue={(percent) => `${percent}%`}
            onChange={(batteryPct) => store.setState({ batteryPct })}
          />
        }
      />
      <SwitchRow
        icon="power-plug-outline"
        title="Charging"
        value={state.isCharging}
        onChange={(isCharging) => store.setState({ isCharging })}
      />
      <SwitchRow
        icon="phone-outline"
        title="In a call"
        value={state.isInCall}
        onChange={(isInCall) => store.setState({ isInCall })}
      />
      <ListRow icon="restart" title="Restart phone" onPress={restartDevice} />
      <ListRow icon="eraser" title="Clear app data" onPress={() => void device.clearAppData()} />
    </Section>
  );
}
