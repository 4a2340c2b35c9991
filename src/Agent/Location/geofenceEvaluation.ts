import { measureDistanceM, type GeoCircle } from "../../Model/geodesy.ts";
import type { LocationFix } from "../../Services/LocationProvider.ts";

export type Side = "inside" | "outside";

/** Where the device is relative to one circle. */
export type Presence = {
  /** Null until two fixes have agreed. */
  side: Side | null;
  /** The side of the latest conclusive fix, while it differs from `side`. */
  unconfirmedSide: Side | null;
};

export const UNKNOWN_PRESENCE: Presence = { side: null, unconfirmedSide: null };

/**
 * Returns null for a fix that is too inaccurate to tell. The band between the two conditions also keeps a device that
 * rests on the boundary from crossing it back and forth.
 */
export function classifyFix(circle: GeoCircle, fix: LocationFix): Side | null {
  const distanceM = measureDistanceM(circle, fix);
  if (distanceM - fix.accuracyM > circle.radiusM) return "outside";
  return distanceM <= circle.radiusM && fix.accuracyM <= circle.radiusM ? "inside" : null;
}

/** A side counts once two conclusive fixes in a row show it, so a single outlier changes nothing. */
export function advancePresence(presence: Presence, circle: GeoCircle, fix: LocationFix): Presence {
  const observedSide = classifyFix(circle, fix);
  if (observedSide === null) return presence;
  const isConfirmed = observedSide === presence.side || observedSide === presence.unconfirmedSide;
  return isConfirmed ? { side: observedSide, unconfirmedSide: null } : { ...presence, unconfirmedSide: observedSide };
}

/** Learning the side for the first time is not a crossing. */
export function findCrossingDirection(before: Presence, after: Presence): "enter" | "exit" | null {
  if (before.side === null || before.side === after.side) return null;
  return after.side === "inside" ? "enter" : "exit";
}

export function isPresenceSettled({ side, unconfirmedSide }: Presence): boolean {
  return side !== null && unconfirmedSide === null;
}
