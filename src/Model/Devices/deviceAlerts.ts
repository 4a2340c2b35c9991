import type { Device, DeviceDetail } from "../../Api/types.ts";
import { isWipeUnconfirmed, UNCONFIRMED_WIPE_TEXT } from "../Commands/commandState.ts";
import { formatDate, formatRelativeTime, formatTimeLeft, toEpochMs } from "../Text/formatTime.ts";
import { DAY_MS } from "../timeUnits.ts";
import type { IconName } from "../iconName.ts";
import type { Tone } from "../theme.ts";

/** The server deletes a retired device's record after this time. */
export const RETIRED_RETENTION_DAYS = 30;

export type DeviceAlert = {
  tone: Tone;
  icon: IconName;
  title: string;
  message: string;
  action?: "cancelWipe" | "resendWipe";
};

function describeRetirement(retiredAt: string, deliveredAt: string | null, now: number): DeviceAlert {
  const removal = `This record is removed on ${formatDate(toEpochMs(retiredAt) + RETIRED_RETENTION_DAYS * DAY_MS, now)}.`;
  if (deliveredAt) {
    return {
      tone: "neutral",
      icon: "link-variant-off",
      title: "Retired",
      message: `The device was told on ${formatDate(deliveredAt, now)} and lifts its restrictions. ${removal}`,
    };
  }
  return {
    tone: "warning",
    icon: "link-variant-off",
    title: "Retired, but the device has not been told",
    message: `Its restrictions stay until it connects. ${removal}`,
  };
}

function describeWipe(wipe: NonNullable<DeviceDetail["latestWipe"]>, now: number): DeviceAlert | null {
  const icon = "delete-forever-outline";
  if (isWipeUnconfirmed(wipe)) {
    return {
      tone: "warning",
      icon,
      title: UNCONFIRMED_WIPE_TEXT,
      message: "The device began erasing but sent no confirmation. Android can’t report once it is erased.",
      action: wipe.state === "expired" ? "resendWipe" : undefined,
    };
  }
  switch (wipe.state) {
    case "queued":
    case "delivered":
      return {
        tone: "warning",
        icon,
        title: "Wipe is waiting",
        message: `It starts when the device connects.\nExpires in ${formatTimeLeft(wipe.expiresAt, now)}.`,
        action: "cancelWipe",
      };
    case "expired":
      return {
        tone: "error",
        icon,
        title: "Wipe expired",
        message: "The device did not connect in time. Its data has not been erased.",
        action: "resendWipe",
      };
    case "failed":
      return {
        tone: "error",
        icon,
        title: "Wipe failed",
        message: "The device’s data has not been erased. The command below has the reason.",
        action: "resendWipe",
      };
    default:
      return null;
  }
}

/** Returns the most important fact about the device's life cycle or reachability, or null for an ordinary active one. */
export function findDeviceAlert(device: Device & Partial<DeviceDetail>, now: number): DeviceAlert | null {
  if (device.retiredAt) return describeRetirement(device.retiredAt, device.retirementDeliveredAt, now);
  if (device.status === "wiped") {
    return {
      tone: "neutral",
      icon: "delete-forever-outline",
      title: "Wiped",
      message: "The device confirmed the wipe. Enroll it again to manage it, or retire it to remove this record.",
    };
  }
  if (device.supersededAt) {
    return {
      tone: "neutral",
      icon: "swap-horizontal",
      title: "Enrolled again",
      message: "This device has a newer record in Devices. This one takes no commands.",
    };
  }
  const wipeAlert = device.latestWipe && describeWipe(device.latestWipe, now);
  if (wipeAlert) return wipeAlert;
  if (device.lastSeenAt === null) {
    return {
      tone: "primary",
      icon: "timer-sand",
      title: "Waiting for the first check-in",
      message: "Open Tetherline on the device to finish setup.",
    };
  }
  if (device.status === "offline") {
    return {
      tone: "neutral",
      icon: "cloud-off-outline",
      title: "Device is offline",
      message: `Last seen ${formatRelativeTime(device.lastSeenAt, now)}. Commands wait until it connects.`,
    };
  }
  return null;
}
