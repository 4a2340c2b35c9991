import path from "node:path";
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT } from "./browser.ts";

const SCREENSHOT_DIRECTORY = path.resolve(".local/screenshots");

/** The default variant is last, so that a capture leaves the page as it found it. */
export const VARIANTS = [
  { name: "dark", colorScheme: "dark", viewport: PHONE_VIEWPORT, fontScale: 1 },
  { name: "small-dark", colorScheme: "dark", viewport: SMALL_PHONE_VIEWPORT, fontScale: 1 },
  { name: "large-text", colorScheme: "light", viewport: SMALL_PHONE_VIEWPORT, fontScale: 1.3 },
  { name: "small-light", colorScheme: "light", viewport: SMALL_PHONE_VIEWPORT, fontScale: 1 },
  { name: "light", colorScheme: "light", viewport: PHONE_VIEWPORT, fontScale: 1 },
] as const;

/** The directory that holds the screenshots and contact sheets of the spec file at `specPath`. */
export function getSpecDirectory(specPath: string): string {
  return path.join(SCREENSHOT_DIRECTORY, path.basename(specPath).replace(/(\.spec)?\.ts$/, ""));
}

export function getScreenshotPath(specPath: string, name: string, variantName: string): string {
  return path.join(getSpecDirectory(specPath), variantName, `${name}.png`);
}
