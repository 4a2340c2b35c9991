import type { Capability } from "../../Api/types.ts";
import type { IconName } from "../iconName.ts";

type CapabilityText = { label: string; icon: IconName; /** What it lets an administrator do. */ purpose: string };

/** In the order in which the console lists them. */
export const CAPABILITIES: Record<Capability, CapabilityText> = {
  deviceOwner: { label: "Fully managed", icon: "shield-crown-outline", purpose: "Reboot, kiosk mode and restrictions" },
  deviceAdmin: { label: "Device administration", icon: "shield-lock-outline", purpose: "Lock and screen lock timeout" },
  allFiles: { label: "All-files access", icon: "folder-key-outline", purpose: "Browse and transfer files" },
  location: { label: "Location", icon: "map-marker-outline", purpose: "Locate and geofences" },
  accessibility: { label: "Accessibility service", icon: "human", purpose: "Remote sessions" },
  notifications: { label: "Notifications", icon: "bell-outline", purpose: "Notices for the device user" },
};

export const CAPABILITY_NAMES = Object.keys(CAPABILITIES) as Capability[];

/** Says what Android withholds from a device without `deviceOwner`. Whether it can be wiped depends on its version. */
export function describePartialManagement(canWipe: boolean): string {
  return (
    `This device is not fully managed, so Android does not let Tetherline ${canWipe ? "reboot" : "reboot or wipe"} it, ` +
    "enforce a passcode, block the camera or USB, use kiosk mode, configure apps, or install them without the user. " +
    "To manage it fully, reset it to factory settings and enroll it during setup."
  );
}
