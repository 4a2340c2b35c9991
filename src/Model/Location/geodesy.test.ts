import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { measureDistanceM, offsetCoordinate } from "./geodesy.ts";

test("a degree of latitude is 111.2 km", () => {
  assert.equal(Math.round(measureDistanceM({ lat: 10, lng: 20 }, { lat: 11, lng: 20 })), 111_195);
});

test("the distance across the antimeridian is the short one", () => {
  assert.equal(Math.round(measureDistanceM({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })), 111_195);
});

test("an offset coordinate lies at the requested distance", () => {
  const origins = fc.record({ lat: fc.integer({ min: -85, max: 85 }), lng: fc.integer({ min: -180, max: 180 }) });
  fc.assert(
    fc.property(origins, fc.nat(50_000), fc.nat(359), (origin, distanceM, bearing) => {
      return Math.abs(measureDistanceM(origin, offsetCoordinate(origin, distanceM, bearing)) - distanceM) < 0.01;
    }),
  );
});
