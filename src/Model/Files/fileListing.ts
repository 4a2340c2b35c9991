import type { Schemas } from "../../Api/types.ts";
import { getExtension, isSameName } from "./fileName.ts";
import { formatByteSize, joinDetails } from "../Text/formatText.ts";
import { formatDateTime, formatDay } from "../Text/formatTime.ts";
import type { IconName } from "../iconName.ts";
import type { ColorName } from "../theme.ts";
import { createSearchPredicate, foldForSearch } from "../Text/searchText.ts";

export type FileEntry = Schemas["FileEntry"];

export type SortOrder = { field: "name" | "size" | "date"; isDescending: boolean };

/** Wide enough for a timestamp in microseconds. */
const SORTED_NUMBER_WIDTH = 20;

/** Orders "scan 2" before "scan 10". One key for each name is far cheaper on Hermes than `Intl.Collator`. */
function createSortKey(name: string): string {
  return foldForSearch(name).replace(/\d+/g, (digits) => digits.padStart(SORTED_NUMBER_WIDTH, "0"));
}

/** Directories come first in every order. Entries that are equal in `field` are ordered by name. */
export function sortEntries(entries: readonly FileEntry[], { field, isDescending }: SortOrder): FileEntry[] {
  const direction = isDescending ? -1 : 1;
  const keyedEntries = entries.map((entry) => ({
    entry,
    kindRank: entry.kind === "directory" ? 0 : 1,
    value: { name: 0, size: entry.sizeBytes, date: entry.modifiedAt }[field],
    nameKey: createSortKey(entry.name),
  }));
  keyedEntries.sort((first, second) => {
    const nameOrder = Number(first.nameKey > second.nameKey) - Number(first.nameKey < second.nameKey);
    const fieldOrder = field === "name" ? nameOrder : first.value - second.value;
    return first.kindRank - second.kindRank || direction * fieldOrder || nameOrder;
  });
  return keyedEntries.map(({ entry }) => entry);
}

/** Keeps the entries whose name has every word of `filterText`. */
export function filterEntries(entries: FileEntry[], filterText: string): FileEntry[] {
  if (filterText.trim() === "") return entries;
  const matchesFilter = createSearchPredicate(filterText);
  return entries.filter(({ name }) => matchesFilter(name));
}

/** Returns the entry that `name` would collide with on the device. */
export function findConflictingEntry(entries: readonly FileEntry[], name: string): FileEntry | undefined {
  return entries.find((entry) => isSameName(entry.name, name));
}

/** "2.4 MB · Yesterday" for a file and "Today, 09:40" or "4 Jan" for a directory. */
export function describeEntry({ kind, sizeBytes, modifiedAt }: FileEntry, now: number): string {
  const day = formatDay(modifiedAt, now);
  const time = day === "Today" ? formatDateTime(modifiedAt, now) : day;
  return joinDetails(kind === "file" && formatByteSize(sizeBytes), time);
}

type EntryIcon = { icon: IconName; iconColor: ColorName };

const FILE_TYPES: (EntryIcon & { extensions: RegExp })[] = [
  { extensions: /\.pdf$/, icon: "file-pdf-box", iconColor: "error" },
  { extensions: /\.(csv|tsv|xlsx?|ods)$/, icon: "file-table-box", iconColor: "success" },
  { extensions: /\.(docx?|odt|rtf)$/, icon: "file-word-box", iconColor: "primary" },
  { extensions: /\.(pptx?|odp)$/, icon: "file-presentation-box", iconColor: "warning" },
  { extensions: /\.(jpe?g|png|gif|webp|heic|bmp|svg|dng)$/, icon: "image", iconColor: "warning" },
  { extensions: /\.(mp4|mkv|mov|webm|3gp|avi)$/, icon: "movie", iconColor: "error" },
  { extensions: /\.(mp3|m4a|aac|ogg|opus|wav|flac|amr)$/, icon: "music-box", iconColor: "primary" },
  { extensions: /\.(zip|7z|rar|tar|gz|tgz|xz)$/, icon: "zip-box", iconColor: "neutral" },
  { extensions: /\.(apk|xapk)$/, icon: "android", iconColor: "success" },
  { extensions: /\.(txt|log|md|json|xml|ya?ml|ini|conf)$/, icon: "text-box", iconColor: "neutral" },
];

export function getEntryIcon({ name, kind }: Pick<FileEntry, "name" | "kind">): EntryIcon {
  if (kind === "directory") return { icon: "folder", iconColor: "primary" };
  const extension = getExtension(name).toLowerCase();
  const fileType = FILE_TYPES.find(({ extensions }) => extensions.test(extension));
  return { icon: fileType?.icon ?? "file", iconColor: fileType?.iconColor ?? "neutral" };
}
