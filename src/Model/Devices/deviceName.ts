import { constraints } from "../../Api/constraints.ts";
import { validateName } from "../Text/validateName.ts";
import { normalizeTypedText } from "../Text/typedText.ts";

/** Returns the message for an invalid trimmed `name`, or null. */
export function validateDeviceName(name: string): string | null {
  return validateName(name, constraints.DeviceUpdate.name);
}

function normalizeName(name: string): string {
  return normalizeTypedText(name).replace(/[‘’]/g, "'").replace(/\s+/g, " ").trim().toLowerCase();
}

/** Ignores what a phone keyboard changes by itself: letter case, spacing and the shape of apostrophes. */
export function matchesDeviceName(typedName: string, deviceName: string): boolean {
  return normalizeName(typedName) === normalizeName(deviceName);
}
