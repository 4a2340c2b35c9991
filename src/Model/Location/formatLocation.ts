import { formatNumber } from "../Text/formatText.ts";
import type { Coordinate } from "./geodesy.ts";

/** Five decimals are about one metre. */
export const COORDINATE_DECIMAL_COUNT = 5;

/** "250 m", "1.25 km" or "120 km". */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.round(distanceM);
  return roundedM < 1000 ? `${roundedM} m` : `${formatNumber(Number((roundedM / 1000).toPrecision(3)))} km`;
}

/** "51.92250° N, 4.47917° E" */
export function formatCoordinate({ lat, lng }: Coordinate): string {
  const formatDegrees = (degrees: number) => `${Math.abs(degrees).toFixed(COORDINATE_DECIMAL_COUNT)}°`;
  return `${formatDegrees(lat)} ${lat < 0 ? "S" : "N"}, ${formatDegrees(lng)} ${lng < 0 ? "W" : "E"}`;
}

/** "within 12 m" */
export function formatAccuracy(accuracyM: number): string {
  return `within ${formatDistance(Math.max(accuracyM, 1))}`;
}
