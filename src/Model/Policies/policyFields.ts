import type { PolicyInput } from "../../Api/policies.ts";
import type { Schemas } from "../../Api/types.ts";
import { formatCount, formatList, joinDetails } from "../Text/formatText.ts";
import { formatDuration, formatInterval } from "../Text/formatTime.ts";
import { MINUTE_MS, SECOND_MS } from "../timeUnits.ts";
import type { IconName } from "../iconName.ts";

export type PolicyFieldName = keyof PolicyInput;

/** Display names by geofence ID or package name. */
export type ItemNames = Readonly<Record<string, string>>;

type PolicyField<Value> = { label: string; icon: IconName; format(value: Value, itemNames: ItemNames): string };

const KIOSK_MODE_LABELS: Record<Schemas["KioskMode"], string> = {
  off: "Off",
  single: "Single app",
  multi: "Multi-app",
};

function formatPermission(isAllowed: boolean): string {
  return isAllowed ? "Allowed" : "Blocked";
}

/** How the editor, the review and the history show each field, in their order. */
export const POLICY_FIELDS: { [Name in keyof Required<PolicyInput>]: PolicyField<PolicyInput[Name]> } = {
  name: { label: "Policy name", icon: "pencil-outline", format: (name) => name },
  passcodeMinLength: {
    label: "Passcode length",
    icon: "form-textbox-password",
    format: (length) => (length === 0 ? "No minimum" : `At least ${formatCount(length, "character")}`),
  },
  lockTimeoutSec: {
    label: "Screen lock timeout",
    icon: "timer-lock-outline",
    format: (seconds) => formatDuration(seconds * SECOND_MS),
  },
  maxPatchAgeDays: {
    label: "Security patch",
    icon: "update",
    format: (days) => (days === 0 ? "Any age" : `No older than ${formatCount(days, "day")}`),
  },
  cameraAllowed: { label: "Camera", icon: "camera-outline", format: formatPermission },
  usbTransferAllowed: { label: "USB file transfer", icon: "usb", format: formatPermission },
  kioskMode: { label: "Kiosk mode", icon: "cellphone-lock", format: (mode) => KIOSK_MODE_LABELS[mode] },
  kioskPackages: {
    label: "Kiosk apps",
    icon: "apps",
    format: (packageNames, itemNames) => formatList(packageNames.map((name) => itemNames[name] ?? name)) || "None",
  },
  kioskExitPinHash: { label: "Kiosk exit PIN", icon: "dialpad", format: (hash) => (hash ? "New PIN" : "") },
  locationIntervalMin: {
    label: "Location reporting",
    icon: "map-marker-outline",
    format: (minutes) => (minutes === 0 ? "Off" : `Every ${formatInterval(minutes * MINUTE_MS)}`),
  },
  geofenceIds: {
    label: "Geofences",
    icon: "map-marker-radius-outline",
    format: (ids, itemNames) => {
      const names = ids.flatMap((id) => itemNames[id] ?? []);
      return names.length < ids.length ? formatCount(ids.length, "geofence") : formatList(names) || "None";
    },
  },
  remoteControl: { label: "Remote control", icon: "monitor-cellphone", format: formatPermission },
};

export const POLICY_FIELD_NAMES = Object.keys(POLICY_FIELDS) as PolicyFieldName[];

export function formatPolicyField<Name extends PolicyFieldName>(
  name: Name,
  value: PolicyInput[Name],
  itemNames: ItemNames = {},
): string {
  return POLICY_FIELDS[name].format(value, itemNames);
}

/** Returns a short text for each setting that restricts or enables something. */
export function listPolicyHighlights(policy: PolicyInput): { name: PolicyFieldName; text: string }[] {
  const texts: [PolicyFieldName, string | false][] = [
    ["kioskMode", policy.kioskMode !== "off" && "Kiosk"],
    ["passcodeMinLength", policy.passcodeMinLength > 0 && `Passcode ${policy.passcodeMinLength}+`],
    ["lockTimeoutSec", `Locks after ${formatPolicyField("lockTimeoutSec", policy.lockTimeoutSec)}`],
    ["maxPatchAgeDays", policy.maxPatchAgeDays > 0 && `Patch within ${formatCount(policy.maxPatchAgeDays, "day")}`],
    ["cameraAllowed", !policy.cameraAllowed && "No camera"],
    ["usbTransferAllowed", !policy.usbTransferAllowed && "No USB transfer"],
    ["locationIntervalMin", policy.locationIntervalMin > 0 && "Location"],
    ["geofenceIds", policy.geofenceIds.length > 0 && formatCount(policy.geofenceIds.length, "geofence")],
    ["remoteControl", policy.remoteControl && "Remote control"],
  ];
  return texts.flatMap(([name, text]) => (text ? [{ name, text }] : []));
}

/** "Passcode 8+ · Locks after 2 minutes · No camera" */
export function summarizePolicy(policy: PolicyInput): string {
  return joinDetails(...listPolicyHighlights(policy).map(({ text }) => text));
}
