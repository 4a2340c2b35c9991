import type { Device, FormFactor, Schemas } from "../../Api/types.ts";
import { formatRelativeTime } from "../Text/formatTime.ts";
import type { IconName } from "../iconName.ts";
import type { Tone } from "../theme.ts";

export type DeviceStatus = Schemas["DeviceStatus"];

/** Android warns the device user at this level too. */
const LOW_BATTERY_PCT = 15;

export const DEVICE_STATUSES: Record<DeviceStatus, { label: string; description: string; tone: Tone }> = {
  active: { label: "Active", description: "Seen in the last 2 hours", tone: "success" },
  offline: { label: "Offline", description: "Not seen for more than 2 hours", tone: "neutral" },
  pending: { label: "Pending", description: "Enrolled, but not seen yet", tone: "warning" },
  retired: { label: "Retired", description: "No longer managed", tone: "neutral" },
  wiped: { label: "Wiped", description: "Reset to factory settings", tone: "error" },
};

export const FORM_FACTOR_ICONS: Record<FormFactor, IconName> = { phone: "cellphone", tablet: "tablet" };

/** Whether the record still stands for a device that takes commands. */
export function isManaged(device: Pick<Device, "status" | "supersededAt">): boolean {
  return device.status !== "retired" && device.status !== "wiped" && device.supersededAt === null;
}

export function describeLastSeen(device: Pick<Device, "lastSeenAt">, now: number): string {
  return device.lastSeenAt === null ? "not seen yet" : formatRelativeTime(device.lastSeenAt, now);
}

export function describeBattery(batteryPct: number, isCharging: boolean): { icon: IconName; isLow: boolean } {
  if (isCharging) return { icon: "battery-charging", isLow: false };
  if (batteryPct <= LOW_BATTERY_PCT) return { icon: "battery-10", isLow: true };
  if (batteryPct < 40) return { icon: "battery-30", isLow: false };
  if (batteryPct < 65) return { icon: "battery-50", isLow: false };
  return { icon: batteryPct < 90 ? "battery-70" : "battery", isLow: false };
}
