import { randomInt } from "node:crypto";

/** Crockford base32, which leaves out the letters that people confuse with digits. */
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const CODE_LENGTH = 8;

export function generateEnrollmentCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join("");
}

/** Ignores letter case, spaces and dashes, and reads O as 0 and I or L as 1. */
export function normalizeEnrollmentCode(typedCode: string): string {
  return typedCode
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s\p{Pd}]/gu, "")
    .replaceAll("O", "0")
    .replace(/[IL]/g, "1");
}
