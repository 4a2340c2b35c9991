import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { offsetCoordinate } from "../../Model/Location/geodesy.ts";
import {
  advancePresence,
  classifyFix,
  findCrossingDirection,
  MAX_INCONCLUSIVE_FIX_COUNT,
  UNKNOWN_PRESENCE,
} from "./geofenceEvaluation.ts";

const CIRCLE = { lat: 52.09, lng: 5.12, radiusM: 50 };

const createFix = (distanceM, accuracyM = 10) => ({ ...offsetCoordinate(CIRCLE, distanceM, 90), accuracyM });
const INSIDE = createFix(0);
const OUTSIDE = createFix(300);

function listCrossings(fixes) {
  let presence = UNKNOWN_PRESENCE;
  return fixes.flatMap((fix) => {
    const before = presence;
    presence = advancePresence(presence, CIRCLE, fix);
    return findCrossingDirection(before, presence) ?? [];
  });
}

test("the first fixes are not a crossing", () => {
  assert.deepEqual(listCrossings([OUTSIDE, OUTSIDE, OUTSIDE]), []);
});

test("an outlier as the very first fix does not make the true position a crossing", () => {
  assert.deepEqual(listCrossings([OUTSIDE, INSIDE, INSIDE, INSIDE]), []);
});

test("a device that stays outside crosses once", () => {
  assert.deepEqual(listCrossings([INSIDE, INSIDE, OUTSIDE, OUTSIDE, OUTSIDE, OUTSIDE]), ["exit"]);
});

test("isolated outliers never cross", () => {
  assert.deepEqual(listCrossings([INSIDE, INSIDE, OUTSIDE, INSIDE, OUTSIDE, INSIDE]), []);
});

test("two outliers with a long run of inaccurate fixes between them do not cross", () => {
  const indoorFixes = Array(MAX_INCONCLUSIVE_FIX_COUNT).fill(createFix(0, 80));
  assert.deepEqual(listCrossings([INSIDE, INSIDE, OUTSIDE, ...indoorFixes, OUTSIDE]), []);
});

test("an inaccurate fix between two precise ones does not delay the crossing", () => {
  assert.deepEqual(listCrossings([INSIDE, INSIDE, OUTSIDE, createFix(200, 900), OUTSIDE]), ["exit"]);
});

test("jitter across the boundary within the accuracy does not cross", () => {
  assert.deepEqual(listCrossings([45, 45, 58, 58, 45, 45].map((distanceM) => createFix(distanceM))), []);
});

test("an inaccurate fix at the centre is not inside", () => {
  assert.equal(classifyFix(CIRCLE, createFix(0, 900)), null);
});

test("an inaccurate fix far away is outside", () => {
  assert.equal(classifyFix(CIRCLE, createFix(5000, 900)), "outside");
});

test("a circle on the antimeridian contains a fix on its other side", () => {
  assert.equal(
    classifyFix({ lat: -16.8, lng: 179.999, radiusM: 500 }, { lat: -16.8, lng: -179.999, accuracyM: 10 }),
    "inside",
  );
});

test("crossings alternate between the two directions", () => {
  const fixes = fc.array(
    fc.tuple(fc.nat(150), fc.nat(80)).map(([distanceM, accuracyM]) => createFix(distanceM, accuracyM)),
    { maxLength: 60, size: "max" },
  );
  fc.assert(
    fc.property(fixes, (sequence) =>
      listCrossings(sequence).every((direction, index, all) => direction !== all[index - 1]),
    ),
  );
});
