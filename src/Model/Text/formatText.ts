const BYTE_UNITS = ["kB", "MB", "GB", "TB"];

const numberFormat = new Intl.NumberFormat("en-US");

/** "10,000" */
export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 device" or "1,200 devices". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "318 kB", "2.4 MB" or "27 MB", in the decimal units that Android shows. */
export function formatByteSize(byteCount: number): string {
  if (byteCount < 1000) return formatCount(byteCount, "byte");
  let value = byteCount / 1000;
  let unitIndex = 0;
  while (Math.round(value) >= 1000 && unitIndex < BYTE_UNITS.length - 1) {
    value /= 1000;
    unitIndex += 1;
  }
  return `${formatNumber(Number(value.toFixed(value < 10 ? 1 : 0)))} ${BYTE_UNITS[unitIndex]}`;
}

/** "camera, USB and kiosk" */
export function formatList(items: readonly string[]): string {
  return items.length <= 1 ? items.join("") : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

/** "Pixel 8a · Delivery"; absent parts are left out. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(" · ");
}

/** Replaces the spaces of `text` with no-break spaces. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", "\u00A0");
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
