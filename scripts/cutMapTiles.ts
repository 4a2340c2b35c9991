// Cuts the map's tiles into assets/map:  npm run map:tiles -- SOURCE_DIRECTORY
//
// SOURCE_DIRECTORY holds Natural Earth data (public domain, naturalearthdata.com) in WGS 84, simplified to 2–4 km.
// Each TopoJSON file has one object, named "layer".
//
//   countries-overview.topo.json  countries at 1:110m
//   countries.topo.json           countries, each with a "name" property
//   lakes.topo.json               polygons
//   urban-areas.topo.json         polygons
//   state-borders.topo.json       first-level administrative borders, as lines
//   roads.topo.json               major roads, as lines
//   places.json                   rows of [name, longitude, latitude, rank]; rank 0 is the most prominent
import { geoArea, geoCentroid } from "d3-geo";
import type { Feature, Geometry, MultiLineString, MultiPolygon, Polygon, Position } from "geojson";
import GeoJSONVT, { type LegacyTile } from "geojson-vt";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { feature, merge, mesh } from "topojson-client";
import { getMaxPlaceRank } from "../src/Model/Map/labels.ts";
import {
  TILE_EXTENT,
  TILE_LEVELS,
  type DeltaPath,
  type Tile,
  type TileArchive,
  type TileLevel,
} from "../src/Model/Map/tiles.ts";

type Topology = Parameters<typeof merge>[0];
type TopologyLayer = Extract<Parameters<typeof mesh>[1], { type: "GeometryCollection" }>;
type LayerName = keyof Tile["layers"];
type Tags = { layer: LayerName } | { list: "countries" | "places"; name: string; rank: number };

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../assets/map");
/** In tile units. Just enough overlap to hide the seams. */
const TILE_BUFFER = 4;
/** In tile units: 1 to 2 dp at the closest zoom that draws the level. The last level keeps all detail. */
const TOLERANCES: Record<TileLevel, number> = { 0: 3, 2: 4.5, 4: 6, 5: 1 };

const [sourceDirectory] = process.argv.slice(2);
if (!sourceDirectory) throw new Error("Pass SOURCE_DIRECTORY, the directory of the Natural Earth files.");

const readJson = (name: string): unknown => JSON.parse(readFileSync(path.join(sourceDirectory, name), "utf8"));

function readTopology(name: string): { topology: Topology; layer: TopologyLayer } {
  const topology = readJson(`${name}.topo.json`) as Topology;
  return { topology, layer: topology.objects.layer as TopologyLayer };
}

/** The sources are spherical and jump by 360° at the antimeridian. geojson-vt needs planar lines and wraps them itself. */
function unwrapLine(line: Position[]): Position[] {
  let previousLng = line[0]?.[0] ?? 0;
  return line.map(([lng = 0, lat = 0]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [previousLng, lat];
  });
}

function unwrapRing(ring: Position[]): Position[] {
  const positions = unwrapLine(ring);
  const [firstLng = 0, firstLat = 0] = positions[0] ?? [];
  const [lastLng = 0] = positions.at(-1) ?? [];
  // Only Antarctica circles the globe; it is closed along the south pole.
  const circlesPole = Math.abs(lastLng - firstLng) > 180;
  return circlesPole ? [...positions, [lastLng, -90], [firstLng, -90], [firstLng, firstLat]] : positions;
}

function createFeature(geometry: Geometry, properties: Tags): Feature {
  return { type: "Feature", geometry, properties };
}

function createPolygonFeatures(layer: LayerName, { coordinates }: MultiPolygon): Feature[] {
  return coordinates.map((rings) => createFeature({ type: "Polygon", coordinates: rings.map(unwrapRing) }, { layer }));
}

function createLineFeatures(layer: LayerName, { coordinates }: MultiLineString): Feature[] {
  return coordinates.map((line) => createFeature({ type: "LineString", coordinates: unwrapLine(line) }, { layer }));
}

function readPolygons(layerName: LayerName, fileName: string): Feature[] {
  const { topology, layer } = readTopology(fileName);
  return createPolygonFeatures(layerName, merge(topology, layer.geometries as Parameters<typeof merge>[1]));
}

function readLines(layerName: LayerName, fileName: string): Feature[] {
  const { topology, layer } = readTopology(fileName);
  return createLineFeatures(layerName, mesh(topology, layer));
}

function readCountries(fileName: string): Feature[] {
  const { topology, layer } = readTopology(fileName);
  const borders = mesh(topology, layer, (first, second) => first !== second);
  return [...readPolygons("land", fileName), ...createLineFeatures("countryBorders", borders)];
}

/** A name stands on the country's largest part. Its rank is the zoom at which that part is about as wide as the name. */
function readCountryNames(): Feature[] {
  const { topology, layer } = readTopology("countries");
  return feature(topology, layer).features.flatMap(({ geometry, properties }) => {
    if (geometry?.type !== "Polygon" && geometry?.type !== "MultiPolygon") return [];
    const parts = geometry.type === "Polygon" ? [geometry.coordinates] : geometry.coordinates;
    const mainPart = parts
      .map((coordinates): Polygon => ({ type: "Polygon", coordinates }))
      .reduce((largest, part) => (geoArea(part) > geoArea(largest) ? part : largest));
    const { name } = properties as { name: string };
    const [lng, lat] = geoCentroid(mainPart);
    const widthAtZoom0 = (Math.sqrt(geoArea(mainPart)) / (2 * Math.PI * Math.cos((lat * Math.PI) / 180))) * 256;
    const rank = Math.round(Math.log2((Math.min(name.length, 12) * 6) / widthAtZoom0) * 10) / 10;
    return rank < 7
      ? [createFeature({ type: "Point", coordinates: [lng, lat] }, { list: "countries", name, rank })]
      : [];
  });
}

function readPlaces(maxRank: number): Feature[] {
  return (readJson("places.json") as [string, number, number, number][])
    .filter(([, , , rank]) => rank <= maxRank)
    .map(([name, lng, lat, rank]) =>
      createFeature({ type: "Point", coordinates: [lng, lat] }, { list: "places", name, rank }),
    );
}

function readFeatures(level: TileLevel, maxZoom: number): Feature[] {
  if (level === 0) return [...readCountries("countries-overview"), ...readCountryNames()];
  return [
    ...readCountries("countries"),
    ...readPolygons("lakes", "lakes"),
    ...readLines("stateBorders", "state-borders"),
    ...(level >= 4 ? [...readPolygons("urbanAreas", "urban-areas"), ...readLines("roads", "roads")] : []),
    ...(level <= 4 ? readCountryNames() : []),
    ...readPlaces(getMaxPlaceRank(maxZoom)),
  ];
}

function encodeDeltas(vertices: [number, number][]): DeltaPath {
  return vertices.flatMap(([x, y], index) => {
    const [previousX, previousY] = vertices[index - 1] ?? [0, 0];
    return index > 0 && x === previousX && y === previousY ? [] : [x - previousX, y - previousY];
  });
}

function convertTile({ features }: LegacyTile): Tile {
  const tile: Tile = { layers: {}, countries: [], places: [] };
  for (const { type, geometry, tags: untypedTags } of features) {
    const tags = untypedTags as Tags;
    if (type !== 1 && "layer" in tags) (tile.layers[tags.layer] ??= []).push(...geometry.map(encodeDeltas));
    if (type === 1 && "list" in tags) {
      // A point in the buffer belongs to the neighbouring tile.
      const ownPoints = geometry.filter((point) => point.every((value) => value >= 0 && value < TILE_EXTENT));
      for (const [x, y] of ownPoints) tile[tags.list].push([tags.name, x, y, tags.rank]);
    }
  }
  return tile;
}

/** Hermes stores a string in two bytes per character as soon as one character is not ASCII. */
function stringifyAsAscii(tile: Tile): string {
  return JSON.stringify(tile).replace(
    /[^ -~]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, "0")}`,
  );
}

for (const [index, { level }] of TILE_LEVELS.entries()) {
  const features = readFeatures(level, TILE_LEVELS[index + 1]?.minZoom ?? Infinity);
  // geojson-vt does not simplify its maxZoom, so that is one level deeper.
  const options = { extent: TILE_EXTENT, buffer: TILE_BUFFER, tolerance: TOLERANCES[level], maxZoom: level + 1 };
  const tileIndex = new GeoJSONVT({ type: "FeatureCollection", features }, { ...options, indexMaxZoom: 0 });
  const archive: TileArchive = {};
  for (let column = 0; column < 2 ** level; column++) {
    for (let row = 0; row < 2 ** level; row++) {
      const tile = tileIndex.getTile(level, column, row);
      if (tile?.features.length) archive[`${column}/${row}`] = stringifyAsAscii(convertTile(tile));
    }
  }
  const text = `${JSON.stringify(archive, null, 1)}\n`;
  writeFileSync(path.join(OUTPUT_DIRECTORY, `level${level}.json`), text);
  console.log(`Level ${level}: ${Object.keys(archive).length} tiles, ${text.length} bytes`);
}
