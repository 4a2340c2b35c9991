import type { ReactNode } from "react";
import { useRetireDevice } from "../../../../Api/devices.ts";
import { describeError } from "../../../../Api/describeError.ts";
import type { Device } from "../../../../Api/types.ts";
import { ConfirmSheet } from "../../../../Components/ConfirmSheet.tsx";
import { Notice } from "../../../../Components/Notice.tsx";
import { useToast } from "../../../../Components/useToast.ts";
import { RETIRED_RETENTION_DAYS } from "../../../../Model/Devices/deviceAlerts.ts";

export function RetireSheet({ device, onClose }: { device: Device; onClose: () => void }): ReactNode {
  const toast = useToast();
  const retireDevice = useRetireDevice(device.id);
  const consequence =
    device.status === "wiped"
      ? "The device is already erased."
      : "Management ends for good: restrictions are lifted, open commands are cancelled, and its data stays on it.";
  const confirmRetirement = () =>
    retireDevice.mutate(undefined, {
      onSuccess: () => {
        onClose();
        toast.showSuccess(`${device.name} is retired`);
      },
    });
  return (
    <ConfirmSheet
      visible
      destructive
      onClose={onClose}
      icon="link-variant-off"
      title={`Retire ${device.name}?`}
      message={`${consequence} Its record is removed after ${RETIRED_RETENTION_DAYS} days.`}
      confirmLabel="Retire device"
      onConfirm={confirmRetirement}
      pending={retireDevice.isPending}
      error={retireDevice.error && describeError(retireDevice.error)}
    >
      {device.status === "offline" && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          message={`${device.name} is offline. If it is lost, wipe it instead: a retired device can’t be locked or wiped.`}
        />
      )}
    </ConfirmSheet>
  );
}
