import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { DeviceSelection } from "../../../../Api/bulkActions.ts";
import { useIsOffline } from "../../../../Api/Connection/useApi.ts";
import { AppText } from "../../../../Components/AppText.tsx";
import { BulletPoint } from "../../../../Components/BulletPoint.tsx";
import { IconTile } from "../../../../Components/IconTile.tsx";
import { Touchable } from "../../../../Components/Touchable.tsx";
import {
  createCommandChoice,
  createGroupChoice,
  createPolicyChoice,
  type BulkChoice,
  type BulkCommandType,
} from "../../../../Model/Commands/bulkActionText.ts";
import { OFFLINE_REASON } from "../../../../Model/Commands/commandBlockers.ts";
import { COMMAND_TYPES } from "../../../../Model/Commands/commandText.ts";
import type { IconName } from "../../../../Model/iconName.ts";
import { radii, spacing } from "../../../../Model/theme.ts";
import { GroupPickerSheet } from "../../Groups/GroupPickerSheet.tsx";
import { PolicyPickerSheet } from "../../Policies/PolicyPickerSheet.tsx";
import { BulkActionSheet } from "./BulkActionSheet.tsx";

/** Wipe is absent on purpose: it is confirmed by name, one device at a time. */
const BULK_COMMAND_TYPES: BulkCommandType[] = ["lock", "ring", "reboot"];

type Props = { selection: DeviceSelection; selectedCount: number; onFinished: () => void };

export function BulkActionBar({ selection, selectedCount, onFinished }: Props): ReactNode {
  const isOffline = useIsOffline();
  const [picker, setPicker] = useState<"policy" | "group" | null>(null);
  const [choice, setChoice] = useState<BulkChoice | null>(null);
  const closePicker = () => setPicker(null);
  const confirmChoice = (nextChoice: BulkChoice) => {
    closePicker();
    setChoice(nextChoice);
  };
  const disabled = isOffline || selectedCount === 0;
  return (
    <View>
      <View style={styles.bar}>
        <BarButton
          icon="shield-check-outline"
          label="Policy"
          accessibilityLabel="Assign policy"
          disabled={disabled}
          onPress={() => setPicker("policy")}
        />
        <BarButton
          icon="folder-account-outline"
          label="Group"
          accessibilityLabel="Move to group"
          disabled={disabled}
          onPress={() => setPicker("group")}
        />
        {BULK_COMMAND_TYPES.map((type) => (
          <BarButton
            key={type}
            icon={COMMAND_TYPES[type].icon}
            label={COMMAND_TYPES[type].label}
            disabled={disabled}
            onPress={() => confirmChoice(createCommandChoice(type))}
          />
        ))}
      </View>
      {isOffline && (
        <View style={styles.reason}>
          <BulletPoint icon="information-outline" variant="secondary" text={OFFLINE_REASON} />
        </View>
      )}
      {picker === "policy" && (
        <PolicyPickerSheet onSelect={(policy) => confirmChoice(createPolicyChoice(policy))} onClose={closePicker} />
      )}
      {picker === "group" && (
        <GroupPickerSheet onSelect={(group) => confirmChoice(createGroupChoice(group))} onClose={closePicker} />
      )}
      {choice && (
        <BulkActionSheet
          choice={choice}
          selection={selection}
          selectedCount={selectedCount}
          onCancel={() => setChoice(null)}
          onFinished={onFinished}
        />
      )}
    </View>
  );
}

type BarButtonProps = {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  disabled: boolean;
  onPress: () => void;
};

function BarButton({ icon, label, accessibilityLabel, disabled, onPress }: BarButtonProps): ReactNode {
  return (
    <Touchable label={accessibilityLabel ?? label} onPress={onPress} disabled={disabled} style={styles.button}>
      <IconTile icon={icon} disabled={disabled} />
      <AppText variant="caption" color={disabled ? "onSurfaceVariant" : "onSurface"} centered compact>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", marginHorizontal: -spacing.sm, marginVertical: -6 },
  button: { flex: 1, alignItems: "center", gap: 2, paddingVertical: spacing.xs, borderRadius: radii.card },
  reason: { marginTop: 10, marginBottom: -spacing.xs },
});
