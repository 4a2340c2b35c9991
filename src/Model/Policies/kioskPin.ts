import type { Cryptography } from "../../Services/Cryptography.ts";
import { normalizeTypedText } from "../Text/typedText.ts";

export const PIN_LIMITS = { minLength: 4, maxLength: 12 };

const SALT_BYTE_COUNT = 16;

/** Converts the digits of other scripts and drops separators, since the PIN pad has only 0 to 9. */
export function normalizePin(input: string): string {
  return normalizeTypedText(input).replace(/[\s-]/g, "");
}

/** Returns the message for an invalid PIN, or null. */
export function validatePin(input: string): string | null {
  const pin = normalizePin(input);
  if (/\D/.test(pin)) return "Use digits only.";
  const { minLength, maxLength } = PIN_LIMITS;
  return pin.length < minLength || pin.length > maxLength ? `Use ${minLength} to ${maxLength} digits.` : null;
}

async function hashWithSalt(cryptography: Cryptography, salt: string, pin: string): Promise<string> {
  return `${salt}:${await cryptography.computeSha256(`${salt}:${pin}`)}`;
}

/** Returns a new salt and the digest, in hexadecimal and joined by a colon. */
export function hashPin(cryptography: Cryptography, pin: string): Promise<string> {
  return hashWithSalt(cryptography, cryptography.createRandomHex(SALT_BYTE_COUNT), pin);
}

export async function verifyPin(cryptography: Cryptography, pin: string, pinHash: string): Promise<boolean> {
  const [salt = ""] = pinHash.split(":");
  return (await hashWithSalt(cryptography, salt, pin)) === pinHash;
}
