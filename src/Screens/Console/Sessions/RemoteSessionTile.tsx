import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { describeError } from "../../../Api/describeError.ts";
import type { KnownDevice } from "../../../Api/devices.ts";
import { useRequestSession } from "../../../Api/remoteSessions.ts";
import { useToast } from "../../../Components/useToast.ts";
import { COMMAND_TYPES } from "../../../Model/Commands/commandText.ts";
import type { ConsoleNavigation } from "../../../Navigation/types.ts";
import { ActionTile } from "../Devices/Actions/ActionGrid.tsx";
import { useUnavailableReason } from "../Devices/Actions/useUnavailableReason.ts";

export function RemoteSessionTile({ device }: { device: KnownDevice }): ReactNode {
  const { icon, label } = COMMAND_TYPES.startSession;
  const navigation = useNavigation<ConsoleNavigation>();
  const toast = useToast();
  const request = useRequestSession(device.id);
  const disabledReason = useUnavailableReason(device, "startSession", label);
  const requestSession = () =>
    request.mutate(undefined, {
      onSuccess: ({ id }) =>
        navigation.navigate("RemoteSession", { sessionId: id, deviceId: device.id, deviceName: device.name }),
      onError: (error) => toast.showError(describeError(error)),
    });
  return (
    <ActionTile
      icon={icon}
      label={label}
      onPress={requestSession}
      pending={request.isPending}
      disabledReason={disabledReason}
    />
  );
}
