import { readFileSync, rmSync } from "node:fs";
import path from "node:path";
import { chromium, type Page } from "@playwright/test";
import type { FullConfig, Reporter, Suite } from "@playwright/test/reporter";
import { getLaunchOptions } from "./browser.ts";
import { getScreenshotPath, getSpecDirectory, VARIANTS } from "./screenshotFiles.ts";

const SHEET_WIDTH = 1568;
const SCREENSHOTS_PER_SHEET = 8;
const SHEET_STYLE = `
  body { margin: 0; padding: 4px; display: grid; grid-template-columns: repeat(4, 1fr); gap: 4px; background: #555 }
  figure { margin: 0; min-width: 0 }
  figcaption { color: white; font: 600 15px/22px sans-serif; white-space: nowrap; overflow: hidden }
  img { display: block; width: 100% }`;

function listScreenshotNames(specSuite: Suite): string[] {
  const annotations = specSuite.allTests().flatMap((test) => test.results.flatMap((result) => result.annotations));
  return annotations.filter(({ type }) => type === "screenshot").map(({ description }) => String(description));
}

function renderFigure(screenshotPath: string): string {
  const source = `data:image/png;base64,${readFileSync(screenshotPath, "base64")}`;
  return `<figure><figcaption>${path.parse(screenshotPath).name}</figcaption><img src="${source}"></figure>`;
}

async function writeSheets(page: Page, specPath: string, names: string[]): Promise<void> {
  for (const variant of VARIANTS) {
    const screenshotPaths = names.map((name) => getScreenshotPath(specPath, name, variant.name));
    for (let index = 0; index * SCREENSHOTS_PER_SHEET < names.length; index++) {
      const sheetPaths = screenshotPaths.slice(index * SCREENSHOTS_PER_SHEET, (index + 1) * SCREENSHOTS_PER_SHEET);
      const sheetPath = path.join(getSpecDirectory(specPath), `sheet-${variant.name}-${index + 1}.png`);
      await page.setContent(`<!doctype html><style>${SHEET_STYLE}</style>${sheetPaths.map(renderFigure).join("")}`);
      await page.screenshot({ path: sheetPath, fullPage: true });
      console.log(`Contact sheet: ${sheetPath}`);
    }
  }
}

/** Replaces the screenshots of each spec file that runs, and puts them side by side on contact sheets. */
export default class ContactSheetReporter implements Reporter {
  private specSuites: Suite[] = [];

  onBegin(_config: FullConfig, rootSuite: Suite): void {
    this.specSuites = rootSuite.suites.find(({ title }) => title === "screenshots")?.suites ?? [];
    for (const { title } of this.specSuites) rmSync(getSpecDirectory(title), { recursive: true, force: true });
  }

  async onEnd(): Promise<void> {
    if (this.specSuites.length === 0) return;
    const browser = await chromium.launch(getLaunchOptions());
    const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: 100 } });
    for (const suite of this.specSuites) await writeSheets(page, suite.title, listScreenshotNames(suite));
    await browser.close();
  }

  printsToStdio(): boolean {
    return false;
  }
}
