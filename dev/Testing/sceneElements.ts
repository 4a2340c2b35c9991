import type { Scene } from "../../src/Model/Map/scene.ts";

/** The canvas, its groups and one path for each kind of shape. */
const FIXED_ELEMENT_COUNT = 20;
/** A halo and a text, each of which Android wraps around a span. */
const ELEMENTS_PER_LABEL = 4;

/** The number of native SVG views that draw `scene`. */
export function countSceneElements(scene: Scene): number {
  return FIXED_ELEMENT_COUNT + scene.accuracyCircles.length + ELEMENTS_PER_LABEL * scene.labels.length;
}
