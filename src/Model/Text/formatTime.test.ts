import assert from "node:assert/strict";
import { test } from "node:test";
import {
  formatCountdown,
  formatDate,
  formatDateTime,
  formatDuration,
  formatInterval,
  formatRelativeTime,
  formatShortDateTime,
  formatTimeLeft,
} from "./formatTime.ts";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../timeUnits.ts";

const NOW = new Date(2027, 0, 10, 9, 41).getTime();

test("a relative time uses its largest unit, and the date after a week", () => {
  const texts = [59_000, 4 * MINUTE_MS, 5 * HOUR_MS, DAY_MS, 8 * DAY_MS].map((age) =>
    formatRelativeTime(NOW - age, NOW),
  );
  assert.deepEqual(texts, ["just now", "4 min ago", "5 h ago", "1 day ago", "2 Jan"]);
});

test("a time ahead of the local clock is just now", () => {
  assert.equal(formatRelativeTime(NOW + HOUR_MS, NOW), "just now");
});

test("a date in another year names the year", () => {
  assert.equal(formatDate("2026-12-28", NOW), "28 Dec 2026");
});

test("adjacent days are named", () => {
  const texts = [-DAY_MS, 0, DAY_MS].map((offset) => formatDateTime(NOW + offset, NOW));
  assert.deepEqual(texts, ["Yesterday, 09:41", "Today, 09:41", "Tomorrow, 09:41"]);
});

test("a short date-time omits only today's date", () => {
  assert.deepEqual(
    [NOW, NOW - DAY_MS].map((time) => formatShortDateTime(time, NOW)),
    ["09:41", "9 Jan, 09:41"],
  );
});

test("a duration has at most two units", () => {
  const texts = [0, 90_000, 2 * MINUTE_MS, DAY_MS + HOUR_MS + MINUTE_MS].map(formatDuration);
  assert.deepEqual(texts, ["0 seconds", "1 minute 30 seconds", "2 minutes", "1 day 1 hour"]);
});

test("time left is rounded down to minutes", () => {
  const texts = [DAY_MS - 1, 90_000, 59_000].map((duration) => formatTimeLeft(NOW + duration, NOW));
  assert.deepEqual(texts, ["23 h 59 min", "1 min", "less than a minute"]);
});

test("time left of a day or more is in hours up to 72, then in days", () => {
  const texts = [DAY_MS, 3 * DAY_MS - 1, 7 * DAY_MS].map((duration) => formatTimeLeft(NOW + duration, NOW));
  assert.deepEqual(texts, ["24 h", "71 h", "7 days"]);
});

test("a countdown reaches zero only when the time is over", () => {
  assert.deepEqual([65_000, 1, 0, -5000].map(formatCountdown), ["1:05", "0:01", "0:00", "0:00"]);
});

test("an interval of exactly one unit has no number", () => {
  const texts = [HOUR_MS, DAY_MS, 1.5 * HOUR_MS, 2 * HOUR_MS].map(formatInterval);
  assert.deepEqual(texts, ["hour", "day", "1 hour 30 minutes", "2 hours"]);
});
