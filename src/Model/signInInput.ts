import { constraints } from "../Api/constraints.ts";

export const SIGN_IN_CODE_LENGTH = 6;

const EMAIL_LIMITS = constraints.SignInCodeRequest.email;
/** Arabic-Indic and Persian digits, which those keyboards type and NFKC leaves unchanged. Each range starts at 0. */
const EASTERN_DIGIT_PATTERN = /[\u0660-\u0669\u06F0-\u06F9]/g;
const EMBEDDED_CODE_PATTERN = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

export function normalizeEmail(input: string): string {
  return input.normalize("NFKC").trim().toLowerCase();
}

/** A react-hook-form `validate` rule. */
export function validateEmail(input: string): true | string {
  const email = normalizeEmail(input);
  if (email === "") return "Enter an e-mail address.";
  if (email.length > EMAIL_LIMITS.maxLength) return `An address has at most ${EMAIL_LIMITS.maxLength} characters.`;
  return new RegExp(EMAIL_LIMITS.pattern).test(email) || "That isn’t a complete address, such as it@example.com.";
}

/** Returns the code within typed or pasted text, such as the e-mail's subject, or else the digits typed so far. */
export function extractSignInCode(input: string): string {
  const text = input.normalize("NFKC").replace(EASTERN_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16));
  const match = EMBEDDED_CODE_PATTERN.exec(text);
  return match ? `${match[1]}${match[2]}` : text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}
