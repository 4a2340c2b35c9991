import {
  EARTH_RADIUS_M,
  findCentralLongitude,
  offsetCoordinate,
  RADIANS_PER_DEGREE,
  wrapLongitude,
  type Coordinate,
  type GeoCircle,
} from "../Location/geodesy.ts";
import { clampNumber, type Point, type Size } from "../geometry.ts";

// A point is in Web Mercator coordinates from 0 to 1 ("world"), or in dp from a view's top left corner ("screen").
// The world repeats to the east and west: world points whose `x` differ by a whole number are the same place.

/** The world point at the centre of the view. Each step of `zoom` doubles the scale. */
export type Camera = Point & { zoom: number };

export type Viewport = { camera: Camera; size: Size };

export const MIN_ZOOM = 0.4;
/** A geofence of the smallest radius, 50 m, fills most of a phone's width. */
export const MAX_ZOOM = 18;
/** The latitude at which the Mercator world is square. */
const MAX_LATITUDE = 85.051129;
const WORLD_SIZE_AT_ZOOM_0 = 256;
/** Keeps fitted pins clear of the edges and of the controls. */
const FIT_PADDING = { x: 88, y: 44 };
/** A lone precise fix is shown with some surroundings. */
const MAX_FIT_ZOOM = 17;

const WORLD_CAMERA: Camera = { x: 0.52, y: 0.42, zoom: 0.6 };

// The functions marked "worklet" also run on the UI thread. Each must be declared before the worklets that call it.

function getWorldSize(zoom: number): number {
  "worklet";
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}

/** The repetition of `worldPoint` that is closest to `reference`. */
export function findNearestCopy(worldPoint: Point, reference: Point): Point {
  "worklet";
  return { x: worldPoint.x - Math.round(worldPoint.x - reference.x), y: worldPoint.y };
}

export function toScreenPoint(worldPoint: Point, { camera, size }: Viewport): Point {
  "worklet";
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (worldPoint.x - camera.x) * worldSize + size.width / 2,
    y: (worldPoint.y - camera.y) * worldSize + size.height / 2,
  };
}

export function toWorldPoint(screenPoint: Point, { camera, size }: Viewport): Point {
  "worklet";
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x + (screenPoint.x - size.width / 2) / worldSize,
    y: camera.y + (screenPoint.y - size.height / 2) / worldSize,
  };
}

/** Moves the map's content by `offset` dp. The centre of the view never passes a pole. */
export function panCamera(camera: Camera, offset: Point): Camera {
  "worklet";
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x - offset.x / worldSize,
    y: clampNumber(camera.y - offset.y / worldSize, 0, 1),
    zoom: camera.zoom,
  };
}

/** Changes the zoom while the content under `anchor`, a screen point, stays where it is. */
export function zoomCamera(viewport: Viewport, zoomChange: number, anchor: Point): Camera {
  "worklet";
  const { camera, size } = viewport;
  const zoomedCamera = { x: camera.x, y: camera.y, zoom: clampNumber(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM) };
  const movedAnchor = toScreenPoint(toWorldPoint(anchor, viewport), { camera: zoomedCamera, size });
  return panCamera(zoomedCamera, { x: anchor.x - movedAnchor.x, y: anchor.y - movedAnchor.y });
}

/** The transform, about its centre, that makes a picture drawn for `drawnCamera` appear as seen by `liveCamera`. */
export function getCameraTransform(drawnCamera: Camera, liveCamera: Camera): Point & { scale: number } {
  "worklet";
  const worldSize = getWorldSize(liveCamera.zoom);
  return {
    x: (drawnCamera.x - liveCamera.x) * worldSize,
    y: (drawnCamera.y - liveCamera.y) * worldSize,
    scale: 2 ** (liveCamera.zoom - drawnCamera.zoom),
  };
}

export function projectCoordinate({ lat, lng }: Coordinate): Point {
  const latitude = clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.atanh(Math.sin(latitude)) / (2 * Math.PI) };
}

function toLongitude(worldX: number): number {
  return (worldX - 0.5) * 360;
}

export function unprojectPoint({ x, y }: Point): Coordinate {
  return {
    lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: wrapLongitude(toLongitude(x)),
  };
}

export function locateOnScreen(coordinate: Coordinate, viewport: Viewport): Point {
  return toScreenPoint(findNearestCopy(projectCoordinate(coordinate), viewport.camera), viewport);
}

/** In degrees. The longitudes are not wrapped, so `west` is below `east` also across the antimeridian. */
export function getVisibleBounds(viewport: Viewport): Record<"north" | "south" | "west" | "east", number> {
  const topLeft = toWorldPoint({ x: 0, y: 0 }, viewport);
  const bottomRight = toWorldPoint({ x: viewport.size.width, y: viewport.size.height }, viewport);
  return {
    north: unprojectPoint(topLeft).lat,
    south: unprojectPoint(bottomRight).lat,
    west: toLongitude(topLeft.x),
    east: toLongitude(bottomRight.x),
  };
}

export function getMetresPerDp(lat: number, zoom: number): number {
  const latitude = clampNumber(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE;
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(latitude)) / getWorldSize(zoom);
}

/** The closest camera that shows every circle above the lowest `bottomInset` dp of the view. */
export function fitCamera(circles: readonly GeoCircle[], size: Size, bottomInset = 0): Camera {
  if (circles.length === 0) return WORLD_CAMERA;
  const minimum = { x: Infinity, y: Infinity };
  const maximum = { x: -Infinity, y: -Infinity };
  const centralPoint = projectCoordinate({ lat: 0, lng: findCentralLongitude(circles) });
  for (const circle of circles) {
    const centre = findNearestCopy(projectCoordinate(circle), centralPoint);
    const radius = Math.abs(centre.y - projectCoordinate(offsetCoordinate(circle, circle.radiusM, 0)).y);
    for (const axis of ["x", "y"] as const) {
      minimum[axis] = Math.min(minimum[axis], centre[axis] - radius);
      maximum[axis] = Math.max(maximum[axis], centre[axis] + radius);
    }
  }
  const width = Math.max(size.width - 2 * FIT_PADDING.x, FIT_PADDING.x);
  const height = Math.max(size.height - bottomInset - 2 * FIT_PADDING.y, FIT_PADDING.y);
  const worldSize = Math.min(width / (maximum.x - minimum.x), height / (maximum.y - minimum.y));
  const zoom = clampNumber(Math.log2(worldSize / WORLD_SIZE_AT_ZOOM_0), MIN_ZOOM, MAX_FIT_ZOOM);
  const centredCamera = { x: (minimum.x + maximum.x) / 2, y: (minimum.y + maximum.y) / 2, zoom };
  return panCamera(centredCamera, { x: 0, y: -bottomInset / 2 });
}
