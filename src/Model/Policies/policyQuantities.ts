import { constraints } from "../../Api/constraints.ts";
import { formatCount } from "../Text/formatText.ts";
import { formatDuration } from "../Text/formatTime.ts";
import { MINUTE_MS, SECOND_MS } from "../timeUnits.ts";
import { normalizeTypedText } from "../Text/typedText.ts";
import { POLICY_FIELDS } from "./policyFields.ts";

export type QuantityName = "lockTimeoutSec" | "maxPatchAgeDays" | "locationIntervalMin";

/** `size` is in the unit of the API's field. */
export type QuantityUnit = { label: string; size: number };

type Quantity = {
  explanation: string;
  presets: number[];
  /** The range of a typed value. 0, where it turns the setting off, is a preset. */
  minimum: number;
  maximum: number;
  /** The first is the unit of the API's field. */
  units: [QuantityUnit, ...QuantityUnit[]];
  formatAmount(value: number): string;
};

const LIMITS = constraints.PolicyInput;

/** OpenAPI cannot express the gap between 0 (off) and this value. */
const MIN_LOCATION_INTERVAL_MIN = 5;

export const POLICY_QUANTITIES: Record<QuantityName, Quantity> = {
  lockTimeoutSec: {
    ...LIMITS.lockTimeoutSec,
    explanation: "The screen locks after this long without use.",
    presets: [15, 30, 60, 120, 300, 600, 1800],
    units: [
      { label: "Seconds", size: 1 },
      { label: "Minutes", size: 60 },
    ],
    formatAmount: (seconds) => formatDuration(seconds * SECOND_MS),
  },
  maxPatchAgeDays: {
    minimum: 1,
    maximum: LIMITS.maxPatchAgeDays.maximum,
    explanation: "A device with an older security patch is non-compliant.",
    presets: [0, 30, 60, 90, 180, 365],
    units: [{ label: "Days", size: 1 }],
    formatAmount: (days) => formatCount(days, "day"),
  },
  locationIntervalMin: {
    minimum: MIN_LOCATION_INTERVAL_MIN,
    maximum: LIMITS.locationIntervalMin.maximum,
    explanation: "Shorter intervals use more battery.",
    presets: [0, 5, 15, 30, 60, 120, 240],
    units: [
      { label: "Minutes", size: 1 },
      { label: "Hours", size: 60 },
    ],
    formatAmount: (minutes) => formatDuration(minutes * MINUTE_MS),
  },
};

/** "15 seconds to 30 minutes" */
export function formatQuantityRange(name: QuantityName): string {
  const { minimum, maximum, formatAmount } = POLICY_QUANTITIES[name];
  return `${formatAmount(minimum)} to ${formatAmount(maximum)}`;
}

/** Converts typed `text` in `unit` to the nearest whole value of the API's field. A comma is a decimal separator. */
export function parseQuantity(
  name: QuantityName,
  text: string,
  unit: QuantityUnit,
): { value: number } | { error: string } {
  const { minimum, maximum } = POLICY_QUANTITIES[name];
  const normalizedText = normalizeTypedText(text).replace(/\s/g, "").replace(",", ".");
  // Three decimals are refused, because "1,000" may mean a thousand.
  if (!/^-?(\d+|\d*\.\d{1,2})$/.test(normalizedText)) return { error: "Enter a number, such as 45." };
  const value = Math.round(Number(normalizedText) * unit.size);
  if (value >= minimum && value <= maximum) return { value };
  return { error: `${POLICY_FIELDS[name].label} must be from ${formatQuantityRange(name)}.` };
}
