/** Reads a token as the server does: case, spaces and dashes do not matter, O is 0, and I and L are 1. */
export function normalizeEnrollmentCode(typedCode: string): string {
  return typedCode
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s\u2010-\u2015-]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
}
