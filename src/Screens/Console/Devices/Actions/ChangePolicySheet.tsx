import { useState, type ReactNode } from "react";
import { describeError } from "../../../../Api/describeError.ts";
import { useUpdateDevice } from "../../../../Api/devices.ts";
import type { DeviceDetail, Policy } from "../../../../Api/types.ts";
import { ConfirmSheet } from "../../../../Components/ConfirmSheet.tsx";
import { Notice } from "../../../../Components/Notice.tsx";
import { useToast } from "../../../../Components/useToast.ts";
import { toPolicyInput } from "../../../../Model/policyDraft.ts";
import { listDeviceShortfalls } from "../../../../Model/policyRequirements.ts";
import { ChangeList } from "../../Policies/ChangeList.tsx";
import { PolicyPickerSheet } from "../../Policies/PolicyPickerSheet.tsx";

/** Picks a policy, then shows what it changes on the device. */
export function ChangePolicySheet({ device, onClose }: { device: DeviceDetail; onClose: () => void }): ReactNode {
  const toast = useToast();
  const updateDevice = useUpdateDevice(device.id);
  const [policy, setPolicy] = useState<Policy | null>(null);
  if (policy === null) {
    const selectPolicy = (selected: Policy) => (selected.id === device.policy.id ? onClose() : setPolicy(selected));
    return <PolicyPickerSheet policyId={device.policy.id} onSelect={selectPolicy} onClose={onClose} />;
  }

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
        listDeviceShortfalls(input, device.capabilities).map((text) => <Notice key={text} tone="warning" message={text} />)}
    </ConfirmSheet>
  );
}
