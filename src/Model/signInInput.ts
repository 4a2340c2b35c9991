import { constraints } from "../Api/constraints.ts";
import { normalizeTypedText } from "./Text/typedText.ts";

export const SIGN_IN_CODE_LENGTH = 6;

const EMAIL_LIMITS = constraints.SignInCodeRequest.email;
const EMBEDDED_CODE_PATTERN = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

export function normalizeEmail(input: string): string {
  return normalizeTypedText(input).trim().toLowerCase();
}

/** Returns the message for an invalid address, or null. */
export function validateEmail(input: string): string | null {
  const email = normalizeEmail(input);
  if (email === "") return "Enter an e-mail address.";
  if (email.length > EMAIL_LIMITS.maxLength) return `An address has at most ${EMAIL_LIMITS.maxLength} characters.`;
  return new RegExp(EMAIL_LIMITS.pattern).test(email) ? null : "That isn’t a complete address, such as it@example.com.";
}

/** Returns the code within typed or pasted text, such as the e-mail's subject, or else the digits typed so far. */
export function extractSignInCode(input: string): string {
  const text = normalizeTypedText(input);
  const match = EMBEDDED_CODE_PATTERN.exec(text);
  return match ? `${match[1]}${match[2]}` : text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}
