import { useState, type ReactNode } from "react";
import { useCancelCommand } from "../../../../Api/commands.ts";
import { useIsOffline } from "../../../../Api/useApi.ts";
import type { KnownDevice } from "../../../../Api/devices.ts";
import { describeError } from "../../../../Api/describeError.ts";
import { useGeofenceStatus } from "../../../../Api/geofences.ts";
import type { DeviceDetail } from "../../../../Api/types.ts";
import { Notice } from "../../../../Components/Notice.tsx";
import { useNow } from "../../../../Components/useNow.ts";
import { useToast } from "../../../../Components/useToast.ts";
import { findDeviceAlert } from "../../../../Model/deviceAlerts.ts";
import { describeViolationFix, VIOLATION_NAMES } from "../../../../Model/violations.ts";
import { useResendPolicy } from "../Actions/useResendPolicy.ts";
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

export function ViolationNotices({ device }: { device: DeviceDetail }): ReactNode {
  const now = useNow();
  const resendPolicy = useResendPolicy(device);
  const resendReason = useUnavailableReason(device, "applyPolicy", "Sending a policy");
  const alternatePolicy = useGeofenceStatus(device.id).data?.alternatePolicy;
  if (device.compliant !== false) return null;
  const resendAction = {
    label: "Send again",
    accessibilityLabel: "Send policy again",
    onPress: resendPolicy.send,
    pending: resendPolicy.isPending,
    disabled: resendReason !== null,
  };
  return device.violations.map((violation) => (
    <Notice
      key={violation}
      tone="error"
      icon="shield-alert"
      title={`Non-compliant: ${VIOLATION_NAMES[violation]}`}
      message={describeViolationFix(violation, { ...device, alternatePolicy }, now)}
      action={violation === "policy" ? resendAction : undefined}
    />
  ));
}
