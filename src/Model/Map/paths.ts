import { clipPolygon, clipPolyline, type BoundingBox, type Point as Vertex } from "lineclip";
import { offsetCoordinate, type Coordinate, type GeoCircle } from "../Location/geodesy.ts";
import { clampNumber, type Point, type Size } from "../geometry.ts";
import { findNearestCopy, getMetresPerDp, projectCoordinate, toScreenPoint, type Viewport } from "./camera.ts";
import { TILE_EXTENT, type DeltaPath, type LineLayer, type PolygonLayer, type PositionedTile } from "./tiles.ts";

// Close in, a tile is millions of dp wide. Android draws paths with 32-bit floats and drops oversized ones, so every
// path is clipped to the canvas here.

/** Keeps the stroke along a clipped edge outside the canvas. */
const CLIP_MARGIN = 8;
/** In dp. Closer vertices add no visible detail, and each one costs time on the JavaScript thread. */
const MIN_VERTEX_SPACING = 2;
const CIRCLE_SEGMENT_COUNTS = { minimum: 16, maximum: 720 };

function getClipBox({ width, height }: Size): BoundingBox {
  return [-CLIP_MARGIN, -CLIP_MARGIN, width + CLIP_MARGIN, height + CLIP_MARGIN];
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

function formatVertices(vertices: Vertex[]): string {
  return `M${vertices.map(([x, y]) => `${roundToTenth(x)} ${roundToTenth(y)}`).join("L")}`;
}

function createRingPath(vertices: Vertex[], size: Size): string {
  const clippedVertices = clipPolygon(vertices, getClipBox(size));
  return clippedVertices.length < 3 ? "" : `${formatVertices(clippedVertices)}Z`;
}

function createLinePath(vertices: Vertex[], size: Size): string {
  return vertices.length < 2 ? "" : clipPolyline(vertices, getClipBox(size)).map(formatVertices).join("");
}

function decodeVertices(path: DeltaPath, { origin, scale }: PositionedTile): Vertex[] {
  const vertices: Vertex[] = [];
  let x = 0;
  let y = 0;
  let skippedDistance = Infinity;
  for (let index = 0; index < path.length; index += 2) {
    const stepX = path[index] ?? 0;
    const stepY = path[index + 1] ?? 0;
    x += stepX;
    y += stepY;
    skippedDistance += (Math.abs(stepX) + Math.abs(stepY)) * scale;
    // A clipped ring runs along the tile's edge and back. Without its corners there, the two runs enclose a sliver.
    const isAtTileEdge = x < 0 || y < 0 || x > TILE_EXTENT || y > TILE_EXTENT;
    if (skippedDistance < MIN_VERTEX_SPACING && !isAtTileEdge && index + 2 < path.length) continue;
    vertices.push([origin.x + x * scale, origin.y + y * scale]);
    skippedDistance = 0;
  }
  return vertices;
}

function decodeLayer(tiles: PositionedTile[], layer: PolygonLayer | LineLayer): Vertex[][] {
  return tiles.flatMap((tile) => (tile.tile.layers[layer] ?? []).map((path) => decodeVertices(path, tile)));
}

/** One path for the layer in all tiles. Tiles overlap slightly and are wound alike, so their seams do not show. */
export function createPolygonLayerPath(tiles: PositionedTile[], layer: PolygonLayer, size: Size): string {
  return decodeLayer(tiles, layer)
    .map((vertices) => createRingPath(vertices, size))
    .join("");
}

export function createLineLayerPath(tiles: PositionedTile[], layer: LineLayer, size: Size): string {
  return decodeLayer(tiles, layer)
    .map((vertices) => createLinePath(vertices, size))
    .join("");
}

/** Starts near the world point `origin` and takes the short way between neighbours, also across the antimeridian. */
function projectLine(coordinates: readonly Coordinate[], origin: Point, viewport: Viewport): Vertex[] {
  let worldPoint = origin;
  return coordinates.map((coordinate) => {
    worldPoint = findNearestCopy(projectCoordinate(coordinate), worldPoint);
    const { x, y } = toScreenPoint(worldPoint, viewport);
    return [x, y];
  });
}

export function getScreenRadius(circle: GeoCircle, zoom: number): number {
  return circle.radiusM / getMetresPerDp(circle.lat, zoom);
}

/** The circle's true outline on the sphere. Empty if it lies outside the view. */
export function createCirclePath(circle: GeoCircle, viewport: Viewport): string {
  // 8 √r segments keep each chord within 0.1 dp of the arc.
  const idealCount = Math.ceil(8 * Math.sqrt(getScreenRadius(circle, viewport.camera.zoom)));
  const segmentCount = clampNumber(idealCount, CIRCLE_SEGMENT_COUNTS.minimum, CIRCLE_SEGMENT_COUNTS.maximum);
  const outline = Array.from({ length: segmentCount }, (_, index) =>
    offsetCoordinate(circle, circle.radiusM, (360 * index) / segmentCount),
  );
  return createRingPath(projectLine(outline, viewport.camera, viewport), viewport.size);
}

/** A track around half of the world can reach the view from the world's repetition on either side. */
export function createTrackPath(coordinates: readonly Coordinate[], viewport: Viewport): string {
  const { camera, size } = viewport;
  return [-1, 0, 1]
    .map((worldOffset) => projectLine(coordinates, { x: camera.x + worldOffset, y: camera.y }, viewport))
    .map((vertices) => createLinePath(vertices, size))
    .join("");
}

export function isOnCanvas({ x, y }: Point, { width, height }: Size): boolean {
  return x >= 0 && x <= width && y >= 0 && y <= height;
}

/** Any number of dots as one path of two arcs each. */
export function createDotsPath(points: Point[], radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0 `;
  return points
    .map(({ x, y }) => `M${roundToTenth(x - radius)} ${roundToTenth(y)}${arc}${2 * radius} 0${arc}${-2 * radius} 0Z`)
    .join("");
}
