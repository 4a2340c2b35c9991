import { test, type Page } from "@playwright/test";
import { getScreenshotPath, VARIANTS } from "./screenshotFiles.ts";

const IDLE_DURATION_MS = 200;
/** A spinner never stops changing the page. */
const MAX_WAIT_MS = 1_500;

/** Animations and layout passes write inline styles, so a page without DOM mutations has finished both. */
async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(
    async ({ idleDurationMs, maxWaitMs }) => {
      await document.fonts.ready;
      const startTime = performance.now();
      let mutationTime = startTime;
      const observer = new MutationObserver(() => (mutationTime = performance.now()));
      observer.observe(document, { subtree: true, childList: true, attributes: true });
      while (performance.now() < Math.min(mutationTime + idleDurationMs, startTime + maxWaitMs)) {
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    { idleDurationMs: IDLE_DURATION_MS, maxWaitMs: MAX_WAIT_MS },
  );
}

/** Saves the page's current state in light and dark at both phone sizes. `name` is unique within the spec file. */
export async function capture(page: Page, name: string): Promise<void> {
  const testInfo = test.info();
  // The pointer would leave a hover tint on whatever was clicked last.
  await page.mouse.move(0, 0);
  for (const { name: variantName, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitUntilIdle(page);
    await page.screenshot({ path: getScreenshotPath(testInfo.file, name, variantName) });
  }
  testInfo.annotations.push({ type: "screenshot", description: name });
}
