import { useState, type ReactNode } from "react";
import { describeError } from "../../../../Api/describeError.ts";
import { useUpdateDevice } from "../../../../Api/devices.ts";
import type { DeviceDetail, Policy } from "../../../../Api/types.ts";
import { ConfirmSheet } from "../../../../Components/ConfirmSheet.tsx";
import { Notice } from "../../../../Components/Notice.tsx";
import { useToast } from "../../../../Components/useToast.ts";
import { toPolicyInput } from "../../../../Model/Policies/policyDraft.ts";
import { listUnenforceableSettings } from "../../../../Model/Policies/policyRequirements.ts";
import { ChangeList } from "../../Policies/ChangeList.tsx";
import { PolicyPickerSheet } from "../../Policies/PolicyPickerSheet.tsx";

type Props = { device: DeviceDetail; isPickerOpen: boolean; onClosePicker: () => void };

/** Picks a policy, then shows what it changes on the device. It stays mounted, because the picker closes first. */
export function ChangePolicySheet({ device, isPickerOpen, onClosePicker }: Props): ReactNode {
  const [policy, setPolicy] = useState<Policy | null>(null);
  if (isPickerOpen) {
    const selectPolicy = (selected: Policy) => setPolicy(selected.id === device.policy.id ? null : selected);
    return <PolicyPickerSheet policyId={device.policy.id} onSelect={selectPolicy} onClose={onClosePicker} />;
  }
  return policy && <AssignmentSheet device={device} policy={policy} onClose={() => setPolicy(null)} />;
}

type AssignmentSheetProps = { device: DeviceDetail; policy: Policy; onClose: () => void };

function AssignmentSheet({ device, policy, onClose }: AssignmentSheetProps): ReactNode {
  const toast = useToast();
  const updateDevice = useUpdateDevice(device.id);
  const input = toPolicyInput(policy);
  const finishAssignment = () => {
    onClose();
    toast.showSuccess(`${policy.name} assigned`);
  };
  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      icon="shield-check-outline"
      title={`Assign ${policy.name}?`}
      message={`It replaces the current policy of ${device.name}.`}
      confirmLabel="Assign policy"
      onConfirm={() => updateDevice.mutate({ policyId: policy.id }, { onSuccess: finishAssignment })}
      pending={updateDevice.isPending}
      error={updateDevice.error && describeError(updateDevice.error)}
    >
      <ChangeList before={{ ...toPolicyInput(device.policy), name: policy.name }} after={input} />
      {device.lastSeenAt !== null &&
        listUnenforceableSettings(input, device.capabilities).map((text) => (
          <Notice key={text} tone="warning" message={text} />
        ))}
    </ConfirmSheet>
  );
}
