import type { Page } from "@playwright/test";
import { chooseEntryAction, openDirectories, test as filesTest, uploadFiles } from "../support/fileBrowser.ts";
import { captureWithText, test } from "../support/fixtures.ts";
import { getButton, openDevice, openTab } from "../support/steps.ts";

/** Shorter than the duration of every toast. */
const MAX_TIMER_DELAY_MS = 2000;

/** A toast would close before every variant is saved, so later timers with a long delay never run. */
async function keepToastsOpen(page: Page): Promise<void> {
  await page.evaluate((maxDelayMs) => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs = 0) => (delayMs > maxDelayMs ? 0 : startTimer(callback, delayMs)),
    });
  }, MAX_TIMER_DELAY_MS);
}

// A toast keeps the colours of the theme in which it opened, so each one is opened in both.
for (const colorScheme of ["light", "dark"] as const) {
  async function captureToast(page: Page, text: string | RegExp, name: string): Promise<void> {
    await captureWithText(page, text, `${name}-${colorScheme}`);
    await page.emulateMedia({ colorScheme });
  }

  test(`toasts over a coloured header in the ${colorScheme} theme`, async ({
    admin,
    enrollDevice,
    consolePage: page,
  }) => {
    await admin.updateDefaultPolicy({ locationIntervalMin: 60 });
    const device = await enrollDevice({ name: "Pixel 8a" });
    await openDevice(page, "Pixel 8a");
    await keepToastsOpen(page);
    await page.emulateMedia({ colorScheme });
    await getButton(page, "Locate").click();
    await captureToast(page, "Pixel 8a reported its location", "success");

    device.store.setState({ position: null });
    await getButton(page, "Locate").click();
    await captureToast(page, /^Locate failed/, "error");

    await getButton(page, "Lock").click();
    await captureToast(page, /but it has no passcode/, "warning");
  });

  test(`a toast over a tab's header in the ${colorScheme} theme`, async ({ consolePage: page }) => {
    await openTab(page, "Settings");
    await keepToastsOpen(page);
    await page.emulateMedia({ colorScheme });
    await page.getByRole("switch", { name: "Allow remote control" }).click();
    await captureToast(page, /^Remote control is o/, "tab");
  });

  filesTest(`toasts above the breadcrumb in the ${colorScheme} theme`, async ({ page, device }) => {
    await openDirectories(page, "Documents", "Site 4");
    await keepToastsOpen(page);
    await page.emulateMedia({ colorScheme });
    await uploadFiles(page, { "winter-price-list.pdf": 1000 });
    await captureToast(page, "winter-price-list.pdf uploaded", "files-success");

    device.services.fileTransfer.upload = () => Promise.reject(new Error("The upload was refused."));
    await chooseEntryAction(page, "stock-count.csv", "Download");
    await captureToast(page, /^Couldn’t download/, "files-error");
  });
}
