import type { ReactNode } from "react";
import { useCommandHistory } from "../../../../Api/commands.ts";
import { useKioskStatus } from "../../../../Api/kiosk.ts";
import type { DeviceDetail } from "../../../../Api/types.ts";
import { Notice } from "../../../../Components/Notice.tsx";
import { useNow } from "../../../../Components/useNow.ts";
import { isCommandOpen } from "../../../../Model/Commands/commandState.ts";
import { isManaged } from "../../../../Model/Devices/deviceStatus.ts";
import { formatRelativeTime } from "../../../../Model/Text/formatTime.ts";
import { useResendPolicy } from "../Actions/useResendPolicy.ts";
import { useUnavailableReason } from "../Actions/useUnavailableReason.ts";

/** Shown from an exit with the PIN until the device is in kiosk mode again. */
export function KioskExitNotice({ device }: { device: DeviceDetail }): ReactNode {
  const isOutsideKiosk = isManaged(device) && device.policy.kioskMode !== "off" && !device.kioskActive;
  return isOutsideKiosk && <ExitNotice device={device} />;
}

function ExitNotice({ device }: { device: DeviceDetail }): ReactNode {
  const now = useNow();
  const exitedAt = useKioskStatus(device.id).data?.exitedAt;
  const commands = useCommandHistory(device.id).data ?? [];
  const resendPolicy = useResendPolicy(device);
  const unavailableReason = useUnavailableReason(device, "applyPolicy", "Re-apply");
  if (!exitedAt) return null;

  const notice = { tone: "warning", icon: "lock-open-variant-outline", title: "Kiosk mode was exited" } as const;
  const exitText = `Someone entered the exit PIN ${formatRelativeTime(exitedAt, now)}.`;
  if (commands.some((command) => command.type === "applyPolicy" && isCommandOpen(command))) {
    return <Notice {...notice} message={`${exitText} Kiosk mode returns when the device receives its policy.`} />;
  }
  return (
    <Notice
      {...notice}
      message={unavailableReason ? `${exitText} ${unavailableReason}` : exitText}
      action={{
        label: "Re-apply",
        accessibilityLabel: "Re-apply policy",
        onPress: resendPolicy.send,
        pending: resendPolicy.isPending,
        disabled: unavailableReason !== null,
      }}
    />
  );
}
