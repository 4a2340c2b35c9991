import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { KnownDevice } from "../../../../Api/devices.ts";
import { findUnavailableReason } from "../../../../Model/Commands/commandBlockers.ts";
import type { ConsoleNavigation } from "../../../../Navigation/types.ts";
import { ActionTile } from "../../Devices/Actions/ActionGrid.tsx";

/** Stays enabled offline, where the screen shows the inventory that this phone has cached. */
export function AppsTile({ device }: { device: KnownDevice }): ReactNode {
  const navigation = useNavigation<ConsoleNavigation>();
  return (
    <ActionTile
      icon="apps"
      label="Apps"
      onPress={() => navigation.navigate("DeviceApps", { deviceId: device.id })}
      disabledReason={findUnavailableReason(device, "installApp", "Apps")}
    />
  );
}
