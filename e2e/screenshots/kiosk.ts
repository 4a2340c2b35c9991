import { enrollPhone, expectHeading, hangPlatformCall } from "../support/agentPhone.ts";
import { captureScreenshots, captureWithText, expect, test } from "../support/fixtures.ts";
import { holdThenFailRequests, SERVER_ERROR_TEXT } from "../support/heldRequests.ts";
import { enterPin, EXIT_PIN, openKioskEditor, openPinPad, saveKioskPolicy } from "../support/kiosk.ts";
import { getButton, openDevice } from "../support/steps.ts";

const INSTALLED_APPS = ["com.google.android.calculator", "com.android.chrome", "com.google.android.apps.maps"];
const MISSING_APP = "com.fieldops.warehouse.stockcount.coldstore.enterprise";

function scrollToKioskSection(page) {
  return page.getByRole("heading", { name: "Kiosk", exact: true }).evaluate((heading) => heading.scrollIntoView());
}

test("the editor's section", async ({ consolePage: page, enrollDevice }) => {
  await enrollDevice();
  await openKioskEditor(page);
  await page.getByRole("radio", { name: "Multi-app" }).click();
  await getButton(page, "Review and save").click();
  await scrollToKioskSection(page);
  await captureScreenshots(page, "editor-invalid");

  await getButton(page, /^Add app/).click();
  await captureScreenshots(page, "app-picker");
  await page.getByRole("searchbox", { name: "App or package name" }).fill("payroll");
  await captureWithText(page, "No results", "app-no-results");
  await page.getByRole("searchbox", { name: "App or package name" }).fill("com.android.chrome");
  await getButton(page, /com\.android\.chrome/).click();
  await getButton(page, /^Add app/).click();
  await page.getByRole("searchbox", { name: "App or package name" }).fill(MISSING_APP);
  await captureScreenshots(page, "app-typed");
  await getButton(page, /^Use this package name/).click();

  await getButton(page, /^Exit PIN/).click();
  await page.getByRole("textbox", { name: "New PIN" }).fill(EXIT_PIN);
  await captureScreenshots(page, "set-pin");
  await getButton(page, "Set PIN").click();
  await scrollToKioskSection(page);
  await captureScreenshots(page, "editor");
  await getButton(page, "Review and save").click();
  await captureScreenshots(page, "review");

  await getButton(page, "Keep editing").click();
  await page.getByRole("radio", { name: "Single app" }).click();
  await getButton(page, "Review and save").click();
  await scrollToKioskSection(page);
  await captureWithText(page, "allows one app", "editor-single-app");
});

test("the app picker while it loads and after it failed", async ({ consolePage: page, browserLog }) => {
  browserLog.allowStatus(500);
  const failRequests = await holdThenFailRequests(page, "**/known-apps*");
  await openKioskEditor(page);
  await page.getByRole("radio", { name: "Single app" }).click();
  await getButton(page, "Choose app").click();
  await captureScreenshots(page, "app-picker-loading");

  failRequests();
  await captureWithText(page, SERVER_ERROR_TEXT, "app-picker-error");
});

test("the launcher", async ({ admin, openPhone }) => {
  const page = await openPhone();
  await enrollPhone(page, admin, { isFullyManaged: true });
  await saveKioskPolicy(admin, "multi", [...INSTALLED_APPS, MISSING_APP]);
  await expect(getButton(page, "Open Maps")).toBeVisible();
  await captureScreenshots(page, "multi-app");

  await saveKioskPolicy(admin, "single", [MISSING_APP]);
  await expectHeading(page, "An app is missing");
  await captureScreenshots(page, "missing-app");

  await saveKioskPolicy(admin, "single", ["com.android.chrome"]);
  await expectHeading(page, "Chrome");
  // The launcher shows for only two seconds, so the simulated app that covers it is hidden.
  await page.getByTestId("foreground-app").evaluate((element) => (element.style.display = "none"));
  await captureScreenshots(page, "single-app");
});

test("the launcher while it reads the apps", async ({ admin, openPhone }) => {
  const page = await openPhone();
  await enrollPhone(page, admin, { isFullyManaged: true });
  await hangPlatformCall(page, "listInstalled");
  await saveKioskPolicy(admin, "multi", INSTALLED_APPS);
  await expect(page.getByLabel("Loading apps")).toBeVisible();
  await captureScreenshots(page, "launcher-loading");
});

test("the PIN pad and an exit", async ({ admin, openConsole, openPhone }) => {
  const page = await openPhone();
  await enrollPhone(page, admin, { isFullyManaged: true });
  await saveKioskPolicy(admin, "multi", INSTALLED_APPS);
  await expect(getButton(page, "Open Maps")).toBeVisible();
  await openPinPad(page);
  for (const digit of "11111") await getButton(page, digit).click();
  await captureScreenshots(page, "pin");
  await getButton(page, "Enter").click();
  await captureScreenshots(page, "pin-wrong");
  await enterPin(page, EXIT_PIN);
  await expect(page.getByText("Kiosk mode is paused")).toBeVisible();
  await captureScreenshots(page, "paused");

  const consolePage = await openConsole();
  await openDevice(consolePage, "Pixel 8a");
  await expect(consolePage.getByText("Kiosk mode was exited")).toBeVisible();
  await captureScreenshots(consolePage, "console-exited");

  await getButton(page, "Re-enter kiosk mode").click();
  await expect(getButton(page, "Open Maps")).toBeVisible();
  await openPinPad(page);
  for (let attempt = 0; attempt < 5; attempt++) await enterPin(page, "1111");
  await expect(page.getByText(/^Too many attempts/)).toBeVisible();
  await captureScreenshots(page, "pin-throttled");
});
