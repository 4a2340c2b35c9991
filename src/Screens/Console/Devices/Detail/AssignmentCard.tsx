import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { describeError } from "../../../../Api/describeError.ts";
import { useUpdateDevice } from "../../../../Api/devices.ts";
import type { DeviceDetail, Schemas } from "../../../../Api/types.ts";
import { useIsOffline } from "../../../../Api/Connection/useApi.ts";
import { Card } from "../../../../Components/Card.tsx";
import { ListRow } from "../../../../Components/ListRow.tsx";
import { MenuSheet, type MenuItem } from "../../../../Components/Menu.tsx";
import { useToast } from "../../../../Components/useToast.ts";
import { OFFLINE_REASON } from "../../../../Model/Commands/commandBlockers.ts";
import { joinDetails } from "../../../../Model/Text/formatText.ts";
import type { ConsoleNavigation } from "../../../../Navigation/types.ts";
import { GroupPickerSheet } from "../../Groups/GroupPickerSheet.tsx";
import { ChangePolicySheet } from "../Actions/ChangePolicySheet.tsx";
import { useResendPolicy } from "../Actions/useResendPolicy.ts";
import { useUnavailableReason } from "../Actions/useUnavailableReason.ts";

type Props = { device: DeviceDetail };

/** The device's policy and group. */
export function AssignmentCard({ device }: Props): ReactNode {
  return (
    <Card divided>
      <PolicyRow device={device} />
      <GroupRow device={device} />
    </Card>
  );
}

function PolicyRow({ device }: Props): ReactNode {
  const navigation = useNavigation<ConsoleNavigation>();
  const resendPolicy = useResendPolicy(device);
  const disabledReason = useUnavailableReason(device, "applyPolicy", "Sending a policy");
  const [sheet, setSheet] = useState<"menu" | "change" | null>(null);
  const closeSheet = () => setSheet(null);
  const state = describePolicyState(device);
  const items: MenuItem[] = [
    {
      label: "Open policy",
      icon: "shield-edit-outline",
      onPress: () => navigation.push("PolicyEditor", { policyId: device.policy.id }),
    },
    { label: "Change policy", icon: "swap-horizontal", disabledReason, onPress: () => setSheet("change") },
    { label: "Re-apply policy", icon: "shield-sync-outline", disabledReason, onPress: resendPolicy.send },
  ];
  return (
    <>
      <ListRow
        icon="shield-check-outline"
        title={device.policy.name}
        description={state}
        chevron
        pending={resendPolicy.isPending}
        onPress={() => setSheet("menu")}
      />
      <MenuSheet
        visible={sheet === "menu"}
        onClose={closeSheet}
        title={device.policy.name}
        subtitle={state}
        items={items}
      />
      <ChangePolicySheet device={device} isPickerOpen={sheet === "change"} onClosePicker={closeSheet} />
    </>
  );
}

function GroupRow({ device }: Props): ReactNode {
  const toast = useToast();
  const isOffline = useIsOffline();
  const updateDevice = useUpdateDevice(device.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const moveDevice = (group: Schemas["Group"] | null) => {
    const groupId = group?.id ?? null;
    if (groupId === device.groupId) return;
    updateDevice.mutate(
      { groupId },
      {
        onSuccess: () => toast.showSuccess(group ? `Moved to ${group.name}` : "Removed from its group"),
        onError: (error) => toast.showError(describeError(error)),
      },
    );
  };
  return (
    <>
      <ListRow
        icon="folder-account-outline"
        title={device.groupName ?? "No group"}
        description={joinDetails("Group", isOffline && OFFLINE_REASON)}
        chevron
        disabled={isOffline}
        pending={updateDevice.isPending}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <GroupPickerSheet groupId={device.groupId} onSelect={moveDevice} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

function describePolicyState({ policy, appliedPolicyId, appliedPolicyVersion }: DeviceDetail): string {
  if (appliedPolicyId !== policy.id) return `Version ${policy.version} not applied yet`;
  if (appliedPolicyVersion === policy.version) return `Version ${policy.version} applied`;
  return `Version ${appliedPolicyVersion} applied · version ${policy.version} not yet`;
}
