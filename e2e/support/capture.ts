import { expect, test, type Page } from "@playwright/test";
import { getScreenshotPath, VARIANTS } from "./screenshotFiles.ts";
import { getVisibleText } from "./steps.ts";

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

/** Scales text but not icons, as Android's font size setting does, in place of any earlier scaling. */
async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    // An animation overrides a style without touching the attribute that React manages.
    const id = "font-scale";
    for (const animation of document.getAnimations()) if (animation.id === id) animation.cancel();
    if (scale === 1) return;
    const scaleLength = (length: string): string => (length === "normal" ? length : `${parseFloat(length) * scale}px`);
    const texts = [...document.querySelectorAll("[dir=auto], [dir=auto] span, input, textarea")].map((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        fontFamily,
        keyframe: { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) },
      };
    });
    for (const { element, fontFamily, keyframe } of texts) {
      if (!/material/i.test(fontFamily)) element.animate(keyframe, { id, fill: "forwards" });
    }
  }, fontScale);
}

/** Saves the page's current state in every variant. `name` is unique within the spec file. */
export async function captureScreenshots(page: Page, name: string): Promise<void> {
  const testInfo = test.info();
  // The pointer would leave a hover tint on whatever was clicked last.
  await page.mouse.move(0, 0);
  for (const { name: variantName, colorScheme, viewport, fontScale } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await waitUntilIdle(page);
    if (fontScale !== 1) await scaleText(page, fontScale).then(() => waitUntilIdle(page));
    await page.screenshot({ path: getScreenshotPath(testInfo.file, name, variantName) });
    await scaleText(page, 1);
  }
  testInfo.annotations.push({ type: "screenshot", description: name });
}

/** Waits until `text` shows on the top screen before it saves the screenshots. */
export async function captureWithText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreenshots(page, name);
}
