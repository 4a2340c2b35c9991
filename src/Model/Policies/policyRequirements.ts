import type { PolicyInput } from "../../Api/policies.ts";
import type { Capability, Schemas } from "../../Api/types.ts";
import { formatCount, formatList } from "../Text/formatText.ts";

export type MissingCapabilityCounts = Schemas["MissingCapabilityCounts"];

type RequiredCapability = keyof MissingCapabilityCounts;

type Requirement = {
  capability: RequiredCapability;
  /** Names the settings within a sentence. */
  subject: string;
  text: string;
  isUsed(input: PolicyInput): boolean;
};

const CAPABILITY_NOUNS: Record<RequiredCapability, string> = {
  deviceOwner: "full management",
  deviceAdmin: "device administration",
  location: "location access",
  accessibility: "the accessibility service",
};

/** What a device needs in order to enforce each group of settings. */
const POLICY_REQUIREMENTS = {
  passcode: {
    capability: "deviceOwner",
    subject: "the passcode length",
    text: "A passcode length needs a fully managed device.",
    isUsed: (input) => input.passcodeMinLength > 0,
  },
  lockTimeout: {
    capability: "deviceAdmin",
    subject: "the screen lock timeout",
    text: "The screen lock timeout needs device administration.",
    isUsed: () => true,
  },
  hardware: {
    capability: "deviceOwner",
    subject: "hardware rules",
    text: "Blocking hardware needs a fully managed device.",
    isUsed: (input) => !input.cameraAllowed || !input.usbTransferAllowed,
  },
  kiosk: {
    capability: "deviceOwner",
    subject: "kiosk mode",
    text: "Kiosk mode needs a fully managed device.",
    isUsed: (input) => input.kioskMode !== "off",
  },
  location: {
    capability: "location",
    subject: "location reporting",
    text: "Location reporting needs location access.",
    isUsed: (input) => input.locationIntervalMin > 0,
  },
  remoteControl: {
    capability: "accessibility",
    subject: "remote control",
    text: "Remote control needs the accessibility service.",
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
  return deviceCount > 0 ? `${text}\n${formatCount(deviceCount, "assigned device")} can’t enforce it.` : text;
}

export function isRequirementUsed(name: RequirementName, input: PolicyInput): boolean {
  return POLICY_REQUIREMENTS[name].isUsed(input);
}

/** Returns one sentence for each capability that `input` needs and some assigned devices lack. */
export function listEnforcementWarnings(input: PolicyInput, counts: MissingCapabilityCounts): string[] {
  const usedRequirements = Object.values(POLICY_REQUIREMENTS).filter(({ isUsed }) => isUsed(input));
  const capabilities = [...new Set(usedRequirements.map(({ capability }) => capability))];
  return capabilities
    .filter((capability) => counts[capability] > 0)
    .map((capability) => {
      const subjects = usedRequirements
        .filter((other) => other.capability === capability)
        .map(({ subject }) => subject);
      const devices = formatCount(counts[capability], "assigned device");
      return `Without ${CAPABILITY_NOUNS[capability]}, ${devices} can’t enforce ${formatList(subjects)}.`;
    });
}

/** Says which settings of `input` a device with `capabilities` cannot enforce. */
export function listUnenforceableSettings(input: PolicyInput, capabilities: readonly Capability[]): string[] {
  return Object.values(POLICY_REQUIREMENTS)
    .filter(({ capability, isUsed }) => isUsed(input) && !capabilities.includes(capability))
    .map(({ text }) => `${text} This device can’t enforce it.`);
}
