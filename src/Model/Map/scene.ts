import { offsetCoordinate, toAccuracyCircle, type Coordinate, type GeoCircle } from "../Location/geodesy.ts";
import { clampNumber, type Size } from "../geometry.ts";
import type { Tone } from "../theme.ts";
import { locateOnScreen, toScreenPoint, type Viewport } from "./camera.ts";
import { createGrid } from "./grid.ts";
import { listTileLabels, placeLabels, type Box, type Label, type LabelCandidate } from "./labels.ts";
import type { Marker } from "./markers.ts";
import {
  createCirclePath,
  createDotsPath,
  createLineLayerPath,
  createPolygonLayerPath,
  createTrackPath,
  getScreenRadius,
  isOnCanvas,
} from "./paths.ts";
import { loadVisibleTiles, type LineLayer, type PolygonLayer, type TileSource } from "./tiles.ts";

export type MapZone = GeoCircle & { name: string };

export type Overlays = {
  markers: Marker[];
  zones: readonly MapZone[];
  track: readonly Coordinate[];
  /** What the controls cover, on the canvas. */
  controlBoxes?: Box[];
};

/** Everything that the map draws as SVG. Each path holds all shapes of its kind, so their number is fixed. */
export type Scene = {
  size: Size;
  layers: Record<PolygonLayer | LineLayer, string>;
  /** Falls from 1 as the view gets closer than the data is precise. */
  geographyOpacity: number;
  lineOpacity: number;
  roadWidth: number;
  stateBorderWidth: number;
  majorGrid: string;
  minorGrid: string;
  zones: string;
  accuracyCircles: { tone: Tone; path: string }[];
  track: string;
  trackDots: string;
  placeDots: string;
  labels: Label[];
};

/**
 * The canvas extends this far beyond the view, so that a pan has something to reveal before the next redraw.
 * Android backs the canvas with one bitmap, which is why it is not larger.
 */
export const CANVAS_MARGIN = 112;

/** The camera zooms between which the data's 2–4 km precision stops being useful and the grid takes over. */
const FADE_ZOOMS = { start: 10.5, end: 13 };
const MIN_GEOGRAPHY_OPACITY = 0.45;
const GRID_MIN_ZOOM = 10.5;
const MIN_ZOOMS = { stateBorders: 3.5, roads: 5.25, urbanAreas: 4.5 };
/** A smaller circle would be hidden by a pin. */
const MIN_CIRCLE_RADIUS = 6;
const MIN_NAMED_ZONE_RADIUS = 24;
const MARKER_SIZE = 42;
const MAX_TRACK_DOT_COUNT = 300;
const TRACK_DOT_RADIUS = 3;
const TRACK_DOT_SIZE = { width: 10, height: 10 };

export function getCanvasViewport({ camera, size }: Viewport): Viewport {
  return { camera, size: { width: size.width + 2 * CANVAS_MARGIN, height: size.height + 2 * CANVAS_MARGIN } };
}

function createAccuracyCircles(markers: Marker[], canvas: Viewport): Scene["accuracyCircles"] {
  const paths = new Map<Tone, string>();
  for (const marker of markers) {
    if (marker.kind !== "pin") continue;
    const circle = toAccuracyCircle(marker);
    if (getScreenRadius(circle, canvas.camera.zoom) < MIN_CIRCLE_RADIUS) continue;
    paths.set(marker.tone, (paths.get(marker.tone) ?? "") + createCirclePath(circle, canvas));
  }
  return [...paths].map(([tone, path]) => ({ tone, path }));
}

function createZoneLabel(zone: MapZone, canvas: Viewport): LabelCandidate {
  const top = locateOnScreen(offsetCoordinate(zone, zone.radiusM, 0), canvas);
  const bottom = locateOnScreen(offsetCoordinate(zone, zone.radiusM, 180), canvas);
  const anchors = [
    { x: top.x, y: top.y - 12 },
    { x: bottom.x, y: bottom.y + 12 },
  ];
  return { kind: "geofence", text: zone.name, anchors };
}

/** As obstacles, they keep a label from being cut by the edge of the view. */
function listViewEdges({ width, height }: Size): Box[] {
  return [
    ...[CANVAS_MARGIN, width - CANVAS_MARGIN].map((x) => ({ x, y: height / 2, width: 0, height })),
    ...[CANVAS_MARGIN, height - CANVAS_MARGIN].map((y) => ({ x: width / 2, y, width, height: 0 })),
  ];
}

/** The projection ends at 85° south, and Antarctica would otherwise seem to have a southern coast. */
function createPolarLandPath(canvas: Viewport): string {
  const { width, height } = canvas.size;
  const top = Math.floor(toScreenPoint({ x: 0, y: 1 }, canvas).y);
  return top < height ? `M0 ${top}L${width} ${top}L${width} ${height}L0 ${height}Z` : "";
}

/** `canvas` comes from `getCanvasViewport`. */
export function createScene(source: TileSource, canvas: Viewport, overlays: Overlays): Scene {
  const { size, camera } = canvas;
  const { zoom } = camera;
  const tiles = loadVisibleTiles(source, canvas);
  const fade = clampNumber((zoom - FADE_ZOOMS.start) / (FADE_ZOOMS.end - FADE_ZOOMS.start), 0, 1);
  const grid = zoom >= GRID_MIN_ZOOM ? createGrid(canvas, CANVAS_MARGIN) : null;
  const zones = overlays.zones.filter((zone) => getScreenRadius(zone, zoom) >= MIN_CIRCLE_RADIUS);
  const namedZones = zones.filter((zone) => zone.name && getScreenRadius(zone, zoom) >= MIN_NAMED_ZONE_RADIUS);
  const trackPoints = overlays.track
    .map((coordinate) => locateOnScreen(coordinate, canvas))
    .filter((point) => isOnCanvas(point, size));
  const trackDots = trackPoints.length <= MAX_TRACK_DOT_COUNT ? trackPoints : [];
  const markerBoxes = overlays.markers.map((marker): Box => ({
    ...locateOnScreen(marker, canvas),
    width: MARKER_SIZE,
    height: MARKER_SIZE,
  }));
  const candidates = [
    ...namedZones.map((zone) => createZoneLabel(zone, canvas)),
    ...listTileLabels(tiles, canvas, markerBoxes),
    ...(grid?.labels ?? []),
  ];
  const obstacles = [
    ...markerBoxes,
    ...trackDots.map((point) => ({ ...point, ...TRACK_DOT_SIZE })),
    ...(overlays.controlBoxes ?? []),
    ...listViewEdges(size),
  ];
  const labels = placeLabels(candidates, obstacles, size);

  return {
    size,
    layers: {
      land: createPolygonLayerPath(tiles, "land", size) + createPolarLandPath(canvas),
      lakes: createPolygonLayerPath(tiles, "lakes", size),
      urbanAreas: zoom >= MIN_ZOOMS.urbanAreas ? createPolygonLayerPath(tiles, "urbanAreas", size) : "",
      countryBorders: createLineLayerPath(tiles, "countryBorders", size),
      stateBorders: zoom >= MIN_ZOOMS.stateBorders ? createLineLayerPath(tiles, "stateBorders", size) : "",
      roads: zoom >= MIN_ZOOMS.roads ? createLineLayerPath(tiles, "roads", size) : "",
    },
    geographyOpacity: 1 - fade * (1 - MIN_GEOGRAPHY_OPACITY),
    lineOpacity: 1 - fade,
    roadWidth: Math.min(0.7 + Math.max(zoom - MIN_ZOOMS.roads, 0) * 0.45, 3.5),
    stateBorderWidth: zoom < 6 ? 0.45 : 0.8,
    majorGrid: grid?.majorPath ?? "",
    minorGrid: grid?.minorPath ?? "",
    zones: zones.map((zone) => createCirclePath(zone, canvas)).join(""),
    accuracyCircles: createAccuracyCircles(overlays.markers, canvas),
    track: createTrackPath(overlays.track, canvas),
    trackDots: createDotsPath(trackDots, TRACK_DOT_RADIUS),
    placeDots: createDotsPath(
      labels.flatMap((label) => label.dot ?? []),
      2.25,
    ),
    labels,
  };
}
