import { constraints } from "../../Api/constraints.ts";
import { formatNumber } from "../Text/formatText.ts";
import type { Coordinate } from "./geodesy.ts";
import { normalizeTypedText } from "../Text/typedText.ts";

/** `error` is text for the user. */
export type ParsedNumber = { value: number; error?: undefined } | { value?: undefined; error: string };

export type Axis = keyof Coordinate;

const AXES = {
  lat: { name: "latitude", example: "52.0907", hemispheres: "ns", limit: constraints.GeofenceInput.lat.maximum },
  lng: { name: "longitude", example: "5.1214", hemispheres: "ew", limit: constraints.GeofenceInput.lng.maximum },
};

/** Lower case, with ASCII digits, signs and separators, and without the direction marks that copied text can hold. */
function normalizeNumberText(text: string): string {
  // NFKC would turn the ordinal sign, which is often typed for degrees, into the letter o.
  return normalizeTypedText(text.replace(/º/g, "°"))
    .toLowerCase()
    .replace(/[−–—]/g, "-")
    .replace(/\u066b/g, ".")
    .replace(/[\u060c\u066c]/g, ",")
    .trim();
}

/** Reads decimal degrees with a point or a comma, and a sign or a hemisphere: "-33,92", "33.92° S". */
export function parseDegrees(text: string, axis: Axis): ParsedNumber {
  const { name, example, hemispheres, limit } = AXES[axis];
  const normalized = normalizeNumberText(text);
  if (normalized === "") return { error: `Enter a ${name}.` };
  const match = /^([nsew]?)\s*([+-]?)\s*([\d.,][\d.,;\s]*?)\s*°?\s*([nsew]?)$/.exec(normalized);
  if (!match) return { error: `Use decimal degrees, such as ${example}.` };

  const [, prefix = "", sign, digits = "", suffix = ""] = match;
  const hemisphere = prefix + suffix;
  if (!/^\d*[.,]?\d*$/.test(digits) || !/\d/.test(digits)) {
    return { error: `This can be read in more than one way. Enter one number, such as ${example}.` };
  }
  if (hemisphere.length > 1 || !hemispheres.includes(hemisphere)) {
    return { error: `A ${name} is ${[...hemispheres.toUpperCase()].join(" or ")}.` };
  }
  if (hemisphere && sign === "-") return { error: "Use a minus sign or a compass letter, not both." };
  const degrees = Number(digits.replace(",", "."));
  if (degrees > limit) return { error: `A ${name} is between -${limit} and ${limit}.` };
  const isNegative = sign === "-" || hemisphere === hemispheres.charAt(1);
  return { value: isNegative && degrees > 0 ? -degrees : degrees };
}

/** Reads both coordinates as map apps copy them: "52.09, 5.12" or "52,09; 5,12". Null unless there is one reading. */
export function parseCoordinatePair(text: string): Coordinate | null {
  const normalized = normalizeNumberText(text).replace(/^\((.*)\)$/, "$1");
  const readings = [...normalized.matchAll(/\s*[,;]\s*|\s+/g)].flatMap(({ index, 0: separator }) => {
    const parts = [normalized.slice(0, index), normalized.slice(index + separator.length)];
    // Requiring decimals on both sides keeps "52,09" one number.
    if (!parts.every((part) => /\d[.,]\d/.test(part))) return [];
    const { value: lat } = parseDegrees(parts[0] ?? "", "lat");
    const { value: lng } = parseDegrees(parts[1] ?? "", "lng");
    return lat === undefined || lng === undefined ? [] : [{ lat, lng }];
  });
  return readings.length === 1 ? (readings[0] ?? null) : null;
}

/** Reads whole metres, with or without thousands separators, or kilometres: "1,500", "1 500 m", "1,5 km". */
export function parseRadius(text: string): ParsedNumber {
  const { minimum, maximum } = constraints.GeofenceInput.radiusM;
  const normalized = normalizeNumberText(text).replace(/\s/g, "");
  const kilometres = /^(\d+(?:[.,]\d+)?)km$/.exec(normalized)?.[1];
  const metres = /^(\d+|\d{1,3}(?:[.,'’]\d{3})+)m?$/.exec(normalized)?.[1];
  if (kilometres === undefined && metres === undefined) return { error: "Enter whole metres, such as 250." };
  const value = kilometres
    ? Math.round(Number(kilometres.replace(",", ".")) * 1000)
    : Number(metres?.replace(/\D/g, ""));
  return value >= minimum && value <= maximum
    ? { value }
    : { error: `Use ${formatNumber(minimum)} to ${formatNumber(maximum)} metres.` };
}
