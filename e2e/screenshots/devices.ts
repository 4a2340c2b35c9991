import { captureScreenshots, expect, test } from "../support/fixtures.ts";
import { enrollScriptedFleet } from "../support/scriptedFleet.ts";

const DEVICE_LIST_URL = /\/devices(\?.*)?$/;

test("an organization without devices", async ({ consolePage: page }) => {
  await expect(page.getByText("No devices yet")).toBeVisible();
  await captureScreenshots(page, "empty");
});

test("the list, its filters and airplane mode", async ({ server, admin, openConsole }) => {
  await enrollScriptedFleet(server, admin);
  const page = await openConsole();
  await expect(page.getByText("Field Ops · 6 devices")).toBeVisible();
  await captureScreenshots(page, "list");

  await page.getByRole("button", { name: "Status", exact: true }).click();
  await captureScreenshots(page, "status-filter");
  await page.getByRole("radio", { name: "All", exact: true }).click();

  await page.getByRole("checkbox", { name: "2 Non-compliant" }).click();
  await expect(page.getByText("Lobby kiosk")).toBeHidden();
  await captureScreenshots(page, "non-compliant");

  await page.getByRole("searchbox").fill("forklift");
  await expect(page.getByText("No results")).toBeVisible();
  await captureScreenshots(page, "no-results");

  await page.getByRole("button", { name: "Clear filters" }).click();
  await expect(page.getByText("Lobby kiosk")).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline · Last updated/)).toBeVisible();
  await captureScreenshots(page, "offline");
});

test("the list while it loads and after it failed", async ({ consolePage: page, browserLog }) => {
  browserLog.allowStatus(500);
  const failure = Promise.withResolvers();
  await page.route(DEVICE_LIST_URL, async (route) => {
    await failure.promise;
    await route.fulfill({
      status: 500,
      contentType: "application/problem+json",
      json: { status: 500, code: "internal_error", title: "Internal error" },
    });
  });
  await page.evaluate(() => sessionStorage.removeItem("simulator.storage.console.queries"));
  await page.reload();
  await expect(page.getByLabel("Loading devices")).toBeVisible();
  await captureScreenshots(page, "loading");

  failure.resolve(undefined);
  await expect(page.getByText("The server had a problem. Try again.")).toBeVisible();
  await captureScreenshots(page, "error");
});
