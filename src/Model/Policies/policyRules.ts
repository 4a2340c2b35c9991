import type { AgentPolicy, Capability, Violation } from "../../Api/types.ts";
import { formatCount } from "../Text/formatText.ts";
import { formatDuration, formatInterval } from "../Text/formatTime.ts";
import { MINUTE_MS, SECOND_MS } from "../timeUnits.ts";
import type { IconName } from "../iconName.ts";

type RuleDefinition = {
  icon: IconName;
  /** Returns the rule in the device user's words, or null if `policy` does not set it. */
  describe(policy: AgentPolicy): string | null;
  /** Without this capability the device cannot enforce the rule. */
  capability?: Capability;
  /** The violation that is reported when the device does not meet the rule. */
  violation?: Violation;
};

const RULE_DEFINITIONS: RuleDefinition[] = [
  {
    icon: "form-textbox-password",
    capability: "deviceOwner",
    violation: "passcode",
    describe: ({ passcodeMinLength }) =>
      passcodeMinLength > 0 ? `The passcode needs at least ${formatCount(passcodeMinLength, "character")}` : null,
  },
  {
    icon: "timer-lock-outline",
    capability: "deviceAdmin",
    describe: ({ lockTimeoutSec }) =>
      `The screen locks after ${formatDuration(lockTimeoutSec * SECOND_MS)} without use`,
  },
  {
    icon: "update",
    violation: "patch",
    describe: ({ maxPatchAgeDays }) =>
      maxPatchAgeDays > 0 ? `The security patch may be at most ${formatCount(maxPatchAgeDays, "day")} old` : null,
  },
  {
    icon: "camera-off-outline",
    capability: "deviceOwner",
    describe: ({ cameraAllowed }) => (cameraAllowed ? null : "The camera may not be used"),
  },
  {
    icon: "usb",
    capability: "deviceOwner",
    describe: ({ usbTransferAllowed }) => (usbTransferAllowed ? null : "Files may not be transferred over USB"),
  },
  {
    icon: "cellphone-lock",
    capability: "deviceOwner",
    describe: ({ kioskMode, kioskPackages }) =>
      kioskMode === "off" ? null : `Only ${formatCount(kioskPackages.length, "chosen app")} may be used`,
  },
  {
    icon: "map-marker-outline",
    capability: "location",
    describe: ({ locationIntervalMin }) =>
      locationIntervalMin > 0
        ? `The location is reported every ${formatInterval(locationIntervalMin * MINUTE_MS)}`
        : null,
  },
  {
    icon: "map-marker-radius-outline",
    capability: "location",
    describe: ({ geofenceIds, locationIntervalMin }) =>
      geofenceIds.length > 0 && locationIntervalMin > 0
        ? `Crossing the edge of ${formatCount(geofenceIds.length, "set area")} can alert administrators, lock the screen or change these rules`
        : null,
  },
  {
    icon: "monitor-cellphone",
    capability: "accessibility",
    describe: ({ remoteControl }) => (remoteControl ? "Administrators may ask to view and control the screen" : null),
  },
];

export type PolicyRule = { icon: IconName; text: string } & (
  { status: "inEffect" | "notMet" } | { status: "notEnforced"; missingCapability: Capability }
);

type DeviceFacts = { capabilities: readonly Capability[]; violations: readonly Violation[] };

/** Lists the rules that `policy` sets, each with its status on a device with these capabilities and violations. */
export function listPolicyRules(policy: AgentPolicy, { capabilities, violations }: DeviceFacts): PolicyRule[] {
  return RULE_DEFINITIONS.flatMap(({ icon, describe, capability, violation }): PolicyRule[] => {
    const text = describe(policy);
    if (text === null) return [];
    if (capability && !capabilities.includes(capability)) {
      return [{ icon, text, status: "notEnforced", missingCapability: capability }];
    }
    return [{ icon, text, status: violation && violations.includes(violation) ? "notMet" : "inEffect" }];
  });
}
