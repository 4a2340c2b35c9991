import type { Schemas } from "../../Api/types.ts";
import { COORDINATE_DECIMAL_COUNT } from "./formatLocation.ts";
import type { Coordinate } from "./geodesy.ts";
import { parseDegrees, parseRadius } from "./parseLocation.ts";

type GeofenceInput = Schemas["GeofenceInput"];

/** The numbers are held as typed. */
export type GeofenceFormValues = Omit<GeofenceInput, "lat" | "lng" | "radiusM"> & {
  lat: string;
  lng: string;
  radiusM: string;
};

/** What the editor's minus and plus buttons step through. */
const RADIUS_STEPS_M = [50, 100, 150, 200, 300, 500, 750, 1000, 1500, 2000, 3000, 5000, 10_000, 20_000, 50_000];

const NEW_GEOFENCE_VALUES: GeofenceFormValues = {
  name: "",
  lat: "",
  lng: "",
  radiusM: "500",
  trigger: "exit",
  action: "alert",
  altPolicyId: null,
};

export function formatDegreesInput(degrees: number): string {
  return String(Number(degrees.toFixed(COORDINATE_DECIMAL_COUNT)));
}

export function toGeofenceFormValues(geofence: GeofenceInput | undefined): GeofenceFormValues {
  if (!geofence) return NEW_GEOFENCE_VALUES;
  const { name, lat, lng, radiusM, trigger, action, altPolicyId } = geofence;
  return { name, lat: String(lat), lng: String(lng), radiusM: String(radiusM), trigger, action, altPolicyId };
}

/** Null while a coordinate is invalid. */
export function readCentre(values: Pick<GeofenceFormValues, "lat" | "lng">): Coordinate | null {
  const { value: lat } = parseDegrees(values.lat, "lat");
  const { value: lng } = parseDegrees(values.lng, "lng");
  return lat === undefined || lng === undefined ? null : { lat, lng };
}

/** `values` must have passed the form's validation. */
export function toGeofenceInput(values: GeofenceFormValues): GeofenceInput {
  const centre = readCentre(values);
  const { value: radiusM } = parseRadius(values.radiusM);
  if (centre === null || radiusM === undefined) throw new Error("values.lat, values.lng or values.radiusM is invalid.");
  return { ...values, ...centre, radiusM, altPolicyId: values.action === "altPolicy" ? values.altPolicyId : null };
}

/** The next step above or below `radiusM`, or undefined at the end of the range. */
export function findRadiusStep(radiusM: number, direction: "up" | "down"): number | undefined {
  return direction === "up"
    ? RADIUS_STEPS_M.find((step) => step > radiusM)
    : RADIUS_STEPS_M.findLast((step) => step < radiusM);
}
