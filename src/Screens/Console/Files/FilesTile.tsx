import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { KnownDevice } from "../../../Api/devices.ts";
import { findUnavailableReason } from "../../../Model/Commands/commandBlockers.ts";
import type { ConsoleNavigation } from "../../../Navigation/types.ts";
import { ActionTile } from "../Devices/Actions/ActionGrid.tsx";

/** Stays enabled offline, where the browser shows the listings that this phone has cached. */
export function FilesTile({ device }: { device: KnownDevice }): ReactNode {
  const navigation = useNavigation<ConsoleNavigation>();
  return (
    <ActionTile
      icon="folder-outline"
      label="Files"
      onPress={() => navigation.navigate("Files", { deviceId: device.id })}
      disabledReason={findUnavailableReason(device, "listDir", "Files")}
    />
  );
}
