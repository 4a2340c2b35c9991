import assert from "node:assert/strict";
import { test } from "node:test";
import { createCanvas, createPin, UTRECHT } from "../../../dev/Testing/mapScenes.ts";
import { offsetCoordinate } from "../Location/geodesy.ts";
import { createMarkerIndex } from "./markers.ts";

test("a cluster counts its devices and the non-compliant ones", () => {
  const index = createMarkerIndex([
    createPin(UTRECHT),
    createPin(offsetCoordinate(UTRECHT, 500, 0), { tone: "error" }),
  ]);
  const [{ pinCount, errorCount }] = index.listMarkers(createCanvas(UTRECHT, 8));
  assert.deepEqual({ pinCount, errorCount }, { pinCount: 2, errorCount: 1 });
});

test("devices at one position have no zoom that separates them", () => {
  const index = createMarkerIndex([createPin(UTRECHT), createPin(UTRECHT, { id: "second" })]);
  assert.equal(index.findExpansionZoom(index.listMarkers(createCanvas(UTRECHT, 8))[0]), null);
});
