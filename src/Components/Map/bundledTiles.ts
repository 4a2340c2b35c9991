import { createTileSource, type TileArchive, type TileLevel } from "../../Model/Map/tiles.ts";

/** Metro evaluates a module when it is first required, so a level costs nothing until the map draws it. */
const ARCHIVE_LOADERS: Record<TileLevel, () => TileArchive> = {
  0: () => require("../../../assets/map/level0.json"),
  2: () => require("../../../assets/map/level2.json"),
  4: () => require("../../../assets/map/level4.json"),
  5: () => require("../../../assets/map/level5.json"),
};

export const bundledTileSource = createTileSource((level) => ARCHIVE_LOADERS[level]());
