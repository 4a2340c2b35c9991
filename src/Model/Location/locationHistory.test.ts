import assert from "node:assert/strict";
import { test } from "node:test";
import { offsetCoordinate } from "./geodesy.ts";
import { groupPointsByDay, toPin } from "./locationHistory.ts";

const NOW = new Date(2027, 0, 11, 10).getTime();
const ORIGIN = { lat: 52, lng: 5 };

function createPoint(day, hour, distanceM = 0) {
  const recordedAt = new Date(2027, 0, day, hour).toISOString();
  return { id: recordedAt, ...offsetCoordinate(ORIGIN, distanceM, 0), accuracyM: 20, recordedAt };
}

test("groups points by local day", () => {
  const items = groupPointsByDay([createPoint(11, 9), createPoint(11, 0), createPoint(10, 23)], NOW);
  const summaries = items.map((item) => (item.kind === "day" ? `${item.title} ${item.pointCount}` : "point"));
  assert.deepEqual(summaries, ["Today 2", "point", "point", "Yesterday 1", "point"]);
});

test("counts a difference within the accuracy as no movement", () => {
  const [, ...items] = groupPointsByDay([createPoint(11, 9, 530), createPoint(11, 8, 30), createPoint(11, 7)], NOW);
  assert.deepEqual(
    items.map(({ movedM }) => movedM && Math.round(movedM)),
    [500, 0, null],
  );
});

test("a non-compliant device has the error colour, also while it is offline", () => {
  assert.equal(toPin({ ...ORIGIN, status: "offline", compliant: false, formFactor: "phone" }).tone, "error");
});
