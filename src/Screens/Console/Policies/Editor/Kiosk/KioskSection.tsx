import type { ReactNode } from "react";
import { useController, useFormContext } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import type { PolicyInput } from "../../../../../Api/policies.ts";
import type { Schemas } from "../../../../../Api/types.ts";
import { AppText } from "../../../../../Components/AppText.tsx";
import { Section } from "../../../../../Components/Section.tsx";
import { SegmentedControl } from "../../../../../Components/SegmentedControl.tsx";
import { validateKioskPackages } from "../../../../../Model/Policies/kioskPackages.ts";
import { formatPolicyField } from "../../../../../Model/Policies/policyFields.ts";
import { spacing } from "../../../../../Model/theme.ts";
import { RequirementNote } from "../RequirementNote.tsx";
import type { SectionProps } from "../SectionProps.ts";
import { ExitPinRow } from "./ExitPinRow.tsx";
import { KioskAppRows } from "./KioskAppRows.tsx";

type KioskMode = Schemas["KioskMode"];

const MODE_OPTIONS = (["off", "single", "multi"] as const).map((value) => ({
  value,
  label: formatPolicyField("kioskMode", value),
}));

const MODE_DESCRIPTIONS: Record<Exclude<KioskMode, "off">, string> = {
  single: "The device opens one app and returns to it. Nothing else can be used.",
  multi: "The home screen shows only these apps, in this order. Nothing else can be used.",
};

export function KioskSection({ policy }: SectionProps): ReactNode {
  const { clearErrors } = useFormContext<PolicyInput>();
  const hasSavedPin = policy?.hasKioskExitPin ?? false;
  const mode = useController<PolicyInput, "kioskMode">({ name: "kioskMode" }).field;
  const packages = useController<PolicyInput, "kioskPackages">({
    name: "kioskPackages",
    rules: { validate: (packageNames, { kioskMode }) => validateKioskPackages(packageNames, kioskMode) ?? true },
  });
  const pinHash = useController<PolicyInput, "kioskExitPinHash">({
    name: "kioskExitPinHash",
    rules: {
      validate: (hash, { kioskMode }) =>
        kioskMode === "off" || Boolean(hash) || hasSavedPin || "Set a PIN, so that kiosk mode can be exited.",
    },
  });

  const changeMode = (nextMode: KioskMode) => {
    mode.onChange(nextMode);
    clearErrors(["kioskPackages", "kioskExitPinHash"]);
  };
  return (
    <>
      <Section title="Kiosk">
        <View style={styles.mode}>
          <SegmentedControl label="Kiosk mode" options={MODE_OPTIONS} value={mode.value} onChange={changeMode} />
          {mode.value !== "off" && <AppText variant="secondary">{MODE_DESCRIPTIONS[mode.value]}</AppText>}
        </View>
        {mode.value !== "off" && (
          <KioskAppRows
            isSingleApp={mode.value === "single"}
            packageNames={packages.field.value}
            onChange={packages.field.onChange}
            error={packages.fieldState.error?.message}
          />
        )}
        {mode.value !== "off" && (
          <ExitPinRow
            hasSavedPin={hasSavedPin}
            hasNewPin={Boolean(pinHash.field.value)}
            onChange={pinHash.field.onChange}
            error={pinHash.fieldState.error?.message}
          />
        )}
      </Section>
      <RequirementNote name="kiosk" policy={policy} />
    </>
  );
}

const styles = StyleSheet.create({ mode: { gap: spacing.sm, padding: 14 } });
