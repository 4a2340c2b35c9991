import { useState, type ReactNode } from "react";
import type { KnownDevice } from "../../../../Api/devices.ts";
import { ConfirmSheet } from "../../../../Components/ConfirmSheet.tsx";
import { COMMAND_TYPES } from "../../../../Model/Commands/commandText.ts";
import { ActionTile } from "./ActionGrid.tsx";
import { useDeviceAction } from "./useDeviceAction.ts";
import { useUnavailableReason } from "./useUnavailableReason.ts";

export function RebootTile({ device }: { device: KnownDevice }): ReactNode {
  const { icon, label } = COMMAND_TYPES.reboot;
  const action = useDeviceAction(device, "reboot");
  const disabledReason = useUnavailableReason(device, "reboot", label);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ActionTile
        icon={icon}
        label={label}
        onPress={() => setIsConfirming(true)}
        pending={action.isPending}
        disabledReason={disabledReason}
      />
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon={icon}
        title={`Reboot ${device.name}?`}
        message="The device restarts without warning, and its user loses unsaved work."
        confirmLabel="Reboot device"
        onConfirm={() => {
          setIsConfirming(false);
          action.send();
        }}
      />
    </>
  );
}
