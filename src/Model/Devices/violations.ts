import type { Device, Policy, Violation } from "../../Api/types.ts";
import { formatCount } from "../Text/formatText.ts";
import { formatDate } from "../Text/formatTime.ts";

/** In lower case, to fit within a sentence. */
export const VIOLATION_NAMES: Record<Violation, string> = {
  passcode: "passcode",
  patch: "security patch",
  policy: "policy not applied",
  "capability:notifications": "notifications",
  "capability:location": "location access",
  "capability:allFiles": "all-files access",
  "capability:accessibility": "accessibility service",
  "capability:deviceAdmin": "device administration",
  "capability:deviceOwner": "not fully managed",
};

/** The name of a single violation, or the count of several. */
export function summarizeViolations(violations: readonly Violation[]): string {
  const [first] = violations;
  return first && violations.length === 1 ? VIOLATION_NAMES[first] : formatCount(violations.length, "violation");
}

type ViolatingDevice = Pick<Device, "passcodeStatus" | "patchDate"> & {
  policy: Pick<Policy, "name" | "version" | "passcodeMinLength" | "maxPatchAgeDays">;
  /** While a geofence enforces one, its passcode minimum replaces that of `policy`. */
  alternatePolicy?: { policyName: string; passcodeMinLength: number } | null;
};

/** Tells an administrator what the policy requires and how to fix `violation`. */
export function describeViolationFix(violation: Violation, device: ViolatingDevice, now: number): string {
  const { policy } = device;
  switch (violation) {
    case "passcode": {
      const { policyName, passcodeMinLength } = device.alternatePolicy ?? { ...policy, policyName: policy.name };
      const rule = `${policyName} needs at least ${formatCount(passcodeMinLength, "character")}.`;
      return device.passcodeStatus === "insufficient"
        ? `${rule} Ask the device user to set a longer passcode.`
        : `${rule} Android confirms the length only on a fully managed device that has been unlocked since it started.`;
    }
    case "patch": {
      const patch = device.patchDate
        ? `Its patch is from ${formatDate(device.patchDate, now)}`
        : "It reports no patch date";
      return `${patch}, and ${policy.name} allows ${formatCount(policy.maxPatchAgeDays, "day")}. Ask the device user to install system updates.`;
    }
    case "policy":
      return `Version ${policy.version} of ${policy.name} is not on the device yet. It is sent when the device connects.`;
    case "capability:location":
      return `${policy.name} needs this permission, and Location turned on. Ask the device user to open Tetherline and tap Grant.`;
    case "capability:deviceOwner":
      return `${policy.name} has rules that need a fully managed device. Reset the device and enroll it during setup, or assign another policy.`;
    default:
      return `${policy.name} needs this permission. Ask the device user to open Tetherline and tap Grant.`;
  }
}
