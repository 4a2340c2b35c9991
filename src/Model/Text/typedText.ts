/** Soft hyphens and zero-width and directional characters, which come along when text is copied from a message. */
const INVISIBLE_CHARACTERS = /[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
/** The zeros of the Arabic, Persian, Devanagari, Bengali and Thai digits, which NFKC leaves unchanged. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50];

function convertDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint < candidate + 10);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Removes invisible characters and converts full-width characters and the digits of other scripts to ASCII. */
export function normalizeTypedText(text: string): string {
  return [...text.normalize("NFKC").replace(INVISIBLE_CHARACTERS, "")].map(convertDigit).join("");
}
