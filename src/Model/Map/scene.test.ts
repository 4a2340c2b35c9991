import assert from "node:assert/strict";
import { test } from "node:test";
import {
  createCanvas,
  createPin,
  drawScene,
  NO_OVERLAYS,
  parseRings,
  UTRECHT,
} from "../../../dev/Testing/mapScenes.ts";
import { measureTileBytes } from "../../../dev/Testing/tileFiles.ts";
import { offsetCoordinate } from "../Location/geodesy.ts";
import { getMetresPerDp, MAX_ZOOM } from "./camera.ts";
import { estimateLabelSize } from "./labels.ts";
import { createScene } from "./scene.ts";

const ZOOMS = Array.from({ length: MAX_ZOOM }, (_, index) => index + 1);

/** By SVG's nonzero rule. */
function isCentreFilled(path, { width, height }) {
  const [x, y] = [width / 2, height / 2];
  let windingNumber = 0;
  for (const ring of parseRings(path)) {
    for (const [index, [endX, endY]] of ring.entries()) {
      const [startX, startY] = ring.at(index - 1);
      const isCrossedOnRight =
        startY <= y !== endY <= y && startX + ((y - startY) / (endY - startY)) * (endX - startX) > x;
      if (isCrossedOnRight) windingNumber += Math.sign(endY - startY);
    }
  }
  return windingNumber !== 0;
}

for (const [name, position, isLand] of [
  ["Utrecht", UTRECHT, true],
  ["Chukotka, east of the antimeridian", { lat: 67, lng: -177 }, true],
  ["Antarctica", { lat: -82, lng: 40 }, true],
  ["the Atlantic at Chukotka's latitude", { lat: 67, lng: 0 }, false],
  ["the Caspian Sea", { lat: 42, lng: 50.5 }, false],
]) {
  test(`${name} is ${isLand ? "land" : "water"} at every zoom`, () => {
    const wrongZooms = ZOOMS.filter((zoom) => {
      const { layers, size } = drawScene(position, zoom);
      return (isCentreFilled(layers.land, size) && !isCentreFilled(layers.lakes, size)) !== isLand;
    });
    assert.deepEqual(wrongZooms, []);
  });
}

test("no path leaves the canvas, however large its shape is", () => {
  const zones = [{ ...offsetCoordinate(UTRECHT, 50_000, 0), radiusM: 50_000, name: "" }];
  for (const zoom of ZOOMS) {
    const scene = drawScene(UTRECHT, zoom, { zones, track: [UTRECHT, { lat: -33, lng: 151 }] });
    const values = [...Object.values(scene.layers), scene.zones, scene.track].flatMap(parseRings).flat(2);
    assert.ok(
      values.every((value) => value >= -10 && value <= scene.size.height + 10),
      `zoom ${zoom}`,
    );
  }
});

test("labels never overlap", () => {
  for (const zoom of ZOOMS) {
    const boxes = drawScene(UTRECHT, zoom).labels.map((label) => ({
      ...label,
      ...estimateLabelSize(label.kind, label.text),
    }));
    const doOverlap = (first, second) =>
      Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
      Math.abs(first.y - second.y) < (first.height + second.height) / 2;
    assert.deepEqual(
      boxes.filter((box) => boxes.some((other) => other !== box && doOverlap(box, other))),
      [],
    );
  }
});

test("a place keeps its name when a pin stands on it", () => {
  const { labels } = drawScene(UTRECHT, 9, { markers: [{ kind: "pin", ...createPin(UTRECHT) }] });
  assert.ok(labels.some(({ text }) => text === "Utrecht"));
});

test("the grid appears only close in", () => {
  assert.deepEqual(
    [8, 15].map((zoom) => drawScene(UTRECHT, zoom).majorGrid !== ""),
    [false, true],
  );
});

test("an accuracy circle is drawn to scale", () => {
  const markers = [{ kind: "pin", ...createPin(UTRECHT, { accuracyM: 300 }) }];
  const columns = parseRings(drawScene(UTRECHT, 15, { markers }).accuracyCircles[0].path)[0].map(([x]) => x);
  assert.ok(Math.abs(Math.max(...columns) - Math.min(...columns) - 600 / getMetresPerDp(UTRECHT.lat, 15)) < 1);
});

test("reads only the tile in view", () => {
  const requestedTiles = [];
  createScene((...address) => (requestedTiles.push(address), null), createCanvas(UTRECHT, 12), NO_OVERLAYS);
  assert.deepEqual(requestedTiles, [[5, 16, 10]]);
});

test("the tiles take at most 4 MB", () => {
  assert.ok(measureTileBytes() <= 4_000_000);
});

test("no label lies under a control", () => {
  const { labels } = drawScene(UTRECHT, 9);
  const { x, y } = labels.find(({ text }) => text === "Utrecht");
  const controlBoxes = [{ x, y, width: 48, height: 152 }];

  assert.ok(!drawScene(UTRECHT, 9, { controlBoxes }).labels.some(({ text }) => text === "Utrecht"));
});

test("no sliver of land follows a tile's edge through the sea", () => {
  // The edge between two rows of tiles crosses the Baltic at 55.776° N.
  const latitudes = Array.from({ length: 20 }, (_, index) => 55.73 + index * 0.005);

  const landLatitudes = latitudes.filter((lat) => {
    const { layers, size } = drawScene({ lat, lng: 15.5 }, 4.8);
    return isCentreFilled(layers.land, size);
  });

  assert.deepEqual(landLatitudes, []);
});
