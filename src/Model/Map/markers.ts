import Supercluster from "supercluster";
import { findCentralLongitude, wrapLongitude, type Coordinate } from "../Location/geodesy.ts";
import type { IconName } from "../iconName.ts";
import type { Tone } from "../theme.ts";
import { getVisibleBounds, MAX_ZOOM, type Viewport } from "./camera.ts";

export type Pin = Coordinate & {
  id: string;
  accuracyM: number;
  name: string;
  /** For screen readers: what the colour says. */
  statusText: string;
  tone: Tone;
  icon: IconName;
};

export type Cluster = Coordinate & { clusterId: number; pinCount: number; errorCount: number };

export type Marker = (Pin & { kind: "pin" }) | (Cluster & { kind: "cluster" });

export type MarkerIndex = {
  listMarkers(viewport: Viewport): Marker[];
  listPins(cluster: Cluster): Pin[];
  /** The zoom at which the cluster splits, or null if its pins are too close to separate at any zoom. */
  findExpansionZoom(cluster: Cluster): number | null;
};

/** Wider than a touch target, so that markers neither overlap nor exceed about a hundred per screen. */
const CLUSTER_RADIUS = 60;

export function createMarkerIndex(pins: readonly Pin[]): MarkerIndex {
  // Supercluster never joins points across the antimeridian, so it gets longitudes relative to the middle of the pins.
  const centralLng = findCentralLongitude(pins);
  const index = new Supercluster<Pin, { errorCount: number }>({
    radius: CLUSTER_RADIUS,
    extent: 256,
    maxZoom: MAX_ZOOM,
    map: (pin) => ({ errorCount: pin.tone === "error" ? 1 : 0 }),
    reduce: (total, part) => {
      total.errorCount += part.errorCount;
    },
  }).load(
    pins.map((pin) => ({
      type: "Feature",
      properties: pin,
      geometry: { type: "Point", coordinates: [wrapLongitude(pin.lng - centralLng), pin.lat] },
    })),
  );

  return {
    listMarkers(viewport) {
      const { north, south, west, east } = getVisibleBounds(viewport);
      const features = index.getClusters([west - centralLng, south, east - centralLng, north], viewport.camera.zoom);
      return features.map(({ properties, geometry }): Marker => {
        if (!("cluster" in properties)) return { ...properties, kind: "pin" };
        const [relativeLng = 0, lat = 0] = geometry.coordinates;
        const lng = wrapLongitude(relativeLng + centralLng);
        const { cluster_id: clusterId, point_count: pinCount, errorCount } = properties;
        return { kind: "cluster", lat, lng, clusterId, pinCount, errorCount };
      });
    },
    listPins: ({ clusterId }) => index.getLeaves(clusterId, Infinity).map((feature) => feature.properties),
    findExpansionZoom({ clusterId }) {
      const zoom = index.getClusterExpansionZoom(clusterId);
      return zoom > MAX_ZOOM ? null : zoom;
    },
  };
}
