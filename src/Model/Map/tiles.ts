import { clampNumber, type Point } from "../geometry.ts";
import { toScreenPoint, toWorldPoint, type Viewport } from "./camera.ts";

/** Tile coordinates are integers from 0 to this value. */
export const TILE_EXTENT = 4096;

/** The zoom levels at which tiles are cut, and the camera zoom from which each is drawn. */
export const TILE_LEVELS = [
  { level: 0, minZoom: 0 },
  { level: 2, minZoom: 2.5 },
  { level: 4, minZoom: 4.5 },
  { level: 5, minZoom: 6.5 },
] as const;

export type TileLevel = (typeof TILE_LEVELS)[number]["level"];

export type PolygonLayer = "land" | "urbanAreas" | "lakes";
export type LineLayer = "countryBorders" | "stateBorders" | "roads";

/** A ring or a line as `[x, y, dx, dy, dx, dy, …]`, which is half the size of absolute coordinates. */
export type DeltaPath = number[];

/** Rank 0 is the most prominent. */
export type TileLabel = [name: string, x: number, y: number, rank: number];

export type Tile = {
  layers: Partial<Record<PolygonLayer | LineLayer, DeltaPath[]>>;
  countries: TileLabel[];
  places: TileLabel[];
};

/** One level's file. Each "column/row" holds a tile as JSON text, so that only visible tiles are ever parsed. */
export type TileArchive = Record<string, string | undefined>;

/** Returns null for open sea. */
export type TileSource = (level: TileLevel, column: number, row: number) => Tile | null;

/** A tile, with the screen position of its top left corner and the dp per tile unit. */
export type PositionedTile = { tile: Tile; origin: Point; scale: number };

/** Several screens' worth, so that panning back parses nothing. */
const CACHED_TILE_COUNT = 24;

export function createTileSource(loadArchive: (level: TileLevel) => TileArchive): TileSource {
  const cache = new Map<string, Tile>();
  return (level, column, row) => {
    const text = loadArchive(level)[`${column}/${row}`];
    if (text === undefined) return null;
    const key = `${level}/${column}/${row}`;
    const tile = cache.get(key) ?? (JSON.parse(text) as Tile);
    // A Map iterates in insertion order, so inserting again keeps the least recently used tile first.
    cache.delete(key);
    cache.set(key, tile);
    for (const oldKey of [...cache.keys()].slice(0, -CACHED_TILE_COUNT)) cache.delete(oldKey);
    return tile;
  };
}

export function loadVisibleTiles(source: TileSource, viewport: Viewport): PositionedTile[] {
  const { level } = TILE_LEVELS.findLast(({ minZoom }) => minZoom <= viewport.camera.zoom) ?? TILE_LEVELS[0];
  const tileCount = 2 ** level;
  const toColumn = (worldX: number) => Math.floor(worldX * tileCount);
  const toRow = (worldY: number) => clampNumber(Math.floor(worldY * tileCount), 0, tileCount - 1);
  const topLeft = toWorldPoint({ x: 0, y: 0 }, viewport);
  const bottomRight = toWorldPoint({ x: viewport.size.width, y: viewport.size.height }, viewport);

  const tiles: PositionedTile[] = [];
  for (let column = toColumn(topLeft.x); column <= toColumn(bottomRight.x); column++) {
    for (let row = toRow(topLeft.y); row <= toRow(bottomRight.y); row++) {
      const wrappedColumn = ((column % tileCount) + tileCount) % tileCount;
      const tile = source(level, wrappedColumn, row);
      if (!tile) continue;
      const origin = toScreenPoint({ x: column / tileCount, y: row / tileCount }, viewport);
      const rightEdge = toScreenPoint({ x: (column + 1) / tileCount, y: 0 }, viewport).x;
      tiles.push({ tile, origin, scale: (rightEdge - origin.x) / TILE_EXTENT });
    }
  }
  return tiles;
}
