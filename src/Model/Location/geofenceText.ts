import type { Policy, Schemas } from "../../Api/types.ts";
import { formatDistance } from "./formatLocation.ts";
import { formatCount, formatList, joinDetails } from "../Text/formatText.ts";
import type { IconName } from "../iconName.ts";

type Geofence = Schemas["Geofence"];
type Crossing = Pick<Schemas["ReportedCrossing"], "direction" | "geofenceName" | "outcome">;

export const GEOFENCE_ACTIONS: Record<Geofence["action"], { label: string; description: string; icon: IconName }> = {
  alert: { label: "Alert", description: "Tells the administrators", icon: "bell-outline" },
  lock: { label: "Lock", description: "Locks the screen, even offline", icon: "lock-outline" },
  altPolicy: {
    label: "Switch policy",
    description: "Lasts until the device crosses back",
    icon: "shield-sync-outline",
  },
};

/** "Lock on leaving · 500 m" */
export function describeGeofence({ action, trigger, radiusM }: Geofence): string {
  const rule = `${GEOFENCE_ACTIONS[action].label} on ${trigger === "exit" ? "leaving" : "entering"}`;
  return joinDetails(rule, formatDistance(radiusM));
}

export function listPoliciesWithGeofence(policies: readonly Policy[], geofenceId: string | undefined): Policy[] {
  return policies.filter(({ geofenceIds }) => geofenceIds.some((id) => id === geofenceId));
}

/** Names up to two policies and counts more. */
export function formatPolicyNames(policies: readonly Policy[]): string {
  return policies.length > 2
    ? formatCount(policies.length, "policy", "policies")
    : formatList(policies.map(({ name }) => name));
}

const FAILURE_TEXTS: Partial<Record<Crossing["outcome"], string>> = {
  lockFailed: ", but could not be locked",
  policyFailed: ", but could not switch its policy",
};

/** "left Depot" or "entered Depot, but could not be locked" */
export function describeCrossing({ direction, geofenceName, outcome }: Crossing): string {
  return `${direction === "exit" ? "left" : "entered"} ${geofenceName}${FAILURE_TEXTS[outcome] ?? ""}`;
}
