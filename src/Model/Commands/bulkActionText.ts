import type { BulkOutcome } from "../../Api/bulkActions.ts";
import type { Schemas } from "../../Api/types.ts";
import { COMMAND_TYPES } from "./commandText.ts";
import { formatCount, formatList, formatNumber } from "../Text/formatText.ts";
import type { IconName } from "../iconName.ts";

type BulkAction = Schemas["BulkAction"];

/** An action with the texts that confirm and report it. `devices` is a count such as "3 devices". */
export type BulkChoice = {
  action: BulkAction;
  icon: IconName;
  verb: string;
  consequence: string;
  formatQuestion(devices: string): string;
  formatResult(devices: string): string;
};

const COMMAND_CONSEQUENCES = {
  lock: "Each screen locks at once.",
  ring: "Each device rings, so that it can be found.",
  reboot: "Each device restarts without warning, and its user loses unsaved work.",
};

export type BulkCommandType = keyof typeof COMMAND_CONSEQUENCES;

export function createCommandChoice(type: BulkCommandType): BulkChoice {
  const { icon, label } = COMMAND_TYPES[type];
  return {
    action: { type },
    icon,
    verb: label,
    consequence: `${COMMAND_CONSEQUENCES[type]} An offline device does so if it connects within 24 hours.`,
    formatQuestion: (devices) => `${label} ${devices}?`,
    formatResult: (devices) => `${label} sent to ${devices}`,
  };
}

export function createPolicyChoice({ id, name }: { id: string; name: string }): BulkChoice {
  return {
    action: { type: "assignPolicy", policyId: id },
    icon: "shield-check-outline",
    verb: "Assign",
    consequence: `${name} replaces each device’s current policy. An offline device gets it when it connects.`,
    formatQuestion: (devices) => `Assign a policy to ${devices}?`,
    formatResult: (devices) => `${name} assigned to ${devices}`,
  };
}

/** A null `group` removes the devices from their groups. */
export function createGroupChoice(group: Schemas["Group"] | null): BulkChoice {
  return {
    action: { type: "moveToGroup", groupId: group?.id ?? null },
    icon: "folder-account-outline",
    verb: "Move",
    consequence: `Each device ${group ? `moves to ${group.name}` : "leaves its group"} and keeps its policy.`,
    formatQuestion: (devices) => `Move ${devices}?`,
    formatResult: (devices) => (group ? `${devices} moved to ${group.name}` : `${devices} removed from groups`),
  };
}

const SKIP_REASONS: Record<Schemas["BulkSkipReason"], string> = {
  device_retired: "Retired",
  device_wiped: "Wiped",
  device_superseded: "Enrolled again under a newer record",
  device_pending: "Not checked in yet",
  wipe_in_progress: "A wipe is waiting or running",
  needs_device_admin: "Device administration is off",
  needs_device_owner: "Not fully managed",
  needs_all_files: "All-files access is off",
  needs_location: "Location access is off",
  needs_accessibility: "The accessibility service is off",
  location_reporting_off: "Location reporting is off",
  remote_control_off_for_organization: "Remote control is off for your organization",
  remote_control_off_in_policy: "Remote control is off in the policy",
  unchanged: "Already set this way",
  not_found: "No longer in the console",
};

type SkippedDevices = BulkOutcome["skipped"][number];

export function describeSkipReason({ reason }: SkippedDevices): string {
  return SKIP_REASONS[reason];
}

/** "Van 7, Van 12 and 30 more" */
export function listSkippedNames({ count, deviceNames }: SkippedDevices): string {
  const unnamedCount = count - deviceNames.length;
  if (deviceNames.length === 0) return formatCount(count, "device");
  return formatList(unnamedCount > 0 ? [...deviceNames, `${formatNumber(unnamedCount)} more`] : deviceNames);
}
