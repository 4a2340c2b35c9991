import { measureDistanceM, type GeoCircle } from "../../Model/Location/geodesy.ts";
import type { LocationFix } from "../../Services/LocationProvider.ts";

export type Side = "inside" | "outside";

/** Where the device is relative to one circle. */
export type Presence = {
  /** Null until two fixes have agreed. */
  side: Side | null;
  /** The side of the latest conclusive fix, while it differs from `side`. */
  unconfirmedSide: Side | null;
  /** The inconclusive fixes since the latest conclusive one, up to `MAX_INCONCLUSIVE_FIX_COUNT`. */
  inconclusiveFixCount: number;
};

/**
 * After this many an unconfirmed side is dropped. Indoors few fixes are conclusive, so two outliers that are hours
 * apart would otherwise confirm each other, and asking for more fixes would drain the battery.
 */
export const MAX_INCONCLUSIVE_FIX_COUNT = 6;

export const UNKNOWN_PRESENCE: Presence = { side: null, unconfirmedSide: null, inconclusiveFixCount: 0 };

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
  if (observedSide === null) {
    const inconclusiveFixCount = Math.min(presence.inconclusiveFixCount + 1, MAX_INCONCLUSIVE_FIX_COUNT);
    const unconfirmedSide = inconclusiveFixCount < MAX_INCONCLUSIVE_FIX_COUNT ? presence.unconfirmedSide : null;
    return { side: presence.side, unconfirmedSide, inconclusiveFixCount };
  }
  const isConfirmed = observedSide === presence.side || observedSide === presence.unconfirmedSide;
  return isConfirmed
    ? { side: observedSide, unconfirmedSide: null, inconclusiveFixCount: 0 }
    : { side: presence.side, unconfirmedSide: observedSide, inconclusiveFixCount: 0 };
}

/** Learning the side for the first time is not a crossing. */
export function findCrossingDirection(before: Presence, after: Presence): "enter" | "exit" | null {
  if (before.side === null || before.side === after.side) return null;
  return after.side === "inside" ? "enter" : "exit";
}

export function isAwaitingFix({ side, unconfirmedSide, inconclusiveFixCount }: Presence): boolean {
  return (side === null || unconfirmedSide !== null) && inconclusiveFixCount < MAX_INCONCLUSIVE_FIX_COUNT;
}
