import { readFileSync } from "node:fs";
import {
  createTileSource,
  TILE_LEVELS,
  type TileArchive,
  type TileLevel,
  type TileSource,
} from "../../src/Model/Map/tiles.ts";

function readTileFile(level: TileLevel): Buffer {
  return readFileSync(new URL(`../../assets/map/level${level}.json`, import.meta.url));
}

/** The bundled tiles for Node, which has no Metro to `require` them. */
export function createFileTileSource(): TileSource {
  const archives = new Map(
    TILE_LEVELS.map(({ level }) => [level, JSON.parse(readTileFile(level).toString()) as TileArchive]),
  );
  return createTileSource((level) => archives.get(level) ?? {});
}

export function measureTileBytes(): number {
  return TILE_LEVELS.reduce((byteCount, { level }) => byteCount + readTileFile(level).length, 0);
}
