import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { parseISO } from "date-fns/parseISO";
import { formatCount } from "./formatText.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../timeUnits.ts";

/** An ISO 8601 date or date-time, or milliseconds since the Unix epoch. */
export type Timestamp = string | number;

/** Beyond this age a date is easier to read than a count of days. */
const RELATIVE_TIME_LIMIT_MS = 7 * DAY_MS;
/** The longest lifetime of a command, which users are told in hours. */
const TIME_LEFT_HOUR_LIMIT = 72;

/** A date without a time is local midnight, so it names the same day in every time zone. */
export function toEpochMs(timestamp: Timestamp): number {
  return typeof timestamp === "number" ? timestamp : parseISO(timestamp).getTime();
}

/** "09:12" */
export function formatClockTime(timestamp: Timestamp): string {
  return format(toEpochMs(timestamp), "HH:mm");
}

/** "09:12:45" */
export function formatPreciseClockTime(timestamp: Timestamp): string {
  return format(toEpochMs(timestamp), "HH:mm:ss");
}

/** "4 Jan", or "28 Dec 2026" in another year than `now`. */
export function formatDate(timestamp: Timestamp, now: number): string {
  const time = toEpochMs(timestamp);
  return format(time, isSameYear(time, now) ? "d MMM" : "d MMM yyyy");
}

/** "Today", "Yesterday", "Tomorrow" or the date. */
export function formatDay(timestamp: Timestamp, now: number): string {
  const dayOffset = differenceInCalendarDays(toEpochMs(timestamp), now);
  if (dayOffset === 0) return "Today";
  if (dayOffset === -1) return "Yesterday";
  if (dayOffset === 1) return "Tomorrow";
  return formatDate(timestamp, now);
}

/** "Today, 09:40" or "4 Jan, 09:40". */
export function formatDateTime(timestamp: Timestamp, now: number): string {
  return `${formatDay(timestamp, now)}, ${formatClockTime(timestamp)}`;
}

/** "09:40" on the day of `now`, otherwise "4 Jan, 09:40". */
export function formatShortDateTime(timestamp: Timestamp, now: number): string {
  const clockTime = formatClockTime(timestamp);
  const isToday = differenceInCalendarDays(toEpochMs(timestamp), now) === 0;
  return isToday ? clockTime : `${formatDate(timestamp, now)}, ${clockTime}`;
}

/** "Now", "4 min", "5 h" or "3 days". A future `timestamp` is "Now", because clocks differ. */
export function formatAge(timestamp: Timestamp, now: number): string {
  const ageMs = now - toEpochMs(timestamp);
  if (ageMs < MINUTE_MS) return "Now";
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h`;
  return formatCount(Math.floor(ageMs / DAY_MS), "day");
}

/** "just now", "4 min ago", "5 h ago", "3 days ago", and the date after a week. */
export function formatRelativeTime(timestamp: Timestamp, now: number): string {
  const ageMs = now - toEpochMs(timestamp);
  if (ageMs < MINUTE_MS) return "just now";
  return ageMs < RELATIVE_TIME_LIMIT_MS ? `${formatAge(timestamp, now)} ago` : formatDate(timestamp, now);
}

type Unit = { sizeMs: number; name: string; symbol: string };

const SECOND: Unit = { sizeMs: SECOND_MS, name: "second", symbol: "s" };
const UNITS: Unit[] = [
  { sizeMs: DAY_MS, name: "day", symbol: "d" },
  { sizeMs: HOUR_MS, name: "hour", symbol: "h" },
  { sizeMs: MINUTE_MS, name: "minute", symbol: "min" },
  SECOND,
];

/** Returns the largest unit of `durationMs`, and the next smaller one unless its count is 0. */
function splitDuration(durationMs: number): { unit: Unit; count: number }[] {
  const firstIndex = UNITS.findIndex((unit) => durationMs >= unit.sizeMs);
  if (firstIndex === -1) return [{ unit: SECOND, count: 0 }];
  let remainderMs = durationMs;
  return UNITS.slice(firstIndex, firstIndex + 2).flatMap((unit) => {
    const count = Math.floor(remainderMs / unit.sizeMs);
    remainderMs %= unit.sizeMs;
    return count > 0 ? [{ unit, count }] : [];
  });
}

/** "2 minutes" or "1 minute 30 seconds". */
export function formatDuration(durationMs: number): string {
  return splitDuration(durationMs)
    .map(({ unit, count }) => formatCount(count, unit.name))
    .join(" ");
}

/** Follows "every": "hour", "15 minutes" or "1 hour 30 minutes". */
export function formatInterval(intervalMs: number): string {
  return UNITS.find(({ sizeMs }) => sizeMs === intervalMs)?.name ?? formatDuration(intervalMs);
}

/** "23 h 59 min" or "45 s". */
export function formatShortDuration(durationMs: number): string {
  return splitDuration(durationMs)
    .map(({ unit, count }) => `${count} ${unit.symbol}`)
    .join(" ");
}

/** "6 days", "71 h", "23 h 59 min" or "less than a minute" until `deadline`. */
export function formatTimeLeft(deadline: Timestamp, now: number): string {
  const minuteCount = Math.floor((toEpochMs(deadline) - now) / MINUTE_MS);
  const hourCount = Math.floor(minuteCount / 60);
  if (minuteCount < 1) return "less than a minute";
  if (hourCount < 24) return formatShortDuration(minuteCount * MINUTE_MS);
  return hourCount <= TIME_LEFT_HOUR_LIMIT ? `${hourCount} h` : formatCount(Math.floor(hourCount / 24), "day");
}

/** "29:05", rounded up so that "0:00" means that the time is over. */
export function formatCountdown(durationMs: number): string {
  const secondCount = Math.max(0, Math.ceil(durationMs / SECOND_MS));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, "0")}`;
}
