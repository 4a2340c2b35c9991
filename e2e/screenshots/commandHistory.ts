import type { Page } from "@playwright/test";
import { captureScreenshots, captureWithText, expect, test } from "../support/fixtures.ts";
import { holdThenFailRequests, SERVER_ERROR_TEXT } from "../support/heldRequests.ts";
import { getButton, getVisibleText, openDevice } from "../support/steps.ts";

const COMMANDS_URL = /\/devices\/[^/]+\/commands/;
/** More than a device's screen lists, so that it offers the whole history. */
const COMMAND_COUNT = 5;

function scrollToRecentCommands(page: Page): Promise<void> {
  return getVisibleText(page, "Recent commands").evaluate((heading) => heading.scrollIntoView());
}

test("recent commands while they load, after that failed and once loaded", async ({
  browserLog,
  enrollDevice,
  consolePage: page,
}) => {
  browserLog.allowStatus(500);
  const failRequests = await holdThenFailRequests(page, COMMANDS_URL);
  await enrollDevice({ name: "Van 12" });
  await openDevice(page, "Van 12");
  await scrollToRecentCommands(page);
  await captureScreenshots(page, "recent-loading");

  failRequests();
  await captureWithText(page, "Couldn’t be loaded", "recent-error");

  await page.unrouteAll();
  await getButton(page, /^Retry loading/).click();
  await captureWithText(page, /^Apply Default policy/, "recent");
});

test("a history that cannot be refreshed and then has no commands", async ({
  admin,
  browserLog,
  enrollDevice,
  consolePage: page,
}) => {
  browserLog.allowStatus(500);
  const device = await enrollDevice({ name: "Van 12" });
  const sendLock = () => admin.sendCommand(device.id, { type: "lock", payload: {} });
  for (let index = 0; index < COMMAND_COUNT; index++) await sendLock();
  await openDevice(page, "Van 12");
  await getButton(page, "All commands").click();
  await expect(page.getByRole("heading", { name: "Commands", exact: true })).toBeVisible();

  const failRequests = await holdThenFailRequests(page, COMMANDS_URL);
  failRequests();
  await sendLock();
  await captureWithText(page, SERVER_ERROR_TEXT, "refresh-failed");

  await page.route(COMMANDS_URL, (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await getButton(page, "Retry").click();
  await captureWithText(page, "appears here for 90 days", "empty");
});

test("a further page while it loads and after that failed", async ({
  admin,
  browserLog,
  enrollDevice,
  consolePage: page,
}) => {
  browserLog.allowStatus(500);
  const device = await enrollDevice({ name: "Van 12" });
  for (let index = 0; index < COMMAND_COUNT; index++) await admin.sendCommand(device.id, { type: "ring", payload: {} });
  await page.route(COMMANDS_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), nextCursor: "next" } });
  });
  const failRequests = await holdThenFailRequests(page, /cursor=next/);
  await openDevice(page, "Van 12");
  await getButton(page, "All commands").click();
  await expect(page.getByLabel("Loading more")).toBeVisible();
  await captureScreenshots(page, "next-page-loading");

  failRequests();
  await captureWithText(page, "Load more", "next-page-error");
});
