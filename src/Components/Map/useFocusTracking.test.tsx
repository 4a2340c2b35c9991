import { expect, jest, test } from "@jest/globals";
import { renderHook } from "@testing-library/react-native";
import { useFocusTracking } from "./useFocusTracking.ts";

const FOCUS = { key: null, label: "Fit to devices", circles: [{ lat: 52, lng: 5, radiusM: 100 }] };
const PORTRAIT = { size: { width: 390, height: 700 }, camera: { x: 0.5, y: 0.3, zoom: 10 } };
const LANDSCAPE = { size: { width: 844, height: 250 }, camera: { x: 0.5, y: 0.3, zoom: 9 } };

/** Rotates a map that was fitted in portrait and now shows `drawnCamera`. Returns the camera moves that follow. */
async function rotateMap(drawnCamera) {
  const moveCamera = jest.fn();
  const { rerender } = await renderHook(
    ({ size, camera, drawnCamera }) =>
      useFocusTracking({ focus: FOCUS, size, drawnCamera, moveCamera, fitToFocus: () => camera }),
    { initialProps: { ...PORTRAIT, drawnCamera: PORTRAIT.camera } },
  );
  await rerender({ ...LANDSCAPE, drawnCamera });
  return moveCamera.mock.calls.flat();
}

test("a resize fits an unmoved map again", async () => {
  expect(await rotateMap(PORTRAIT.camera)).toEqual([LANDSCAPE.camera]);
});

test("a resize leaves a map that the user has moved", async () => {
  expect(await rotateMap({ ...PORTRAIT.camera, x: 0.51 })).toEqual([]);
});
