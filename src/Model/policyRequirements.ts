import type { PolicyInput } from "../Api/policies.ts";
import type { Capability, Schemas } from "../Api/types.ts";
import { formatCount } from "./formatText.ts";

export type MissingCapabilityCounts = Schemas["MissingCapabilityCounts"];

type Requirement = { capability: keyof MissingCapabilityCounts; text: string; isUsed(input: PolicyInput): boolean };

/** What a device needs in order to enforce each group of settings. */
const POLICY_REQUIREMENTS = {
  passcode: {
    capability: "deviceOwner",
    text: "A passcode length needs a fully managed device.",
    isUsed: (input) => input.passcodeMinLength > 0,
  },
  lockTimeout: {
    capability: "deviceAdmin",
    text: "The screen lock timeout needs device administration.",
    isUsed: () => true,
  },
  hardware: {
    capability: "deviceOwner",
    text: "Blocking hardware needs a fully managed device.",
    isUsed: (input) => !input.cameraAllowed || !input.usbTransferAllowed,
  },
  kiosk: {
    capability: "deviceOwner",
    text: "Kiosk mode needs a fully managed device.",
    isUsed: (input) => input.kioskMode !== "off",
  },
  location: {
    capability: "location",
    text: "Location reporting needs location access on the device.",
    isUsed: (input) => input.locationIntervalMin > 0,
  },
  remoteControl: {
    capability: "accessibility",
    text: "Remote control needs the accessibility service on the device.",
    isUsed: (input) => input.remoteControl,
  },
} satisfies Record<string, Requirement>;

export type RequirementName = keyof typeof POLICY_REQUIREMENTS;

export function countDevicesMissingCapability(
  name: RequirementName,
  counts: MissingCapabilityCounts | undefined,
): number {
  return counts?.[POLICY_REQUIREMENTS[name].capability] ?? 0;
}

export function describeRequirement(name: RequirementName, counts: MissingCapabilityCounts | undefined): string {
  const { text } = POLICY_REQUIREMENTS[name];
  const deviceCount = countDevicesMissingCapability(name, counts);
  return deviceCount > 0 ? `${text} ${formatCount(deviceCount, "assigned device")} can’t enforce it.` : text;
}

/** Returns the requirements that `input` has and some assigned devices lack. */
export function listUnmetRequirements(
  input: PolicyInput,
  counts: MissingCapabilityCounts | undefined,
): RequirementName[] {
  const names = Object.keys(POLICY_REQUIREMENTS) as RequirementName[];
  return names.filter(
    (name) => POLICY_REQUIREMENTS[name].isUsed(input) && countDevicesMissingCapability(name, counts) > 0,
  );
}

/** Says which settings of `input` a device with `capabilities` cannot enforce. */
export function listUnenforceableSettings(input: PolicyInput, capabilities: readonly Capability[]): string[] {
  return Object.values(POLICY_REQUIREMENTS)
    .filter(({ capability, isUsed }) => isUsed(input) && !capabilities.includes(capability))
    .map(({ text }) => `${text} This device can’t enforce it.`);
}
