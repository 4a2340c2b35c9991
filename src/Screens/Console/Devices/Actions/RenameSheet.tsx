import type { ReactNode } from "react";
import { useUpdateDevice } from "../../../../Api/devices.ts";
import { describeError } from "../../../../Api/describeError.ts";
import type { Device } from "../../../../Api/types.ts";
import { PromptSheet } from "../../../../Components/PromptSheet.tsx";
import { useToast } from "../../../../Components/useToast.ts";
import { validateDeviceName } from "../../../../Model/Devices/deviceName.ts";

export function RenameSheet({ device, onClose }: { device: Device; onClose: () => void }): ReactNode {
  const toast = useToast();
  const updateDevice = useUpdateDevice(device.id);
  const saveName = (name: string) =>
    updateDevice.mutate(
      { name },
      {
        onSuccess: () => {
          onClose();
          toast.showSuccess("Device renamed");
        },
      },
    );
  return (
    <PromptSheet
      visible
      onClose={onClose}
      title="Rename device"
      label="Device name"
      initialValue={device.name}
      submitLabel="Rename"
      validate={validateDeviceName}
      onSubmit={saveName}
      pending={updateDevice.isPending}
      error={updateDevice.error && describeError(updateDevice.error)}
    />
  );
}
