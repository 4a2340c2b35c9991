import type { ReactNode } from "react";
import type { KnownDevice } from "../../../../Api/devices.ts";
import { COMMAND_TYPES } from "../../../../Model/Commands/commandText.ts";
import { ActionTile } from "./ActionGrid.tsx";
import { useDeviceAction } from "./useDeviceAction.ts";
import { useUnavailableReason } from "./useUnavailableReason.ts";

/** Lock, Ring and Locate lose nothing and are often urgent, so they need no confirmation. */
export function InstantActionTile({
  device,
  type,
}: {
  device: KnownDevice;
  type: "lock" | "ring" | "locate";
}): ReactNode {
  const { icon, label } = COMMAND_TYPES[type];
  const action = useDeviceAction(device, type);
  const disabledReason = useUnavailableReason(device, type, label);
  return (
    <ActionTile
      icon={icon}
      label={label}
      onPress={action.send}
      pending={action.isPending}
      disabledReason={disabledReason}
    />
  );
}
