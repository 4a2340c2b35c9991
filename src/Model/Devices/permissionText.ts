import type { Permission } from "../../Services/Permissions.ts";
import type { IconName } from "../iconName.ts";

export type PermissionText = {
  /** Completes a sentence that starts with the organization's name. */
  reason: string;
  /** What the permission allows, what it never allows, and what the device user sees of it. */
  points: { allows: string; excludes: string; shows: string };
  missingTitle: string;
  missingReason: string;
  missingIcon: IconName;
  /** What to choose on the system screen. */
  instruction?: string;
  /** Android greys out its switch for an app that was not installed from a store. */
  isRestrictedSetting?: boolean;
};

/** In the order of the permission steps. */
export const PERMISSIONS: Record<Permission, PermissionText> = {
  notifications: {
    reason: "uses this to tell you when something on this device needs your attention.",
    points: {
      allows: "Notices about this device",
      excludes: "Never the notifications of other apps",
      shows: "You know when the device is managed",
    },
    missingTitle: "Notifications are off",
    missingReason: "Needed to tell you when to act.",
    missingIcon: "bell-off-outline",
  },
  location: {
    reason: "uses this to find this device if it is lost, and for rules that depend on where it is.",
    points: {
      allows: "The location of this device",
      excludes: "Never kept for more than 30 days",
      shows: "The policy shows how often it is reported",
    },
    missingTitle: "Location access is missing",
    missingReason: "Needed to find this device if it is lost.",
    missingIcon: "map-marker-off-outline",
    instruction: "Choose Precise, then “Allow all the time”. If Location is off, turn it on.",
  },
  allFiles: {
    reason: "uses this to send you documents and collect the ones you save here.",
    points: {
      allows: "Files in shared storage",
      excludes: "Never the private data of other apps",
      shows: "You can see every change afterwards",
    },
    missingTitle: "All-files access is missing",
    missingReason: "Needed to send and collect documents.",
    missingIcon: "folder-off-outline",
  },
  accessibility: {
    reason: "uses this to see and operate the screen when you allow a remote session.",
    points: {
      allows: "Screen and taps during a remote session",
      excludes: "Never without your consent",
      shows: "A banner shows while it is viewed",
    },
    missingTitle: "Accessibility service is off",
    missingReason: "Needed for remote sessions.",
    missingIcon: "human",
    instruction: "In the list that opens, turn on “Tetherline remote support”.",
    isRestrictedSetting: true,
  },
  deviceAdmin: {
    reason: "uses this to protect the data on this device if it is lost or stolen.",
    points: {
      allows: "Lock the screen or erase the device",
      excludes: "Never reads your passcode",
      shows: "You can see every action afterwards",
    },
    missingTitle: "Device administration is off",
    missingReason: "Needed to lock this device if it is lost.",
    missingIcon: "shield-off-outline",
    isRestrictedSetting: true,
  },
};

export const PERMISSION_ORDER = Object.keys(PERMISSIONS) as Permission[];
