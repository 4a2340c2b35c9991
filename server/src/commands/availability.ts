import { z } from "zod";
import type { Capability } from "../devices/capabilities.ts";
import type { DeviceRow } from "../devices/queries.ts";
import type { ProblemCode } from "../http/problem.ts";
import type { CommandType } from "./types.ts";

/** From this Android version on, only a device owner can wipe. */
const OWNER_ONLY_WIPE_VERSION = 14;

export const commandBlockerSchema = z
  .enum([
    "device_retired",
    "device_wiped",
    "device_superseded",
    "device_pending",
    "wipe_in_progress",
    "needs_device_admin",
    "needs_device_owner",
    "needs_all_files",
    "needs_location",
    "needs_accessibility",
    "location_reporting_off",
    "remote_control_off_for_organization",
    "remote_control_off_in_policy",
  ] satisfies ProblemCode[])
  .meta({ id: "CommandBlocker" });

export type CommandBlocker = z.output<typeof commandBlockerSchema>;

type ManagementFields = Pick<DeviceRow, "managementState" | "supersededAt">;

/** The fields of a device, its policy and its organization that decide which commands it can take. */
export type CommandTarget = ManagementFields &
  Pick<DeviceRow, "id" | "name" | "capabilities" | "osVersion" | "lastSeenAt"> & {
    hasOpenWipe: boolean;
    locationIntervalMin: number;
    remoteControl: boolean;
    remoteControlAllowed: boolean;
  };

const MISSING_CAPABILITY_BLOCKERS = {
  deviceAdmin: "needs_device_admin",
  deviceOwner: "needs_device_owner",
  allFiles: "needs_all_files",
  location: "needs_location",
  accessibility: "needs_accessibility",
} satisfies Partial<Record<Capability, CommandBlocker>>;

function getRequiredCapability(type: CommandType, osVersion: string): keyof typeof MISSING_CAPABILITY_BLOCKERS | null {
  switch (type) {
    case "lock":
      return "deviceAdmin";
    case "reboot":
    case "setAppConfig":
      return "deviceOwner";
    case "wipe":
      return Number.parseInt(osVersion) < OWNER_ONLY_WIPE_VERSION ? "deviceAdmin" : "deviceOwner";
    case "listDir":
    case "mkdir":
    case "upload":
    case "download":
    case "delete":
    case "rename":
      return "allFiles";
    case "locate":
      return "location";
    case "startSession":
      return "accessibility";
    case "ring":
    case "applyPolicy":
    case "installApp":
    case "uninstallApp":
      return null;
  }
}

/** Returns why the device can no longer be changed at all, or null. */
export function findManagementBlocker(device: ManagementFields): CommandBlocker | null {
  if (device.managementState === "retired") return "device_retired";
  if (device.managementState === "wiped") return "device_wiped";
  return device.supersededAt ? "device_superseded" : null;
}

/** Returns why the device cannot take a command of `type`, or null. The console shows the same reason. */
export function findCommandBlocker(type: CommandType, device: CommandTarget): CommandBlocker | null {
  const managementBlocker = findManagementBlocker(device);
  if (managementBlocker) return managementBlocker;
  if (device.hasOpenWipe) return "wipe_in_progress";
  if (type === "locate" && device.locationIntervalMin === 0) return "location_reporting_off";
  if (type === "startSession" && !device.remoteControlAllowed) return "remote_control_off_for_organization";
  if (type === "startSession" && !device.remoteControl) return "remote_control_off_in_policy";

  const capability = getRequiredCapability(type, device.osVersion);
  if (capability === null || device.capabilities.includes(capability)) return null;
  return device.lastSeenAt ? MISSING_CAPABILITY_BLOCKERS[capability] : "device_pending";
}
