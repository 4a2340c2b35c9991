// Renders the icons from assets/source/mark.svg and synthesizes the ring tone. Requires Chromium at CHROMIUM_PATH.
import { readFile, writeFile } from "node:fs/promises";
import { chromium } from "@playwright/test";

// An adaptive icon is masked to a circle with 61% of its width, which a square mark of 42% fits into.
const ICONS = [
  { path: "assets/icon.png", sizePx: 1024, markPct: 60, background: "#2447C7" },
  { path: "assets/adaptive-icon.png", sizePx: 1024, markPct: 42, background: "transparent" },
  { path: "assets/notification-icon.png", sizePx: 96, markPct: 100, background: "transparent" },
];

const RING_TONE_PATH = "modules/device-agent/android/src/main/res/raw/agent_ring.wav";
const SAMPLE_RATE_HZ = 16_000;
const NOTE_DURATION_SEC = 0.16;
// Two rising chimes and a rest, in the range where a phone's speaker is loudest. 0 is silence.
const NOTE_FREQUENCIES_HZ = [1319, 1760, 2637, 1319, 1760, 2637, 0, 0, 0];

async function renderIcons(): Promise<void> {
  const mark = await readFile("assets/source/mark.svg", "utf8");
  const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH ?? "/usr/bin/chromium" });
  for (const { path, sizePx, markPct, background } of ICONS) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(
      `<style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
        svg { width: ${markPct}vw }
      </style>${mark}`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

function synthesizeNote(frequencyHz: number): number[] {
  const sampleCount = SAMPLE_RATE_HZ * NOTE_DURATION_SEC;
  return Array.from({ length: sampleCount }, (_, index) => {
    // Fading in and out over a tenth of the note prevents clicks.
    const envelope = Math.min(1, (10 * Math.min(index, sampleCount - index)) / sampleCount);
    return Math.round(32_000 * envelope * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ));
  });
}

/** Encodes mono 16-bit PCM. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const header = Buffer.alloc(44);
  header.write("RIFF", 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per sample
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write("data", 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

await renderIcons();
await writeFile(RING_TONE_PATH, encodeWav(NOTE_FREQUENCIES_HZ.flatMap(synthesizeNote)));
