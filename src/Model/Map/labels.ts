import type { Point, Size } from "../geometry.ts";
import type { Viewport } from "./camera.ts";
import { isOnCanvas } from "./paths.ts";
import type { PositionedTile, TileLabel } from "./tiles.ts";

export type LabelKind = "geofence" | "country" | "city" | "town" | "grid";

export const LABEL_FONT_SIZES: Record<LabelKind, number> = { geofence: 13, country: 11, city: 13, town: 11, grid: 10 };

/** `anchors` are the possible centres of the text, best first. `dot` marks the position that the text names. */
export type LabelCandidate = { kind: LabelKind; text: string; anchors: Point[]; dot?: Point };

export type Label = Point & { kind: LabelKind; text: string; dot?: Point };

/** A rectangle by its centre. */
export type Box = Point & Size;

/** Keeps the map below 400 SVG elements on a screen of any size. */
const MAX_LABEL_COUNT = 64;
const LABEL_GAP = { x: 14, y: 10 };
const MAX_CITY_RANK = 4;
const COUNTRY_ZOOMS = { minimum: 1.5, maximum: 6.5 };
/** Vertical distances from a place to the centre of its name. */
const PLACE_LABEL_OFFSETS = { besideDot: [-11, 11], besideMarker: [34, -34] };
const NO_GAP = { x: 0, y: 0 };

/** SVG text cannot be measured before it is drawn, so this is a generous estimate. */
export function estimateLabelSize(kind: LabelKind, text: string): Size {
  const fontSize = LABEL_FONT_SIZES[kind];
  const narrowWidth = kind === "country" ? 0.76 : 0.58;
  const isWide = (character: string) => character >= "\u2e80";
  const widthInEms = [...text].reduce((sum, character) => sum + (isWide(character) ? 1.1 : narrowWidth), 0);
  return { width: widthInEms * fontSize, height: fontSize };
}

function doBoxesOverlap(first: Box, second: Box, gap: Point): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 + gap.x &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2 + gap.y
  );
}

/** Gives each candidate, in order of priority, its first anchor that is clear of `obstacles` and of earlier labels. */
export function placeLabels(candidates: LabelCandidate[], obstacles: Box[], canvasSize: Size): Label[] {
  const labels: Label[] = [];
  const labelBoxes: Box[] = [];
  const isFree = (box: Box) =>
    isOnCanvas(box, canvasSize) &&
    !labelBoxes.some((other) => doBoxesOverlap(box, other, LABEL_GAP)) &&
    !obstacles.some((obstacle) => doBoxesOverlap(box, obstacle, NO_GAP));

  for (const { anchors, ...label } of candidates) {
    if (labels.length === MAX_LABEL_COUNT) break;
    const size = estimateLabelSize(label.kind, label.text);
    const anchor = anchors.find((point) => isFree({ ...point, ...size }));
    if (!anchor) continue;
    labels.push({ ...label, ...anchor });
    labelBoxes.push({ ...anchor, ...size });
  }
  return labels;
}

type RankedName = Point & { name: string; rank: number };

function listNames(tiles: PositionedTile[], list: "countries" | "places", maxRank: number, size: Size): RankedName[] {
  return tiles
    .flatMap(({ tile, origin, scale }) =>
      tile[list].map(([name, x, y, rank]: TileLabel) => ({
        name,
        rank,
        x: origin.x + x * scale,
        y: origin.y + y * scale,
      })),
    )
    .filter((name) => name.rank <= maxRank && isOnCanvas(name, size))
    .sort((first, second) => first.rank - second.rank);
}

/** The least prominent place rank that is labelled at `zoom`. */
export function getMaxPlaceRank(zoom: number): number {
  return Math.floor((zoom - 2.5) * 2.3);
}

/** Country and place names, most prominent first. A country's rank is the zoom from which its name fits. */
export function listTileLabels(tiles: PositionedTile[], viewport: Viewport, markerBoxes: Box[]): LabelCandidate[] {
  const {
    camera: { zoom },
    size,
  } = viewport;
  const showsCountries = zoom >= COUNTRY_ZOOMS.minimum && zoom < COUNTRY_ZOOMS.maximum;
  const countries = (showsCountries ? listNames(tiles, "countries", zoom, size) : []).map(
    ({ name, x, y }): LabelCandidate => ({
      kind: "country",
      text: name.toUpperCase(),
      anchors: [0, 18, -18].map((offset) => ({ x, y: y + offset })),
    }),
  );
  const placeNames = listNames(tiles, "places", getMaxPlaceRank(zoom), size);
  const places = placeNames.map(({ name, rank, x, y }): LabelCandidate => {
    const isCovered = markerBoxes.some((box) => doBoxesOverlap(box, { x, y, width: 0, height: 0 }, NO_GAP));
    const offsets = isCovered ? PLACE_LABEL_OFFSETS.besideMarker : PLACE_LABEL_OFFSETS.besideDot;
    return {
      kind: rank <= MAX_CITY_RANK ? "city" : "town",
      text: name,
      anchors: offsets.map((offset) => ({ x, y: y + offset })),
      dot: { x, y },
    };
  });
  return [...countries, ...places];
}
