import { expect, test } from "@jest/globals";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { findEntryRow } from "../../../../dev/Testing/fileBrowser.ts";
import { openDevice } from "../../../../dev/Testing/openDevice.ts";
import { createEntry, createListing, openFiles } from "../../../../dev/Testing/openFiles.ts";
import { pressButton } from "../../../../dev/Testing/userActions.ts";

const pressAndroidBack = () => act(async () => void DeviceEventEmitter.emit("hardwareBackPress"));

function listShownNames() {
  const buttons = screen.getAllByRole("button", { name: /^Actions for / });
  return buttons.map(({ props }) => (props.accessibilityLabel ?? props["aria-label"]).replace("Actions for ", ""));
}

test("shows the last listing with its age and the free space before the device answers", async () => {
  await openFiles({ "": ["prices.csv"] });

  expect(screen.getByText("Van 7 · listed 5 min ago")).toBeVisible();
  expect(screen.getByText(/ · 41 GB free$/)).toBeVisible();
});

test("refreshes the listing in place when the device answers", async () => {
  const app = await openFiles({ "": ["old.csv"] });

  await app.reportCommand("listDir", { state: "succeeded", result: createListing(["new.csv"]) });

  expect(await findEntryRow("new.csv")).toBeVisible();
  expect(screen.getByText("Van 7 · listed just now")).toBeVisible();
});

test("sorts by size with directories first", async () => {
  await openFiles({ "": [createEntry("a.txt", 1), createEntry("b.txt", 9), "Reports/"] });

  await pressButton("Sort");
  await userEvent.press(screen.getByRole("radio", { name: "Largest first" }));

  expect(listShownNames()).toEqual(["Reports", "b.txt", "a.txt"]);
});

test("filters by name", async () => {
  await openFiles({ "": ["prices.csv", "stock.csv"] });

  await pressButton("Filter by name");
  await userEvent.paste(screen.getByPlaceholderText("Filter this folder"), "STOCK");

  expect(listShownNames()).toEqual(["stock.csv"]);
});

test("Android Back goes up one level", async () => {
  await openFiles({ "": ["A/"], A: ["B/"], "A/B": ["deep.txt"] });
  await userEvent.press(await findEntryRow("A"));
  await userEvent.press(await findEntryRow("B"));
  await findEntryRow("deep.txt");

  await pressAndroidBack();

  expect(await findEntryRow("B")).toBeVisible();
});

test("Android Back clears a selection before it goes up", async () => {
  await openFiles({ "": ["A/"], A: ["a.txt"] });
  await userEvent.press(await findEntryRow("A"));
  await userEvent.longPress(await findEntryRow("a.txt"));

  await pressAndroidBack();

  expect(await findEntryRow("a.txt")).toBeVisible();
});

test("Android Back leaves the browser from the root", async () => {
  await openFiles({ "": ["A/"] });

  await pressAndroidBack();

  expect(await screen.findByRole("button", { name: "Lock" })).toBeVisible();
});

test("the breadcrumb opens an ancestor", async () => {
  await openFiles({ "": ["A/"], A: ["B/"], "A/B": [] });
  await userEvent.press(await findEntryRow("A"));
  await userEvent.press(await findEntryRow("B"));

  await userEvent.press(screen.getByRole("link", { name: "Go to Storage" }));

  expect(await findEntryRow("A")).toBeVisible();
});

test("mounts fewer than 60 rows for 10,000 entries", async () => {
  await openFiles({ "": Array.from({ length: 10_000 }, (_, index) => `scan ${index}.png`) });

  expect(listShownNames().length).toBeLessThan(60);
});

test("limits the number of selected entries that one action takes", async () => {
  await openFiles({ "": Array.from({ length: 201 }, (_, index) => `scan ${index}.png`) });
  await userEvent.longPress(await findEntryRow("scan 0.png"));

  await pressButton("Select all");

  expect(screen.getByText("Select at most 200 items at a time.")).toBeVisible();
  expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
});

test("says when a listing was cut", async () => {
  const app = await openFiles({ "": [] });

  await app.reportCommand("listDir", { state: "succeeded", result: createListing(["a", "b"], 23_500) });

  expect(await screen.findByText(/^Only 2 of this folder’s 23,500 items are shown/)).toBeVisible();
});

test("keeps the listing readable when the device is unreachable", async () => {
  await openFiles({ "": ["prices.csv"] }, { status: "offline" });

  expect(screen.getByText(/^Van 7 isn’t answering/)).toBeVisible();
  expect(await findEntryRow("prices.csv")).toBeVisible();
});

test("keeps the listing and gives the reason when a refresh fails", async () => {
  const app = await openFiles({ "": ["prices.csv"] });

  await app.reportCommand("listDir", { state: "failed", errorCode: "needs_all_files" });

  expect(await screen.findByText("All-files access is off on the device.")).toBeVisible();
  expect(await findEntryRow("prices.csv")).toBeVisible();
});

test("disables actions while the console is offline", async () => {
  const app = await openFiles({ "": ["prices.csv"] });

  await app.setConnected(false);

  expect(await screen.findByText(/^Offline · Last updated/)).toBeVisible();
  expect(screen.getByRole("button", { name: "Upload" })).toBeDisabled();
});

test("asks for a new listing when the console is back online", async () => {
  const app = await openFiles({ "": ["prices.csv"] });
  const requestCount = app.listSentCommands("listDir").length;

  await app.setConnected(false);
  await app.setConnected(true);

  await waitFor(() => expect(app.listSentCommands("listDir")).toHaveLength(requestCount + 1));
});

test("disables the Files tile with the reason when the device lacks all-files access", async () => {
  await openDevice({ blockedCommands: [{ type: "listDir", reason: "needs_all_files" }] });

  expect(screen.getByRole("button", { name: "Files" })).toBeDisabled();
  expect(screen.getByText("Files needs all-files access on the device.")).toBeVisible();
});
