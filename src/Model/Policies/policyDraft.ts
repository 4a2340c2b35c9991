import type { PolicyInput, PolicyVersion } from "../../Api/policies.ts";
import type { Schemas } from "../../Api/types.ts";
import { POLICY_FIELD_NAMES, type PolicyFieldName } from "./policyFields.ts";

/** Restricts nothing that needs a fully managed device. */
export const NEW_POLICY_INPUT: PolicyInput = {
  name: "",
  passcodeMinLength: 0,
  lockTimeoutSec: 300,
  maxPatchAgeDays: 0,
  cameraAllowed: true,
  usbTransferAllowed: true,
  kioskMode: "off",
  kioskPackages: [],
  kioskExitPinHash: null,
  locationIntervalMin: 0,
  geofenceIds: [],
  remoteControl: false,
};

function pickFields(input: PolicyInput, names: PolicyFieldName[]): Partial<PolicyInput> {
  return Object.fromEntries(names.map((name) => [name, input[name]]));
}

/** Drops every property that is not edited. The PIN hash is null, which keeps the saved PIN. */
export function toPolicyInput(settings: Schemas["PolicySettings"]): PolicyInput {
  return { ...NEW_POLICY_INPUT, ...pickFields(settings, POLICY_FIELD_NAMES), kioskExitPinHash: null };
}

/** Ignores spaces around a text and the order of geofences. The order of kiosk apps is their order in the launcher. */
function toComparable(input: PolicyInput, name: PolicyFieldName): unknown {
  const value = name === "geofenceIds" ? [...input.geofenceIds].sort() : input[name];
  if (Array.isArray(value)) return value.join();
  return typeof value === "string" ? value.trim() : (value ?? null);
}

export function listChangedFields(before: PolicyInput, after: PolicyInput): PolicyFieldName[] {
  return POLICY_FIELD_NAMES.filter((name) => toComparable(before, name) !== toComparable(after, name));
}

/** Applies to `latest` only what `draft` changed in `base`, so that the other changes in `latest` survive. */
export function rebaseDraft(base: PolicyInput, draft: PolicyInput, latest: PolicyInput): PolicyInput {
  return { ...latest, ...pickFields(draft, listChangedFields(base, draft)) };
}

/** Returns the fields that `draft` and `latest` both changed, to different values. */
export function listConflictingFields(base: PolicyInput, draft: PolicyInput, latest: PolicyInput): PolicyFieldName[] {
  const overwrittenFields = listChangedFields(latest, rebaseDraft(base, draft, latest));
  return listChangedFields(base, latest).filter((name) => overwrittenFields.includes(name));
}

/** A console never receives a PIN hash, so this value stands for a saved PIN in a comparison. */
const UNREADABLE_PIN_HASH = "unreadable";

/** Returns `settings` for comparison with an earlier version, never for saving. */
export function toComparedInput({
  settings,
  isPinChanged,
}: Pick<PolicyVersion, "settings" | "isPinChanged">): PolicyInput {
  return { ...toPolicyInput(settings), kioskExitPinHash: isPinChanged ? UNREADABLE_PIN_HASH : null };
}
