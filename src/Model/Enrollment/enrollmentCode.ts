import { normalizeTypedText } from "../Text/typedText.ts";

export const ENROLLMENT_CODE_LENGTH = 8;

/** Removes the spaces and dashes that people type, and folds letter case and full-width characters. */
export function compactEnrollmentCode(typedCode: string): string {
  return normalizeTypedText(typedCode)
    .replace(/[\s\u2010-\u2015\u2212-]/g, "")
    .toUpperCase();
}

/** Returns the message for a mistyped code, or null. On the server it would count as a failed attempt. */
export function validateEnrollmentCode(typedCode: string): string | null {
  const code = compactEnrollmentCode(typedCode);
  if (code === "") return "Enter the token from your administrator.";
  if (!/^[\dA-Z]+$/.test(code)) return "A token has only digits and the letters A to Z.";
  return code.length === ENROLLMENT_CODE_LENGTH
    ? null
    : `A token has ${ENROLLMENT_CODE_LENGTH} characters; this one has ${code.length}.`;
}

/** Gives every spelling of one token the same text. Like the server, it reads O as 0 and I or L as 1. */
export function normalizeEnrollmentCode(typedCode: string): string {
  return compactEnrollmentCode(typedCode).replace(/O/g, "0").replace(/[IL]/g, "1");
}

/** "7K4M Q9XD" */
export function formatEnrollmentCode(code: string): string {
  return `${code.slice(0, 4)} ${code.slice(4)}`;
}
