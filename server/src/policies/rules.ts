import { createValidationProblem } from "../http/problem.ts";
import type { PolicySettings } from "./schemas.ts";

/** Checks the rules that span several fields. `kioskExitPinHash` is the one that the policy would have. */
export function assertConsistentSettings(settings: PolicySettings, kioskExitPinHash: string | null): void {
  const { kioskMode, kioskPackages } = settings;
  const errors: { field: string; message: string }[] = [];
  if (kioskMode !== "off" && kioskExitPinHash === null) {
    errors.push({ field: "kioskExitPinHash", message: "is required while kioskMode is on" });
  }
  if (kioskMode !== "off" && kioskPackages.length === 0) {
    errors.push({ field: "kioskPackages", message: "must have at least one package while kioskMode is on" });
  }
  if (kioskMode === "single" && kioskPackages.length > 1) {
    errors.push({ field: "kioskPackages", message: "must have exactly one package while kioskMode is single" });
  }
  if (new Set(kioskPackages).size < kioskPackages.length) {
    errors.push({ field: "kioskPackages", message: "must not repeat a package" });
  }
  if (settings.geofenceIds.length > 0 && settings.locationIntervalMin === 0) {
    errors.push({ field: "geofenceIds", message: "must be empty while locationIntervalMin is 0" });
  }
  if (errors.length > 0) throw createValidationProblem(errors);
}
