import assert from "node:assert/strict";
import { test } from "node:test";
import { darkTheme, lightTheme } from "./theme.ts";

const TONES = ["primary", "success", "warning", "error", "neutral"];
const CONTAINERS = TONES.map((tone) => `${tone}Container`);
const TEXT_PAIRS = [
  ...["onSurface", "onSurfaceVariant"].flatMap((text) =>
    ["background", "surface", ...CONTAINERS].map((background) => [text, background]),
  ),
  ...TONES.flatMap((tone) => ["background", "surface", `${tone}Container`].map((background) => [tone, background])),
  ["onSurfaceVariant", "outlineVariant"],
  ["surface", "warning"],
  ["onPrimary", "primary"],
  ["onError", "error"],
  ["onHeader", "header"],
  ["onHeaderVariant", "header"],
  ["onInverseSurface", "inverseSurface"],
];

function computeLuminance(color) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(color.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor, secondColor) {
  const luminances = [computeLuminance(firstColor), computeLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

for (const [name, theme] of Object.entries({ light: lightTheme, dark: darkTheme })) {
  test(`every text pair of the ${name} theme has a contrast of at least 4.5`, () => {
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) => computeContrast(theme[text], theme[background]) < 4.5,
    );
    assert.deepEqual(failingPairs, []);
  });
}
