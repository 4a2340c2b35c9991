import type { Coordinate } from "../../src/Model/Location/geodesy.ts";
import { projectCoordinate, type Viewport } from "../../src/Model/Map/camera.ts";
import type { Pin } from "../../src/Model/Map/markers.ts";
import { createScene, getCanvasViewport, type Overlays, type Scene } from "../../src/Model/Map/scene.ts";
import { createFileTileSource } from "./tileFiles.ts";

export const UTRECHT: Coordinate = { lat: 52.09, lng: 5.12 };
export const VIEW_SIZE = { width: 390, height: 700 };
export const NO_OVERLAYS: Overlays = { markers: [], zones: [], track: [] };

const tileSource = createFileTileSource();

export function createCanvas(centre: Coordinate, zoom: number): Viewport {
  return getCanvasViewport({ camera: { ...projectCoordinate(centre), zoom }, size: VIEW_SIZE });
}

export function drawScene(centre: Coordinate, zoom: number, overlays?: Partial<Overlays>): Scene {
  return createScene(tileSource, createCanvas(centre, zoom), { ...NO_OVERLAYS, ...overlays });
}

export function createPin(position: Coordinate, overrides?: Partial<Pin>): Pin {
  const appearance = { name: "Van 7", statusText: "Active", tone: "success", icon: "cellphone" } as const;
  return { id: JSON.stringify(position), ...position, accuracyM: 10, ...appearance, ...overrides };
}

/** Returns the `[x, y]` vertices of each subpath of an SVG path that has only straight lines. */
export function parseRings(path: string): number[][][] {
  const subpaths = path.replaceAll("Z", "").split("M").slice(1);
  return subpaths.map((subpath) => subpath.split("L").map((vertex) => vertex.split(" ").map(Number)));
}
