import { expect, test } from "@jest/globals";
import { render, screen } from "@testing-library/react-native";
import { makeMutable } from "react-native-reanimated";
import { countSceneElements } from "../../../dev/Testing/sceneElements.ts";
import { projectCoordinate } from "../../Model/Map/camera.ts";
import { createScene, getCanvasViewport } from "../../Model/Map/scene.ts";
import { bundledTileSource } from "./bundledTiles.ts";
import { MapCanvas } from "./MapCanvas.tsx";

function countSvgElements(node) {
  if (typeof node === "string") return 0;
  return node.children.reduce((count, child) => count + countSvgElements(child), Number(node.type.startsWith("RNSVG")));
}

test.each([5, 15])("countSceneElements is the number of native SVG views at zoom %i", async (zoom) => {
  const position = { lat: 52.09, lng: 5.12 };
  const camera = { ...projectCoordinate(position), zoom };
  const markers = [{ kind: "pin", ...position, accuracyM: 300, tone: "success" }];
  const canvas = getCanvasViewport({ camera, size: { width: 390, height: 700 } });
  const scene = createScene(bundledTileSource, canvas, { markers, zones: [], track: [] });

  await render(<MapCanvas scene={scene} drawnCamera={camera} liveCamera={makeMutable(camera)} />);

  expect(countSvgElements(screen.root)).toBe(countSceneElements(scene));
});
