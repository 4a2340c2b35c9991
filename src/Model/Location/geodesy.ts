/** WGS 84 degrees. */
export type Coordinate = { lat: number; lng: number };

export type GeoCircle = Coordinate & { radiusM: number };

/** The mean radius. A sphere is within 0.5% of the ellipsoid, which is below the accuracy of most fixes. */
export const EARTH_RADIUS_M = 6_371_008.8;

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle distance, by the haversine formula. */
export function measureDistanceM(from: Coordinate, to: Coordinate): number {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine =
    latitudeTerm + Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE) * longitudeTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Moves along a great circle. `lng` is not wrapped, so that an outline stays continuous across the antimeridian. */
export function offsetCoordinate(origin: Coordinate, distanceM: number, bearingDegrees: number): Coordinate {
  const arc = distanceM / EARTH_RADIUS_M;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const originSine = Math.sin(origin.lat * RADIANS_PER_DEGREE);
  const originCosine = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  const targetSine = originSine * Math.cos(arc) + originCosine * Math.sin(arc) * Math.cos(bearing);
  const longitudeOffset = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * originCosine,
    Math.cos(arc) - originSine * targetSine,
  );
  return { lat: Math.asin(targetSine) / RADIANS_PER_DEGREE, lng: origin.lng + longitudeOffset / RADIANS_PER_DEGREE };
}

export function toAccuracyCircle({ lat, lng, accuracyM }: Coordinate & { accuracyM: number }): GeoCircle {
  return { lat, lng, radiusM: accuracyM };
}

/** The same meridian, from -180 to 180. */
export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

/** The middle of the narrowest range of longitudes that holds all `coordinates`. It may cross the antimeridian. */
export function findCentralLongitude(coordinates: readonly Coordinate[]): number {
  const longitudes = coordinates.map(({ lng }) => lng).sort((first, second) => first - second);
  let previousLng = (longitudes.at(-1) ?? 0) - 360;
  let widestGap = { width: 0, eastLng: 180 };
  for (const lng of longitudes) {
    if (lng - previousLng > widestGap.width) widestGap = { width: lng - previousLng, eastLng: lng };
    previousLng = lng;
  }
  return wrapLongitude(widestGap.eastLng + (360 - widestGap.width) / 2);
}
