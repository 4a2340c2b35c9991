import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useOfflineReason } from "../../../../Api/Connection/useApi.ts";
import type { DeviceDetail } from "../../../../Api/types.ts";
import { Menu, type MenuItem } from "../../../../Components/Menu.tsx";
import { isCommandOpen } from "../../../../Model/Commands/commandState.ts";
import { COMMAND_TYPES } from "../../../../Model/Commands/commandText.ts";
import { isManaged } from "../../../../Model/Devices/deviceStatus.ts";
import type { ConsoleNavigation } from "../../../../Navigation/types.ts";
import { RenameSheet } from "./RenameSheet.tsx";
import { RetireSheet } from "./RetireSheet.tsx";
import { useUnavailableReason } from "./useUnavailableReason.ts";
import { WipeSheet } from "./WipeSheet.tsx";

/** The rare and the destructive actions, kept away from the tiles. */
export function DeviceMenu({ device }: { device: DeviceDetail }): ReactNode {
  const navigation = useNavigation<ConsoleNavigation>();
  const [openSheet, setOpenSheet] = useState<"rename" | "retire" | "wipe" | null>(null);
  const offlineReason = useOfflineReason();
  const wipeReason = useUnavailableReason(device, "wipe", "Wipe");
  const closeSheet = () => setOpenSheet(null);

  const items: MenuItem[] = [
    {
      label: "Audit log",
      description: "Everything that was done to this device",
      icon: "history",
      onPress: () => navigation.navigate("AuditLog", { device: { id: device.id, name: device.name } }),
    },
    {
      label: "Rename",
      icon: "pencil-outline",
      disabledReason: offlineReason ?? (isManaged(device) ? null : "This device is no longer managed."),
      onPress: () => setOpenSheet("rename"),
    },
    {
      label: "Retire",
      description: "End management and keep the device’s data",
      icon: "link-variant-off",
      destructive: true,
      disabledReason: offlineReason ?? findRetireBlocker(device),
      onPress: () => setOpenSheet("retire"),
    },
    {
      label: "Wipe",
      description: "Erase everything on the device",
      icon: COMMAND_TYPES.wipe.icon,
      destructive: true,
      disabledReason: wipeReason,
      onPress: () => setOpenSheet("wipe"),
    },
  ];
  return (
    <>
      <Menu title={device.name} items={items} />
      {openSheet === "rename" && <RenameSheet device={device} onClose={closeSheet} />}
      {openSheet === "retire" && <RetireSheet device={device} onClose={closeSheet} />}
      {openSheet === "wipe" && <WipeSheet device={device} onClose={closeSheet} />}
    </>
  );
}

function findRetireBlocker(device: DeviceDetail): string | null {
  if (device.status === "retired") return "This device is already retired.";
  const hasOpenWipe = device.latestWipe !== null && isCommandOpen(device.latestWipe);
  return hasOpenWipe ? "A wipe is waiting or running. Retiring would release the device with its data." : null;
}
