import type { CommandType, DeviceDetail, Schemas } from "../../Api/types.ts";

export const OFFLINE_REASON = "Offline";

const BLOCKER_TEXTS: Record<Schemas["CommandBlocker"], (action: string) => string> = {
  device_retired: () => "This device is retired.",
  device_wiped: () => "This device was wiped.",
  device_superseded: () => "This device was enrolled again and has a newer record.",
  device_pending: () => "More actions become available after the first check-in.",
  wipe_in_progress: () => "Unavailable while a wipe is waiting or running.",
  needs_device_admin: (action) => `${action} needs device administration on the device.`,
  needs_device_owner: (action) => `${action} needs a fully managed device.`,
  needs_all_files: (action) => `${action} needs all-files access on the device.`,
  needs_location: (action) => `${action} needs location access on the device.`,
  needs_accessibility: (action) => `${action} needs the accessibility service on the device.`,
  location_reporting_off: () => "Location reporting is off in this device’s policy.",
  remote_control_off_for_organization: () => "Remote control is off for your organization.",
  remote_control_off_in_policy: () => "Remote control is off in this device’s policy.",
};

/** Returns why the control named `action`, which sends a command of `type`, is unavailable, or null. */
export function findUnavailableReason(
  device: Partial<Pick<DeviceDetail, "blockedCommands">>,
  type: CommandType,
  action: string,
): string | null {
  const blocker = device.blockedCommands?.find((blocked) => blocked.type === type);
  return blocker ? BLOCKER_TEXTS[blocker.reason](action) : null;
}
