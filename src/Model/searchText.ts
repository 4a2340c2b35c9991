/** Without letter case and accents. */
export function foldForSearch(text: string): string {
  // Hermes normalizes through Java, which is slow for 10,000 names and needless for ASCII.
  const isAscii = /^[ -~]*$/.test(text);
  return (isAscii ? text : text.normalize("NFKD").replace(/[\u0300-\u036f]/g, "")).toLowerCase();
}
