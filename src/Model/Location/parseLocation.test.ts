import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { parseCoordinatePair, parseDegrees, parseRadius } from "./parseLocation.ts";

for (const [text, expected] of [
  ["52.09", 52.09],
  [" 52,09 ", 52.09],
  ["−33,9", -33.9],
  ["33.9° S", -33.9],
  ["N 52.09", 52.09],
  ["５２．０９", 52.09],
  ["٥٢٫٠٩", 52.09],
  ["0", 0],
]) {
  test(`reads the latitude "${text}"`, () => assert.deepEqual(parseDegrees(text, "lat"), { value: expected }));
}

for (const [text, expected] of [
  ["", /Enter a latitude/],
  ["1.234,5", /more than one way/],
  ["52,09,5,12", /more than one way/],
  ["52 09", /more than one way/],
  ["-33.9 S", /not both/],
  ["5.12 E", /N or S/],
  ["90.1", /between -90 and 90/],
  ["52° 5′ 24″", /decimal degrees/],
  ["0x10", /decimal degrees/],
]) {
  test(`names the fault of the latitude "${text}"`, () => assert.match(parseDegrees(text, "lat").error, expected));
}

test("reads any longitude the same with a point and with a comma", () => {
  fc.assert(
    fc.property(fc.integer({ min: -18_000_000, max: 18_000_000 }), (scaled) => {
      const text = (scaled / 1e5).toFixed(5);
      assert.equal(parseDegrees(text, "lng").value, Number(text));
      assert.equal(parseDegrees(text.replace(".", ","), "lng").value, Number(text));
    }),
  );
});

for (const text of ["52.09, 5.12", "52.09,5.12", "52,09 5,12", "52,09; 5,12", "(52.09, 5.12)", "52.09° N, 5.12° E"]) {
  test(`reads the pair "${text}"`, () => assert.deepEqual(parseCoordinatePair(text), { lat: 52.09, lng: 5.12 }));
}

test("does not take a decimal comma for the separator of a pair", () => {
  assert.equal(parseCoordinatePair("52,09"), null);
});

for (const text of ["1500", "1,500", "1.500", "1 500 m", "1,5 km", "1.5KM"]) {
  test(`reads the radius "${text}"`, () => assert.deepEqual(parseRadius(text), { value: 1500 }));
}

for (const [text, expected] of [
  ["49", /50 to 50,000/],
  ["50001", /50 to 50,000/],
  ["75.5", /whole metres/],
  ["", /whole metres/],
]) {
  test(`names the fault of the radius "${text}"`, () => assert.match(parseRadius(text).error, expected));
}
