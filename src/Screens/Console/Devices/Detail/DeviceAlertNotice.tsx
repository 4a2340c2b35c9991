import { useState, type ReactNode } from "react";
import { useCancelCommand } from "../../../../Api/commands.ts";
import { useIsOffline } from "../../../../Api/Connection/useApi.ts";
import type { KnownDevice } from "../../../../Api/devices.ts";
import { describeError } from "../../../../Api/describeError.ts";
import { Notice } from "../../../../Components/Notice.tsx";
import { useNow } from "../../../../Components/useNow.ts";
import { useToast } from "../../../../Components/useToast.ts";
import { findDeviceAlert } from "../../../../Model/Devices/deviceAlerts.ts";
import { useUnavailableReason } from "../Actions/useUnavailableReason.ts";
import { WipeSheet } from "../Actions/WipeSheet.tsx";

/** The state of a wipe or a retirement, or why the device does not answer. */
export function DeviceAlertNotice({ device }: { device: KnownDevice }): ReactNode {
  const now = useNow();
  const toast = useToast();
  const isOffline = useIsOffline();
  const wipeReason = useUnavailableReason(device, "wipe", "Wipe");
  const cancelCommand = useCancelCommand();
  const [isWipeSheetOpen, setIsWipeSheetOpen] = useState(false);
  const alert = findDeviceAlert(device, now);
  if (alert === null) return null;

  const cancelWipe = () => {
    if (!device.latestWipe) return;
    cancelCommand.mutateAsync(device.latestWipe.id).then(
      () => toast.showSuccess("Wipe cancelled"),
      (error: Error) => toast.showError(describeError(error)),
    );
  };
  const actions = {
    cancelWipe: {
      label: "Cancel",
      accessibilityLabel: "Cancel wipe",
      onPress: cancelWipe,
      pending: cancelCommand.isPending,
      disabled: isOffline,
    },
    resendWipe: { label: "Send again", onPress: () => setIsWipeSheetOpen(true), disabled: wipeReason !== null },
  };
  return (
    <>
      <Notice {...alert} action={alert.action && actions[alert.action]} />
      {isWipeSheetOpen && <WipeSheet device={device} onClose={() => setIsWipeSheetOpen(false)} />}
    </>
  );
}
