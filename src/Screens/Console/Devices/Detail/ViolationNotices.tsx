import { type ReactNode } from "react";
import { useGeofenceStatus } from "../../../../Api/geofences.ts";
import type { DeviceDetail } from "../../../../Api/types.ts";
import { Notice } from "../../../../Components/Notice.tsx";
import { useNow } from "../../../../Components/useNow.ts";
import { describeViolationFix, VIOLATION_NAMES } from "../../../../Model/Devices/violations.ts";
import { useResendPolicy } from "../Actions/useResendPolicy.ts";
import { useUnavailableReason } from "../Actions/useUnavailableReason.ts";

export function ViolationNotices({ device }: { device: DeviceDetail }): ReactNode {
  const now = useNow();
  const resendPolicy = useResendPolicy(device);
  const resendReason = useUnavailableReason(device, "applyPolicy", "Sending a policy");
  const alternatePolicy = useGeofenceStatus(device.id).data?.alternatePolicy;
  if (device.compliant !== false) return null;
  const resendAction = {
    label: "Re-apply",
    accessibilityLabel: "Re-apply policy",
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
