import { DAY_MS, HOUR_MS, MINUTE_MS } from "../../../src/Model/timeUnits.ts";
import type { FileTree } from "./fileTree.ts";

const STOCK_COUNT = "sku,description,quantity\nPAL-1200,Euro pallet,184\nWRP-0500,Stretch wrap,62\n";

/** A path, the content or its size in bytes, and the age. */
const SAMPLE_FILES: [string, string | number, number][] = [
  ["Documents/Site 4/safety-briefing.pdf", 2_400_000, DAY_MS],
  ["Documents/Site 4/stock-count.csv", STOCK_COUNT, 4 * DAY_MS],
  ["Documents/Site 4/pallet-damage.jpg", 4_100_000, 8 * DAY_MS],
  ["Documents/Site 4/scanner-logs.zip", 27_000_000, 13 * DAY_MS],
  ["Documents/Site 4/Handovers/night-shift.txt", "Dock 2 is closed until noon.\n", 20 * MINUTE_MS],
  ["Documents/Site 4/Manuals/forklift-checklist.docx", 86_000, 6 * DAY_MS],
  ["Documents/Site 4/Manuals/label-printer.pdf", 5_800_000, 40 * DAY_MS],
  ["Documents/delivery-routes.xlsx", 212_000, 3 * HOUR_MS],
  ["Download/Счёт & 請求 #2 50%.pdf", 148_000, 2 * DAY_MS],
  ["Download/stock-count-2.4.apk", 18_600_000, 21 * DAY_MS],
  ["Movies/loading-dock-training.mp4", 412_000_000, 60 * DAY_MS],
  ["Music/shift-bell.ogg", 64_000, 90 * DAY_MS],
  ["Android/data/com.example.stockcount/files/session.db", 96_000, HOUR_MS],
];

const PHOTO_COUNT = 200;

/** Fills a device's storage as some months of warehouse work would. */
export function addSampleFiles(tree: FileTree, now: number): void {
  for (const [path, content, ageMs] of SAMPLE_FILES) tree.addFile(path, content, now - ageMs);
  for (let number = 1; number <= PHOTO_COUNT; number++) {
    const sizeBytes = 2_000_000 + ((number * 370_000) % 3_000_000);
    tree.addFile(`DCIM/Camera/IMG_${number}.jpg`, sizeBytes, now - (PHOTO_COUNT - number + 1) * 7 * HOUR_MS);
  }
}
