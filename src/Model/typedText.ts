/** Soft hyphens and zero-width and directional characters, which come along when text is copied from a message. */
const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
/** Arabic-Indic and Persian digits, which those keyboards type and NFKC leaves unchanged. Each range starts at 0. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;

/** Removes invisible characters and converts full-width characters and eastern digits to ASCII. */
export function normalizeTypedText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(INVISIBLE_CHARACTERS, "")
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}
