import { formatDistance } from "../Location/formatLocation.ts";
import { wrapLongitude } from "../Location/geodesy.ts";
import {
  getMetresPerDp,
  getVisibleBounds,
  locateOnScreen,
  unprojectPoint,
  type Camera,
  type Viewport,
} from "./camera.ts";
import { estimateLabelSize, type LabelCandidate } from "./labels.ts";

export type Grid = { majorPath: string; minorPath: string; labels: LabelCandidate[] };

export type ScaleBar = { width: number; text: string };

const MAX_MAJOR_LINE_SPACING = 240;
const MINOR_LINES_PER_MAJOR_LINE = 5;
const LABEL_INSET = 12;
const MAX_SCALE_BAR_WIDTH = 110;

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `limit`. */
function roundDownToStep(limit: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(limit));
  return magnitude * ([5, 2].find((factor) => factor * magnitude <= limit) ?? 1);
}

type GridLine = { degrees: number; isMajor: boolean; text: string };

function listGridLines(from: number, to: number, length: number, hemispheres: "NS" | "EW"): GridLine[] {
  if (to <= from) return [];
  const majorStep = roundDownToStep(((to - from) / length) * MAX_MAJOR_LINE_SPACING);
  const minorStep = majorStep / MINOR_LINES_PER_MAJOR_LINE;
  const decimalCount = Math.max(0, Math.ceil(-Math.log10(majorStep) - 1e-9));
  const lines: GridLine[] = [];
  for (let index = Math.ceil(from / minorStep); index * minorStep <= to; index++) {
    const degrees = wrapLongitude(index * minorStep);
    const text = `${Math.abs(degrees).toFixed(decimalCount)}° ${hemispheres.charAt(degrees < 0 ? 1 : 0)}`;
    lines.push({ degrees, isMajor: index % MINOR_LINES_PER_MAJOR_LINE === 0, text });
  }
  return lines;
}

/** Parallels and meridians at round degrees. Their labels are `margin` dp inside the canvas, where the view begins. */
export function createGrid(viewport: Viewport, margin: number): Grid {
  const { width, height } = viewport.size;
  const { north, south, west, east } = getVisibleBounds(viewport);
  const parallels = listGridLines(south, north, height, "NS").map((line) => {
    const y = Math.round(locateOnScreen({ lat: line.degrees, lng: 0 }, viewport).y);
    const x = margin + LABEL_INSET / 2 + estimateLabelSize("grid", line.text).width / 2;
    return { ...line, path: `M0 ${y}H${width}`, anchor: { x, y } };
  });
  const meridians = listGridLines(west, east, width, "EW").map((line) => {
    const x = Math.round(locateOnScreen({ lat: 0, lng: line.degrees }, viewport).x);
    return { ...line, path: `M${x} 0V${height}`, anchor: { x, y: margin + LABEL_INSET } };
  });
  const majorLines = [...parallels, ...meridians].filter((line) => line.isMajor);
  const minorLines = [...parallels, ...meridians].filter((line) => !line.isMajor);
  return {
    majorPath: majorLines.map((line) => line.path).join(""),
    minorPath: minorLines.map((line) => line.path).join(""),
    labels: majorLines.map(({ text, anchor }) => ({ kind: "grid", text, anchors: [anchor] })),
  };
}

/** A round distance and its length at the centre of the view. */
export function createScaleBar(camera: Camera): ScaleBar {
  const metresPerDp = getMetresPerDp(unprojectPoint(camera).lat, camera.zoom);
  const distanceM = roundDownToStep(metresPerDp * MAX_SCALE_BAR_WIDTH);
  return { width: distanceM / metresPerDp, text: formatDistance(distanceM) };
}
