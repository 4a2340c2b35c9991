import type { NavigationKey } from "../../../src/Services/ScreenSharing.ts";
import { containsPoint, type Rectangle } from "./canvas.ts";

export const APP_COUNT = 12;
export const ROW_COUNT = 20;
export const HEADER_HEIGHT = 96;
const ICON_SIZE = 56;
const ROW_PITCH = 64;

export type Size = { width: number; height: number };

/** What the simulated screen shows: a home screen, the recent apps, or an app, which is a scrolling list of switches. */
export type Desktop = {
  view: "home" | "recents" | "app";
  /** Most recent first. In the `app` view, the first one is open. */
  recentApps: number[];
  scrollOffset: number;
  enabledRows: number[];
};

export const INITIAL_DESKTOP: Desktop = { view: "home", recentApps: [5, 2], scrollOffset: 0, enabledRows: [0, 1, 4] };

export function listIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function getIconBounds(app: number, { width, height }: Size): Rectangle {
  const columnCount = width > height ? 6 : 4;
  const columnWidth = (width - 24) / columnCount;
  const rowsFromBottom = APP_COUNT / columnCount - Math.floor(app / columnCount);
  const x = 12 + columnWidth * ((app % columnCount) + 0.5) - ICON_SIZE / 2;
  return { x, y: height - 84 - rowsFromBottom * 92, width: ICON_SIZE, height: ICON_SIZE };
}

export function getRowBounds(row: number, { scrollOffset }: Desktop, { width }: Size): Rectangle {
  return { x: 12, y: HEADER_HEIGHT + 12 + row * ROW_PITCH - scrollOffset, width: width - 24, height: ROW_PITCH - 8 };
}

export function getRecentCardBounds(position: number, { width }: Size): Rectangle {
  return { x: 32, y: 72 + position * 176, width: width - 64, height: 160 };
}

function openApp(desktop: Desktop, app: number | undefined): Desktop {
  if (app === undefined) return desktop;
  const recentApps = [app, ...desktop.recentApps.filter((other) => other !== app)];
  return { ...desktop, view: "app", recentApps, scrollOffset: 0 };
}

/** `x` and `y` are in dp. */
export function applyTap(desktop: Desktop, size: Size, x: number, y: number): Desktop {
  const isHit = (bounds: Rectangle): boolean => containsPoint(bounds, x, y);
  if (desktop.view === "home") {
    return openApp(
      desktop,
      listIndexes(APP_COUNT).find((app) => isHit(getIconBounds(app, size))),
    );
  }
  if (desktop.view === "recents") {
    return openApp(
      desktop,
      desktop.recentApps.find((_, position) => isHit(getRecentCardBounds(position, size))),
    );
  }
  const row = listIndexes(ROW_COUNT).find((candidate) => isHit(getRowBounds(candidate, desktop, size)));
  if (row === undefined || y < HEADER_HEIGHT) return desktop;
  const otherRows = desktop.enabledRows.filter((other) => other !== row);
  return { ...desktop, enabledRows: desktop.enabledRows.includes(row) ? otherRows : [...otherRows, row] };
}

export function applySwipe(desktop: Desktop, size: Size, distanceY: number): Desktop {
  if (desktop.view !== "app") return desktop;
  const maxOffset = HEADER_HEIGHT + 32 + ROW_COUNT * ROW_PITCH - size.height;
  return { ...desktop, scrollOffset: Math.min(Math.max(desktop.scrollOffset - distanceY, 0), maxOffset) };
}

export function applyKey(desktop: Desktop, key: NavigationKey): Desktop {
  return { ...desktop, view: key === "recents" ? "recents" : "home" };
}
