import type { Rectangle, Shape } from "./canvas.ts";
import {
  APP_COUNT,
  getIconBounds,
  getRecentCardBounds,
  getRowBounds,
  HEADER_HEIGHT,
  listIndexes,
  ROW_COUNT,
  type Desktop,
  type Size,
} from "./desktop.ts";

const WHITE = 0xffffff;
const PAGE = 0xeef1f6;
const TEXT = 0xb4bccb;
const WALLPAPER = 0x16304f;
const WALLPAPER_ACCENT = 0x1f4468;
const PANEL = 0x3a5f85;
const APP_COLORS = [0x2f9e62, 0x3f7be8, 0xe8913a, 0xd9534f, 0x8a63d2, 0x1aa3b0, 0xd85c9b];

/** Each glyph is a list of `[x, y, width, height, radius]` within an icon of 56 dp. */
const GLYPHS: [number, number, number, number, number][][] = [
  [
    [15, 17, 26, 5, 3],
    [15, 26, 26, 5, 3],
    [15, 35, 16, 5, 3],
  ],
  [
    [15, 28, 7, 13, 2],
    [25, 15, 7, 26, 2],
    [35, 22, 7, 19, 2],
  ],
  [
    [22, 13, 13, 13, 7],
    [15, 29, 27, 13, 7],
  ],
  [
    [15, 15, 12, 12, 3],
    [30, 15, 12, 12, 3],
    [15, 30, 12, 12, 3],
    [30, 30, 12, 12, 6],
  ],
  [
    [25, 14, 6, 28, 3],
    [14, 25, 28, 6, 3],
  ],
];

function getAppColor(app = 0): number {
  return APP_COLORS[app % APP_COLORS.length] ?? WHITE;
}

function createPill(x: number, y: number, width: number, height: number, color: number): Shape {
  return { x, y, width, height, color, radius: height / 2 };
}

function drawIcon(app: number, bounds: Rectangle): Shape[] {
  const glyph = GLYPHS[app % GLYPHS.length] ?? [];
  return [
    { ...bounds, radius: 18, color: getAppColor(app) },
    ...glyph.map(([x, y, width, height, radius]) => ({
      x: bounds.x + x,
      y: bounds.y + y,
      width,
      height,
      radius,
      color: WHITE,
    })),
    createPill(bounds.x + 8, bounds.y + bounds.height + 9, 40, 6, TEXT),
  ];
}

function drawHome(size: Size): Shape[] {
  const { width, height } = size;
  const widget = { x: 24, y: 64, width: width - 48, height: 120, radius: 24, color: PANEL };
  const widgetShapes = [
    widget,
    createPill(48, 92, 64, 64, 0xf5c26b),
    createPill(132, 102, 120, 16, WHITE),
    createPill(132, 132, 168, 10, TEXT),
  ];
  return [
    { x: 0, y: 0, width, height, color: WALLPAPER },
    createPill(width * 0.25, height * 0.3, 640, 640, WALLPAPER_ACCENT),
    ...(height > width ? widgetShapes : []),
    ...listIndexes(APP_COUNT).flatMap((app) => drawIcon(app, getIconBounds(app, size))),
    createPill(24, height - 76, width - 48, 44, PANEL),
    createPill(40, height - 64, 20, 20, TEXT),
  ];
}

function drawApp(desktop: Desktop, size: Size): Shape[] {
  const color = getAppColor(desktop.recentApps[0]);
  const rows = listIndexes(ROW_COUNT).flatMap((row) => {
    const bounds = getRowBounds(row, desktop, size);
    const isEnabled = desktop.enabledRows.includes(row);
    const switchX = bounds.x + bounds.width - 60;
    return [
      { ...bounds, radius: 14, color: WHITE },
      createPill(bounds.x + 16, bounds.y + 15, 90 + ((row * 47) % 110), 10, 0x566074),
      createPill(bounds.x + 16, bounds.y + 33, 60 + ((row * 29) % 80), 8, TEXT),
      createPill(switchX, bounds.y + 15, 46, 26, isEnabled ? color : TEXT),
      createPill(switchX + (isEnabled ? 23 : 3), bounds.y + 18, 20, 20, WHITE),
    ];
  });
  return [
    { x: 0, y: 0, ...size, color: PAGE },
    ...rows,
    { x: 0, y: 0, width: size.width, height: HEADER_HEIGHT, color },
    createPill(24, 56, 140, 16, WHITE),
  ];
}

function drawRecents(desktop: Desktop, size: Size): Shape[] {
  const cards = desktop.recentApps.flatMap((app, position) => {
    const { x, y, width, height } = getRecentCardBounds(position, size);
    return [
      { x, y, width, height, radius: 20, color: PAGE },
      createPill(x + 16, y + 16, 32, 32, getAppColor(app)),
      createPill(x + 60, y + 26, 110, 12, 0x566074),
      { x: x + 16, y: y + 64, width: width - 32, height: 80, radius: 12, color: WHITE },
    ];
  });
  return [{ x: 0, y: 0, ...size, color: WALLPAPER }, ...cards];
}

function drawSystemBars({ width, height }: Size): Shape[] {
  return [
    createPill(24, 14, 36, 9, WHITE),
    ...listIndexes(3).map((bar) => ({
      x: width - 76 + bar * 6,
      y: 19 - bar * 3,
      width: 4,
      height: 5 + bar * 3,
      color: WHITE,
    })),
    { x: width - 48, y: 13, width: 22, height: 11, radius: 3, color: WHITE },
    createPill(width / 2 - 48, height - 14, 96, 4, TEXT),
  ];
}

export function drawDesktop(desktop: Desktop, size: Size): Shape[] {
  const views = {
    home: () => drawHome(size),
    app: () => drawApp(desktop, size),
    recents: () => drawRecents(desktop, size),
  };
  return [...views[desktop.view](), ...drawSystemBars(size)];
}
