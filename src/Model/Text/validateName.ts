import { formatCount } from "./formatText.ts";

type LengthLimit = { maxLength: number };

/** Returns the message for `text` that is too long, or null. */
export function validateLength(text: string, { maxLength }: LengthLimit): string | null {
  return text.length > maxLength ? `Use at most ${formatCount(maxLength, "character")}.` : null;
}

/** Returns the message for an invalid trimmed `name`, or null. */
export function validateName(name: string, limit: LengthLimit): string | null {
  return name === "" ? "Enter a name." : validateLength(name, limit);
}
