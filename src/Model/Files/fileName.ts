import { formatCount, formatList } from "../Text/formatText.ts";

/** The limit of Android's file systems, in UTF-8. */
const MAX_NAME_BYTES = 255;
/** The agent writes an upload under this name before it gives it the real one. */
export const PARTIAL_FILE_NAME = ".tetherline-upload.part";

const FORBIDDEN_CHARACTERS = /["*/:<>?\\|]/g;
/** Control characters, and halves of a surrogate pair, which UTF-8 cannot encode. */
const UNPRINTABLE_CHARACTERS = /[\p{Cc}\p{Cs}]/u;
/** A longer suffix is part of the name, as in "Minutes v2.final approved". */
const EXTENSION = /(?!^)(\.tar)?\.[a-z\d]{1,8}$/i;

export type NameProblem = "empty" | "reserved" | "forbiddenCharacter" | "unprintableCharacter" | "tooLong";

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Returns why Android would refuse `name` for a file or directory, or null. */
export function findNameProblem(name: string): NameProblem | null {
  if (name.trim() === "") return "empty";
  if ([".", "..", PARTIAL_FILE_NAME].includes(name.toLowerCase())) return "reserved";
  if (name.search(FORBIDDEN_CHARACTERS) >= 0) return "forbiddenCharacter";
  if (UNPRINTABLE_CHARACTERS.test(name)) return "unprintableCharacter";
  return countBytes(name) > MAX_NAME_BYTES ? "tooLong" : null;
}

/** Returns the text that a user sees for an invalid `name`, or null if it is valid. */
export function describeNameProblem(name: string): string | null {
  switch (findNameProblem(name)) {
    case "empty":
      return "Enter a name.";
    case "reserved":
      return `The name “${name}” is reserved. Choose another one.`;
    case "forbiddenCharacter": {
      const characters = [...new Set(name.match(FORBIDDEN_CHARACTERS))].map((character) => `“${character}”`);
      return `Android doesn’t allow ${formatList(characters)} in a name.`;
    }
    case "unprintableCharacter":
      return "The name has a line break or another invisible character. Type it again.";
    case "tooLong": {
      const excessCount = [...name].length - [...truncateToBytes(name, MAX_NAME_BYTES)].length;
      return `The name is too long. Shorten it by ${formatCount(excessCount, "character")}.`;
    }
    case null:
      return null;
  }
}

/** Returns the form in which shared storage compares names: without letter case and with composed accents. */
export function foldName(name: string): string {
  return name.normalize("NFC").toLowerCase();
}

export function isSameName(first: string, second: string): boolean {
  return foldName(first) === foldName(second);
}

/** ".pdf" or ".tar.gz"; empty for a name without one, such as ".nomedia". */
export function getExtension(name: string): string {
  return EXTENSION.exec(name)?.[0] ?? "";
}

function truncateToBytes(text: string, maxBytes: number): string {
  let result = "";
  let byteCount = 0;
  for (const character of text) {
    byteCount += countBytes(character);
    if (byteCount > maxBytes) break;
    result += character;
  }
  return result;
}

/** "report (2).pdf". The stem is shortened if the number would make the name too long. */
export function createNumberedName(name: string, kind: "file" | "directory", copyNumber: number): string {
  const extension = kind === "file" ? getExtension(name) : "";
  const suffix = ` (${copyNumber})${extension}`;
  const stem = name.slice(0, name.length - extension.length);
  return truncateToBytes(stem, MAX_NAME_BYTES - countBytes(suffix)) + suffix;
}
