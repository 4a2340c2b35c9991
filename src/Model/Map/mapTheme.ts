import type { Theme } from "../theme.ts";

const lightMapColors = {
  water: "#B4D5F0",
  land: "#F5F4EE",
  urbanArea: "#E6E2D8",
  road: "#F2CE8A",
  countryBorder: "#9C9AAE",
  stateBorder: "#C9C7D2",
  grid: "#566074",
  label: "#2A3140",
  minorLabel: "#566074",
  labelHalo: "#F5F4EE",
  zone: "#6A3FC0",
  markerOutline: "#FFFFFF",
  controlOutline: "#FFFFFF",
};

export type MapColors = typeof lightMapColors;

const darkMapColors: MapColors = {
  water: "#0E1D31",
  land: "#242A34",
  urbanArea: "#313845",
  road: "#575340",
  countryBorder: "#778196",
  stateBorder: "#414A5A",
  grid: "#A0A9BA",
  label: "#DDE2EC",
  minorLabel: "#A0A9BA",
  labelHalo: "#1C212A",
  zone: "#CDB4FF",
  markerOutline: "#11141A",
  controlOutline: "#414A5A",
};

export function getMapColors(theme: Theme): MapColors {
  return theme.isDark ? darkMapColors : lightMapColors;
}
