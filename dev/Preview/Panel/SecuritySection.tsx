import { format } from "date-fns";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Section } from "../../../src/Components/Section.tsx";
import { SegmentedControl } from "../../../src/Components/SegmentedControl.tsx";
import { TextField } from "../../../src/Components/TextField.tsx";
import { DAY_MS } from "../../../src/Model/timeUnits.ts";
import type { SectionProps } from "./SectionProps.ts";

const PATCH_OPTIONS = [
  { value: 0, label: "Patch today" },
  { value: 400, label: "400 days old" },
  { value: null, label: "No patch date" },
];

export function SecuritySection({ device: { store, services } }: SectionProps): ReactNode {
  const { passcode, patchDate, restrictions } = useStore(store);
  const getPatchDate = (ageDays: number | null) =>
    ageDays === null ? null : format(services.clock.now() - ageDays * DAY_MS, "yyyy-MM-dd");
  const { cameraAllowed, usbTransferAllowed, lockTimeoutSec, passcodeMinLength } = restrictions;

  return (
    <Section
      title="Security"
      padded
      footnote={
        `Patch date ${patchDate ?? "unknown"}. In force: passcode minimum ${passcodeMinLength}, ` +
        `camera ${cameraAllowed ? "allowed" : "blocked"}, USB ${usbTransferAllowed ? "allowed" : "blocked"}, ` +
        `lock timeout ${lockTimeoutSec > 0 ? `${lockTimeoutSec} s` : "none"}.`
      }
    >
      <TextField
        label="Passcode"
        helper="Empty for no screen lock"
        value={passcode ?? ""}
        onChangeText={(text) => store.setState({ passcode: text || null })}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SegmentedControl
        label="Security patch"
        options={PATCH_OPTIONS}
        value={PATCH_OPTIONS.find(({ value }) => getPatchDate(value) === patchDate)?.value}
        onChange={(ageDays) => store.setState({ patchDate: getPatchDate(ageDays ?? null) })}
      />
    </Section>
  );
}
