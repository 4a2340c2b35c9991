import type { PasscodeState } from "../../src/Services/DeviceControl.ts";

/** Android rates a PIN as low if four digits in a row have a constant step, as in 4444, 1234 or 2468. */
function hasDigitSequence(pin: string): boolean {
  const digits = [...pin].map(Number);
  const steps = digits.slice(1).map((digit, index) => digit - Number(digits[index]));
  return steps.some((step, index) => step === steps[index + 1] && step === steps[index + 2]);
}

export function ratePasscode(passcode: string | null): PasscodeState["complexity"] {
  if (!passcode) return "none";
  const isPin = /^\d+$/.test(passcode);
  if (passcode.length < 4 || (isPin && hasDigitSequence(passcode))) return "low";
  return passcode.length >= (isPin ? 8 : 6) ? "high" : "medium";
}
