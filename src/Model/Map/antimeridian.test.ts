import assert from "node:assert/strict";
import { test } from "node:test";
import { createCanvas, createPin, drawScene, parseRings, VIEW_SIZE } from "../../../dev/Testing/mapScenes.ts";
import { fitCamera, getMetresPerDp, panCamera, projectCoordinate, unprojectPoint } from "./camera.ts";
import { createMarkerIndex } from "./markers.ts";

const AUCKLAND = { lat: -36.85, lng: 174.76 };
const SUVA = { lat: -18.14, lng: 178.44 };
const APIA = { lat: -13.83, lng: -171.76 };
/** The antimeridian crosses this island. */
const TAVEUNI_WEST = { lat: -16.8, lng: 179.99 };
const TAVEUNI_EAST = { lat: -16.8, lng: -179.99 };

const fitPositions = (positions) =>
  fitCamera(
    positions.map((position) => ({ ...position, radiusM: 0 })),
    VIEW_SIZE,
  );

function measureWidth(path) {
  const columns = parseRings(path).flatMap((ring) => ring.map(([x]) => x));
  return Math.max(...columns) - Math.min(...columns);
}

test("a fleet on both sides is framed as closely as one of the same extent elsewhere", () => {
  const fleet = [AUCKLAND, SUVA, APIA];
  const fleetInAtlantic = fleet.map(({ lat, lng }) => ({ lat, lng: lng - Math.sign(lng) * 180 }));

  assert.equal(fitPositions(fleet).zoom.toFixed(6), fitPositions(fleetInAtlantic).zoom.toFixed(6));
});

test("pins on both sides are listed", () => {
  const index = createMarkerIndex([AUCKLAND, SUVA, APIA].map((position) => createPin(position)));

  assert.equal(index.listMarkers(createCanvas(SUVA, 4)).length, 3);
});

test("close pins on both sides form one cluster between them", () => {
  const index = createMarkerIndex([createPin(TAVEUNI_WEST), createPin(TAVEUNI_EAST)]);

  const clusters = index
    .listMarkers(createCanvas(SUVA, 5))
    .map(({ pinCount, lng }) => [pinCount, Math.abs(lng).toFixed(3)]);

  assert.deepEqual(clusters, [[2, "180.000"]]);
});

test("a geofence that is centred on the other side is drawn whole", () => {
  const { zones } = drawScene(TAVEUNI_WEST, 11, { zones: [{ ...TAVEUNI_EAST, radiusM: 5000, name: "" }] });

  assert.ok(Math.abs(measureWidth(zones) - 10_000 / getMetresPerDp(TAVEUNI_EAST.lat, 11)) < 1);
});

test("a geofence on the far side of the world draws nothing", () => {
  const zones = [{ ...TAVEUNI_EAST, radiusM: 5000, name: "" }];

  assert.equal(drawScene({ lat: TAVEUNI_EAST.lat, lng: 0 }, 11, { zones }).zones, "");
});

test("a track crosses by the short way", () => {
  const { track } = drawScene(TAVEUNI_WEST, 11, { track: [TAVEUNI_WEST, TAVEUNI_EAST] });

  assert.equal(Math.round(measureWidth(track)), 29);
});

test("places on the other side are named", () => {
  assert.ok(drawScene(SUVA, 5).labels.some(({ text }) => text === "Apia"));
});

test("the grid names western longitudes east of it", () => {
  assert.ok(drawScene({ lat: -16.8, lng: 180 }, 13).labels.some(({ text }) => text === "179.98° W"));
});

test("a point that was panned across it has a valid longitude", () => {
  const camera = panCamera({ ...projectCoordinate(SUVA), zoom: 0 }, { x: -64, y: 0 });

  assert.equal(unprojectPoint(camera).lng.toFixed(2), "-91.56");
});
