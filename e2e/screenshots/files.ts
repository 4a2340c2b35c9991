import { DAY_MS } from "../../src/Model/timeUnits.ts";
import {
  chooseEntryAction,
  createDirectory,
  getEntry,
  openDirectories,
  renameEntry,
  selectByLongPress,
  test,
  uploadFiles,
} from "../support/fileBrowser.ts";
import { captureScreenshots, captureWithText, expect } from "../support/fixtures.ts";
import { getButton, getVisibleText, openDevice } from "../support/steps.ts";

const LONG_NAME = "Quarterly cold-chain compliance inspection records, north site";

test("browsing and changing a directory", async ({ page }) => {
  await openDirectories(page, "Documents", "Site 4");
  await captureWithText(page, "scanner-logs.zip", "directory");

  await getButton(page, "Sort").click();
  await captureWithText(page, "Sort by", "sort");
  await page.keyboard.press("Escape");

  await getButton(page, "Filter by name").click();
  await page.getByRole("searchbox", { name: "Filter this folder" }).fill("invoice");
  await captureWithText(page, "No results", "no-results");
  await getButton(page, "Clear filters").click();

  await getEntry(page, "stock-count.csv").click();
  await captureWithText(page, "Rename", "menu");
  await page.getByRole("menuitem", { name: "Rename" }).click();
  await expect(page.getByRole("textbox", { name: "Name" })).toBeFocused();
  await captureWithText(page, "Rename file", "rename");
  await getButton(page, "Cancel").click();

  await createDirectory(page, "Q1: returns?");
  await captureWithText(page, /doesn’t allow/, "invalid-name");
  await getButton(page, "Cancel").click();

  await selectByLongPress(page, "Manuals");
  await page.getByRole("checkbox", { name: "safety-briefing.pdf" }).click();
  await captureWithText(page, "2 selected", "selection");

  await getButton(page, "Delete").click();
  await captureWithText(page, "Delete 2 items?", "delete-confirmation");
});

test("transfers", async ({ page, device }) => {
  await openDirectories(page, "Documents", "Site 4");
  await uploadFiles(page, { "stock-count.csv": 318_000, "pallet-damage.jpg": 1000 });
  await captureWithText(page, /already exists/, "conflict");
  await page.keyboard.press("Escape");

  await createDirectory(page, "manuals");
  await captureWithText(page, /already exists/, "conflict-folder");
  await getButton(page, "Cancel").click();

  device.store.setState({ faults: { createDirectory: "hang" } });
  device.services.fileTransfer.upload = ({ onProgress }) => new Promise(() => onProgress(18_000_000));
  await createDirectory(page, "Returns");
  await chooseEntryAction(page, "scanner-logs.zip", "Download");
  await captureWithText(page, /18 of 27 MB/, "in-progress");
});

test("finished and refused transfers", async ({ page }) => {
  await openDirectories(page, "Documents", "Site 4");
  await chooseEntryAction(page, "stock-count.csv", "Download");
  await expect(getButton(page, "Save stock-count.csv")).toBeVisible();
  await uploadFiles(page, { [`${LONG_NAME}.mp4`]: 150_000_000 });
  await captureWithText(page, /The limit is/, "transfers-ended");

  await getButton(page, "Dismiss stock-count.csv").click();
  await page.getByRole("link", { name: "Go to Storage" }).click();
  await getButton(page, "Back").click();
  await getButton(page, /^Download /).click();
  await captureWithText(page, "Open download", "history");
  await getButton(page, "Open download").click();
  await expect(getButton(page, "Share stock-count.csv")).toBeVisible();
  await captureScreenshots(page, "history-opened");
});

test("a download whose copy has expired", async ({ page, advanceTime }) => {
  await openDirectories(page, "Documents", "Site 4");
  await chooseEntryAction(page, "stock-count.csv", "Download");
  await expect(getButton(page, "Save stock-count.csv")).toBeVisible();
  await getButton(page, "Dismiss stock-count.csv").click();
  await advanceTime(8 * DAY_MS);
  await page.reload();
  await openDevice(page, "Dock 3 scanner");
  await getButton(page, /^Download /).click();
  await captureWithText(page, /copy has expired/, "history-expired");
});

test("long names and a failed change", async ({ page, device }) => {
  const directoryPath = `Pictures/${LONG_NAME}`;
  for (const name of [`${LONG_NAME} (signed copy).pdf`, "Счёт & 請求 #2 50%.pdf", "draft.docx"]) {
    device.fileTree.addFile(`${directoryPath}/${name}`, 148_000);
  }
  await openDirectories(page, "Pictures", LONG_NAME);
  await expect(getEntry(page, "draft.docx")).toBeVisible();
  device.fileTree.removeNode(`${directoryPath}/draft.docx`);

  await renameEntry(page, "draft.docx", "final.docx");
  await captureWithText(page, /no longer on the device/, "long-names");

  await chooseEntryAction(page, `${LONG_NAME} (signed copy).pdf`, "Delete");
  await captureWithText(page, /^This deletes the file/, "long-name-delete");
});

test("directories without rows", async ({ page, device }) => {
  await openDirectories(page, "Pictures");
  await captureWithText(page, "This folder is empty", "empty");
  await getButton(page, "Back").click();

  await openDirectories(page, "Android", "data");
  await captureWithText(page, "Path not accessible", "not-accessible");
  await page.getByRole("link", { name: "Go to Storage" }).click();

  // An earlier removal would race with the refresh of the root, which drops the row.
  await page.route("**/commands", (route) => {
    if (route.request().postData()?.includes("DCIM")) device.fileTree.removeNode("DCIM");
    return route.fallback();
  });
  await openDirectories(page, "DCIM");
  await captureWithText(page, "Folder not found", "not-found");
  await getButton(page, "Go back").click();

  device.store.setState({ faults: { listDirectory: { code: "platform_error", message: "I/O error" } } });
  await openDirectories(page, "Music");
  await captureWithText(page, "Couldn’t open this folder", "error");
  await getButton(page, "Back").click();
  await captureWithText(page, "This may be out of date", "refresh-failed");

  await page.route("**/directory?path=Movies", () => undefined);
  await openDirectories(page, "Movies");
  await captureScreenshots(page, "loading");
});

test("a truncated listing", async ({ page, device }) => {
  for (let number = 1; number <= 23_500; number++) device.fileTree.addFile(`Pictures/scan ${number}.png`, 81_000);
  await openDirectories(page, "Pictures");
  await captureWithText(page, /^Only 20,000/, "truncated");

  await selectByLongPress(page, "scan 1.png");
  await getButton(page, "Select all").click();
  await captureWithText(page, "Select at most", "selection-too-large");
});

test("an unreachable device, then airplane mode", async ({ page, device }) => {
  await device.runner.getAgent().stop();
  await openDirectories(page, "Music");
  await captureWithText(page, "Waiting for the device", "waiting-unlisted");

  await getButton(page, "Back").click();
  await createDirectory(page, "Returns");
  await uploadFiles(page, { "price-list.pdf": 29_000 });
  await expect(getVisibleText(page, "Waiting for the device")).toHaveCount(2);
  await captureScreenshots(page, "waiting");

  await page.context().setOffline(true);
  await captureWithText(page, /^Offline · /, "offline");
  await openDirectories(page, "Documents");
  await captureWithText(page, /hasn’t been saved/, "offline-unlisted");
});
