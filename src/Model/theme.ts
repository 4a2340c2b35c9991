export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { chip: 10, tile: 12, card: 16, sheet: 28, pill: 999 } as const;

/** Material's minimum size of a control, in dp. */
export const TOUCH_TARGET_SIZE = 48;

/** The largest system font scale at which labels still fit side by side on a 360 dp screen. Android offers up to 2. */
export const MAX_COMPACT_FONT_SCALE = 1.35;

export const typeScale = {
  tabTitle: { fontSize: 26, lineHeight: 32, fontWeight: "700" },
  numeral: { fontSize: 27, lineHeight: 32, fontWeight: "700" },
  headline: { fontSize: 22, lineHeight: 28, fontWeight: "700" },
  screenTitle: { fontSize: 20, lineHeight: 26, fontWeight: "500" },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: "500" },
  body: { fontSize: 15, lineHeight: 21, fontWeight: "400" },
  button: { fontSize: 15, lineHeight: 20, fontWeight: "500" },
  label: { fontSize: 14, lineHeight: 19, fontWeight: "500" },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "500" },
  code: { fontSize: 32, lineHeight: 40, fontWeight: "700", fontFamily: "monospace", letterSpacing: 1 },
} as const;

export type TextVariant = keyof typeof typeScale;

const lightColors = {
  background: "#EEF1F6",
  surface: "#FFFFFF",
  onSurface: "#161B26",
  onSurfaceVariant: "#566074",
  outline: "#7A8497",
  outlineVariant: "#D9DEE8",
  divider: "#EEF1F6",
  primary: "#2447C7",
  onPrimary: "#FFFFFF",
  primaryContainer: "#E0E7FF",
  success: "#14733F",
  successContainer: "#DDF3E4",
  warning: "#8A5200",
  warningContainer: "#FFEFD1",
  error: "#B8261F",
  onError: "#FFFFFF",
  errorContainer: "#FDE6E3",
  neutral: "#566074",
  neutralContainer: "#E7EAF0",
  disabled: "#8D96A7",
  header: "#2447C7",
  onHeader: "#FFFFFF",
  onHeaderVariant: "#DCE3FF",
  inverseSurface: "#262C38",
  onInverseSurface: "#F3F5F9",
  ripple: "#161B261F",
  scrim: "#0A0D1480",
  shadow: "#161B2647",
  // Scanners expect dark modules on a light ground, so these two are equal in both themes.
  qrForeground: "#161B26",
  qrBackground: "#FFFFFF",
};

export type ColorName = keyof typeof lightColors;

export type Theme = Record<ColorName, string> & { isDark: boolean };

export const lightTheme: Theme = { ...lightColors, isDark: false };

export const darkTheme: Theme = {
  isDark: true,
  background: "#11141A",
  surface: "#1C212A",
  onSurface: "#E7EAF1",
  onSurfaceVariant: "#A0A9BA",
  outline: "#778196",
  outlineVariant: "#2E3542",
  divider: "#11141A",
  primary: "#AFC1FF",
  onPrimary: "#0D2272",
  primaryContainer: "#27335C",
  success: "#74D99B",
  successContainer: "#16352A",
  warning: "#F5C26B",
  warningContainer: "#382C14",
  error: "#FFB0A8",
  onError: "#5C0A07",
  errorContainer: "#44211F",
  neutral: "#A0A9BA",
  neutralContainer: "#2A303B",
  disabled: "#6B7486",
  header: "#1C212A",
  onHeader: "#E7EAF1",
  onHeaderVariant: "#A0A9BA",
  inverseSurface: "#343C4B",
  onInverseSurface: "#F3F5F9",
  ripple: "#E7EAF124",
  scrim: "#000000A6",
  shadow: "#00000080",
  qrForeground: lightColors.qrForeground,
  qrBackground: lightColors.qrBackground,
};

/** A meaning that has a foreground colour of the same name and a container colour. */
export type Tone = "primary" | "success" | "warning" | "error" | "neutral";

export function getContainerColor(theme: Theme, tone: Tone): string {
  return theme[`${tone}Container`];
}
