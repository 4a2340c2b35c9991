import { queryConstraints } from "../../Api/constraints.ts";

/** The server refuses a longer `search` parameter, on this list and on every other. */
export const MAX_SEARCH_LENGTH = queryConstraints.listDevices.search.maxLength;

/** Without letter case and accents. */
export function foldForSearch(text: string): string {
  // Hermes normalizes through Java, which is slow for 10,000 names and needless for ASCII.
  const isAscii = /^[ -~]*$/.test(text);
  return (isAscii ? text : text.normalize("NFKD").replace(/[\u0300-\u036f]/g, "")).toLowerCase();
}

/** Returns a predicate for texts that contain every word of `search`, whatever their case and accents. */
export function createSearchPredicate(search: string): (text: string) => boolean {
  const words = foldForSearch(search).split(/\s+/);
  return (text) => {
    const foldedText = foldForSearch(text);
    return words.every((word) => foldedText.includes(word));
  };
}

/** Shared, because `localeCompare` on Hermes creates a Java collator for every comparison. */
export const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** The items, by name, whose name holds every word of `search`. Case and accents do not matter. */
export function filterByName<Item extends { name: string }>(items: readonly Item[], search: string): Item[] {
  const matchesSearch = createSearchPredicate(search);
  return items
    .filter(({ name }) => matchesSearch(name))
    .sort((first, second) => nameCollator.compare(first.name, second.name));
}
