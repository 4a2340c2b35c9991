import type { Schemas } from "../../Api/types.ts";
import type { PasscodeState } from "../../Services/DeviceControl.ts";

/** The lengths that each of Android's complexity levels allows. A pattern counts as `low` and has no length. */
const LENGTH_RANGES: Record<PasscodeState["complexity"], { shortest: number; longest: number }> = {
  none: { shortest: 0, longest: 0 },
  low: { shortest: 0, longest: Infinity },
  medium: { shortest: 4, longest: 7 },
  high: { shortest: 6, longest: Infinity },
};

export function determinePasscodeStatus(passcode: PasscodeState, minLength: number): Schemas["PasscodeStatus"] {
  if (minLength === 0) return "sufficient";
  if (passcode.complexity === "none") return "insufficient";
  if (passcode.meetsMinimum !== null) return passcode.meetsMinimum ? "sufficient" : "insufficient";

  const { shortest, longest } = LENGTH_RANGES[passcode.complexity];
  if (shortest >= minLength) return "sufficient";
  return longest < minLength ? "insufficient" : "unverifiable";
}
