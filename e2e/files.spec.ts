import { randomBytes } from "node:crypto";
import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import {
  chooseEntryAction,
  createDirectory,
  getEntry,
  openDirectories,
  openFiles,
  renameEntry,
  selectByLongPress,
  test,
  uploadFiles,
} from "./support/fileBrowser.ts";
import { expect } from "./support/fixtures.ts";
import { getButton, getVisibleText } from "./support/steps.ts";

async function saveDownload(page: Page, name: string) {
  const [download] = await Promise.all([page.waitForEvent("download"), getButton(page, `Save ${name}`).click()]);
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

test("acceptance 5: a new folder Reports is created on the device and listed", async ({ page, device }) => {
  await createDirectory(page, "Reports");

  await expect(getEntry(page, "Reports")).toBeVisible();
  expect(device.fileTree.findNode("Reports")?.type).toBe("directory");
  await getButton(page, "Back").click();
  await expect(getButton(page, /^Create folder Reports, Succeeded/)).toBeVisible();
});

test("acceptance 6: a 150 MB file is rejected before sending, with its size and the limit", async ({ page }) => {
  const storeRequests: string[] = [];
  page.on("request", (request) => request.url().includes("/files?") && storeRequests.push(request.url()));

  await uploadFiles(page, { "site-survey.mp4": 150_000_000 });

  await expect(getVisibleText(page, "This file is 150 MB. The limit is 100 MB.")).toBeVisible();
  expect(storeRequests).toEqual([]);
});

test("a file keeps its name and bytes through upload, rename, download and delete", async ({ page, device }) => {
  const [name, newName] = ["Счёт & 請求 #2 50%.pdf", "Счёт & 請求 #3 75%.pdf"];
  const content = randomBytes(3_000_000);
  await openDirectories(page, "Pictures");

  await uploadFiles(page, { [name]: content });
  await renameEntry(page, name, newName);
  await chooseEntryAction(page, newName, "Download");
  const download = await saveDownload(page, newName);
  await chooseEntryAction(page, newName, "Delete");
  await getButton(page, "Delete").click();

  expect([download.name, download.content.equals(content)]).toEqual([newName, true]);
  await expect(page.getByRole("heading", { name: "This folder is empty" })).toBeVisible();
  expect(device.fileTree.listNames("Pictures")).toEqual([]);
});

test("a download is opened again from the command history without the device", async ({ page, device }) => {
  device.fileTree.addFile("Music/notes.txt", "Dock 2 is closed.");
  await openDirectories(page, "Music");
  await chooseEntryAction(page, "notes.txt", "Download");
  await saveDownload(page, "notes.txt");
  await device.runner.stop();
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();

  await getButton(page, /^Download .*notes\.txt, Succeeded/).click();
  await getButton(page, "Open download").click();

  expect((await saveDownload(page, "notes.txt")).content.toString()).toBe("Dock 2 is closed.");
});

test("an upload continues after the administrator leaves the screen", async ({ page, device }) => {
  const { promise: release, resolve: releaseUpload } = Promise.withResolvers<undefined>();
  await page.route("**/files?*", (route) => release.then(() => route.continue()));
  await uploadFiles(page, { "prices.csv": "1,2" });
  await expect(getVisibleText(page, "Sending to server")).toBeVisible();

  await getButton(page, "Back").click();
  releaseUpload(undefined);

  await expect(getButton(page, /^Upload prices\.csv, Succeeded/)).toBeVisible();
  expect(device.fileTree.readText("prices.csv")).toBe("1,2");
});

test("a conflict that the stale listing hid is reported by the device and resolved", async ({ page, device }) => {
  device.fileTree.addFile("PRICES.csv", "original");

  await uploadFiles(page, { "prices.csv": "new" });
  await getButton(page, "Retry prices.csv").click();
  await getButton(page, "Keep both").click();

  await expect(getEntry(page, "prices (1).csv")).toBeVisible();
  expect(device.fileTree.readText("PRICES.csv")).toBe("original");
});

test("a long press selects several entries to delete", async ({ page, device }) => {
  await openDirectories(page, "Documents", "Site 4");
  await selectByLongPress(page, "Manuals");
  await page.getByRole("checkbox", { name: "stock-count.csv" }).click();

  await getButton(page, "Delete").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();

  await expect(getVisibleText(page, "2 items deleted")).toBeVisible();
  expect(device.fileTree.listNames("Documents/Site 4")).toEqual([
    "Handovers",
    "pallet-damage.jpg",
    "safety-briefing.pdf",
    "scanner-logs.zip",
  ]);
});

test("a change for an unreachable device waits through a restart of the console", async ({ page, device }) => {
  await device.runner.getAgent().stop();
  await createDirectory(page, "Reports");
  await expect(getButton(page, "Cancel Reports")).toBeVisible();

  await page.reload();
  await openFiles(page);
  await expect(getButton(page, "Cancel Reports")).toBeVisible();
  await device.runner.restartAgent();

  await expect(getEntry(page, "Reports")).toBeVisible();
});

test("other apps' private files are not accessible", async ({ page }) => {
  await openDirectories(page, "Android", "data");

  await expect(page.getByRole("heading", { name: "Path not accessible" })).toBeVisible();
});

test("a directory of 10,000 entries is listed completely with fewer than 60 rows mounted", async ({ page, device }) => {
  for (let number = 1; number <= 10_000; number++) device.fileTree.addFile(`Pictures/scan ${number}.png`, number);
  const mountedRows = page.getByRole("button", { name: /^Actions for /, includeHidden: true });

  await openDirectories(page, "Pictures");
  await expect(getEntry(page, "scan 2.png")).toBeVisible();
  expect(await mountedRows.count()).toBeLessThan(60);
  await getEntry(page, "scan 2.png").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    await expect(getEntry(page, "scan 10000.png")).toBeInViewport({ timeout: 1000 });
  }).toPass();

  expect(await mountedRows.count()).toBeLessThan(60);
});
