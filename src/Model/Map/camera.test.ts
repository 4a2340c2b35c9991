import assert from "node:assert/strict";
import { test } from "node:test";
import * as fc from "fast-check";
import { measureDistanceM } from "../Location/geodesy.ts";
import {
  fitCamera,
  getCameraTransform,
  locateOnScreen,
  MAX_ZOOM,
  panCamera,
  projectCoordinate,
  toScreenPoint,
  toWorldPoint,
  unprojectPoint,
  zoomCamera,
} from "./camera.ts";
import { createScaleBar } from "./grid.ts";

const SIZE = { width: 390, height: 700 };
const CAMERA = { ...projectCoordinate({ lat: 52, lng: 5 }), zoom: 10 };

const createRange = (min, max) => fc.double({ min, max, noNaN: true });
const coordinates = fc.record({ lat: createRange(-70, 70), lng: createRange(-180, 180) });
const isNear = (first, second, tolerance) => Math.hypot(first.x - second.x, first.y - second.y) < tolerance;

test("unprojecting reverses projecting", () => {
  fc.assert(
    fc.property(
      coordinates,
      (coordinate) => measureDistanceM(coordinate, unprojectPoint(projectCoordinate(coordinate))) < 0.001,
    ),
  );
});

test("a pole projects to the edge of the world", () => {
  assert.ok(isNear(projectCoordinate({ lat: 90, lng: 0 }), { x: 0.5, y: 0 }, 1e-6));
});

test("zooming keeps the content under the anchor", () => {
  fc.assert(
    fc.property(createRange(-3, 12), fc.record({ x: fc.nat(390), y: fc.nat(700) }), (zoomChange, anchor) => {
      const before = { camera: CAMERA, size: SIZE };
      const after = { camera: zoomCamera(before, zoomChange, anchor), size: SIZE };
      return isNear(toScreenPoint(toWorldPoint(anchor, before), after), anchor, 0.01);
    }),
  );
});

test("zooming stops at the closest level", () => {
  assert.equal(zoomCamera({ camera: CAMERA, size: SIZE }, 30, { x: 0, y: 0 }).zoom, MAX_ZOOM);
});

test("panning stops at the pole", () => {
  assert.equal(panCamera(CAMERA, { x: 0, y: 1e9 }).y, 0);
});

test("the transformed picture of an earlier camera matches the live camera", () => {
  const liveCamera = { ...panCamera(CAMERA, { x: 40, y: -25 }), zoom: 10.7 };
  const coordinate = { lat: 52.05, lng: 5.1 };
  const drawn = locateOnScreen(coordinate, { camera: CAMERA, size: SIZE });
  const { x, y, scale } = getCameraTransform(CAMERA, liveCamera);
  const transformed = { x: 195 + x + (drawn.x - 195) * scale, y: 350 + y + (drawn.y - 350) * scale };
  assert.ok(isNear(transformed, locateOnScreen(coordinate, { camera: liveCamera, size: SIZE }), 0.01));
});

test("fitting shows every position above the bottom inset", () => {
  fc.assert(
    fc.property(fc.array(coordinates, { minLength: 1 }), (positions) => {
      const camera = fitCamera(
        positions.map((position) => ({ ...position, radiusM: 0 })),
        SIZE,
        300,
      );
      const points = positions.map((position) => locateOnScreen(position, { camera, size: SIZE }));
      return points.every(({ x, y }) => x > 0 && x < SIZE.width && y > 0 && y < SIZE.height - 300);
    }),
  );
});

test("the scale bar spans the distance that it names", () => {
  const viewport = { camera: { ...CAMERA, zoom: 15 }, size: SIZE };
  const { width, text } = createScaleBar(viewport.camera);
  const [start, end] = [0, width].map((x) => unprojectPoint(toWorldPoint({ x, y: 350 }, viewport)));
  assert.equal(text, `${Math.round(measureDistanceM(start, end))} m`);
});
