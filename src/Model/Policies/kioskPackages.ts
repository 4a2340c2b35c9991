import { constraints } from "../../Api/constraints.ts";
import type { Schemas } from "../../Api/types.ts";

export const MAX_KIOSK_PACKAGE_COUNT = constraints.PolicyInput.kioskPackages.maxItems;

/** Returns the message for `packageNames` that do not suit `mode`, or null. */
export function validateKioskPackages(packageNames: string[], mode: Schemas["KioskMode"]): string | null {
  if (mode === "off") return null;
  if (packageNames.length === 0) return mode === "single" ? "Choose the app." : "Add at least one app.";
  return mode === "single" && packageNames.length > 1 ? "Single app mode allows one app. Remove the others." : null;
}
