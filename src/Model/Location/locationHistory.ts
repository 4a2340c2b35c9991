import type { Schemas } from "../../Api/types.ts";
import { DEVICE_STATUSES, FORM_FACTOR_ICONS } from "../Devices/deviceStatus.ts";
import { formatDay } from "../Text/formatTime.ts";
import { measureDistanceM } from "./geodesy.ts";
import type { Pin } from "../Map/markers.ts";

type LocationPoint = Schemas["LocationPoint"];

export type HistoryItem =
  | { kind: "day"; key: string; title: string; pointCount: number }
  | {
      kind: "point";
      key: string;
      point: LocationPoint;
      /** From the point before. 0 if that is within the accuracy of the two, null for the oldest point. */
      movedM: number | null;
    };

/** Non-compliance outranks the connection status, as it is what needs attention. */
export function toPin(location: Schemas["DeviceLocation"]): Pin {
  const { id, name, lat, lng, accuracyM } = location;
  const { label, tone } = DEVICE_STATUSES[location.status];
  const position = { id, name, lat, lng, accuracyM };
  if (location.compliant === false) {
    return { ...position, statusText: `${label}, non-compliant`, tone: "error", icon: "shield-alert" };
  }
  const icon = location.status === "offline" ? "cloud-off-outline" : FORM_FACTOR_ICONS[location.formFactor];
  return { ...position, statusText: label, tone, icon };
}

function measureMovement(point: LocationPoint, previous: LocationPoint | undefined): number | null {
  if (!previous) return null;
  const distanceM = measureDistanceM(previous, point);
  return distanceM > point.accuracyM + previous.accuracyM ? distanceM : 0;
}

/** Flattens `points`, newest first, into list items with a heading before each local day. */
export function groupPointsByDay(points: readonly LocationPoint[], now: number): HistoryItem[] {
  const items: HistoryItem[] = [];
  let heading: Extract<HistoryItem, { kind: "day" }> | undefined;
  for (const [index, point] of points.entries()) {
    const day = new Date(point.recordedAt).toDateString();
    if (heading?.key !== day) {
      heading = { kind: "day", key: day, title: formatDay(point.recordedAt, now), pointCount: 0 };
      items.push(heading);
    }
    heading.pointCount += 1;
    items.push({ kind: "point", key: point.id, point, movedM: measureMovement(point, points[index + 1]) });
  }
  return items;
}
