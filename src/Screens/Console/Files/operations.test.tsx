import { describe, expect, jest, test } from "@jest/globals";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { chooseEntryAction, findEntryRow, waitForPayloads } from "../../../../dev/Testing/fileBrowser.ts";
import { createEntry, createListing, openFiles } from "../../../../dev/Testing/openFiles.ts";
import { pressButton } from "../../../../dev/Testing/userActions.ts";
import { WAITING_DELAY_MS } from "../../../Api/Files/operationSteps.ts";

const CONTENT = new TextEncoder().encode("price list");

const listStoreRequests = (app) => app.standIn.requests.filter(({ path }) => path === "/files");

async function createDirectory(name) {
  await pressButton("New folder");
  await userEvent.paste(screen.getByLabelText("Folder name"), name);
  await pressButton("Create");
}

async function uploadFiles(app, names, sizeBytes = CONTENT.length) {
  const files = names.map((name) => app.simulator.localFiles.addDocument(name, sizeBytes, async () => CONTENT));
  app.services.filePicker.pickFiles.mockResolvedValueOnce(files);
  await pressButton("Upload");
}

describe("changes", () => {
  test("a new folder has a pending row until the device has created it", async () => {
    const app = await openFiles({ "": [] });
    await createDirectory(" Reports ");
    await screen.findByText("Creating…");

    await app.reportCommand("mkdir", { state: "succeeded", result: { entry: createEntry("Reports/") } });

    expect(await findEntryRow("Reports")).toBeVisible();
  });

  test("a forbidden character is named, and the typed name is kept", async () => {
    await openFiles({ "": [] });

    await createDirectory("Q1: returns");

    expect(await screen.findByText("Android doesn’t allow “:” in a name.")).toBeVisible();
    expect(screen.getByDisplayValue("Q1: returns")).toBeVisible();
  });

  test("a change that the device does not start shows as waiting and can be cancelled", async () => {
    const app = await openFiles({ "": [] });
    await createDirectory("Reports");
    await waitForPayloads(app, "mkdir", [{ name: "Reports" }]);
    await app.advanceClock(WAITING_DELAY_MS);

    await pressButton("Cancel Reports");

    await waitFor(() => expect(screen.queryByText("Reports")).toBeNull());
    expect(app.listSentCommands("mkdir")[0].state).toBe("cancelled");
  });

  test("the confirmation says that a folder's contents go too", async () => {
    await openFiles({ "": ["Reports/"] });

    await chooseEntryAction("Reports", "Delete");

    expect(screen.getByText(/^This deletes the folder and everything in it from Van 7/)).toBeVisible();
  });

  test("a failure stays on its row after the entry has left the listing", async () => {
    const app = await openFiles({ "": ["a.txt"] });
    await chooseEntryAction("a.txt", "Delete");
    await pressButton("Delete");

    await app.reportCommand("delete", { state: "failed", errorCode: "path_not_found" });
    await screen.findByRole("button", { name: "Dismiss a.txt" });
    await app.reportCommand("listDir", { state: "succeeded", result: createListing(["b.txt"]) });

    await findEntryRow("b.txt");
    expect(screen.getByText(/^It is no longer on the device/)).toBeVisible();
  });

  test("a failure that would only repeat offers no Retry", async () => {
    const app = await openFiles({ "": ["a.txt"] });
    await chooseEntryAction("a.txt", "Delete");
    await pressButton("Delete");

    await app.reportCommand("delete", { state: "failed", errorCode: "path_not_found" });

    await screen.findByRole("button", { name: "Dismiss a.txt" });
    expect(screen.queryByRole("button", { name: "Retry a.txt" })).toBeNull();
  });

  test("Retry after a failure on the device sends a new command", async () => {
    const app = await openFiles({ "": [] });
    await createDirectory("Reports");
    await app.reportCommand("mkdir", { state: "failed", errorCode: "storage_full" });

    await pressButton("Retry Reports");

    await waitForPayloads(app, "mkdir", [{ name: "Reports" }, { name: "Reports" }]);
  });

  test("Retry after a failed request repeats its command ID", async () => {
    const app = await openFiles({ "": [] });
    const restoreRoute = app.standIn.failRoute("post", "/devices/{id}/commands");
    await createDirectory("Reports");
    await screen.findByRole("button", { name: "Retry Reports" });
    restoreRoute();

    await pressButton("Retry Reports");

    await waitForPayloads(app, "mkdir", [{ name: "Reports" }]);
    const requests = app.standIn.requests.filter(({ body }) => body?.type === "mkdir");
    expect(requests.map(({ body }) => body.id)).toEqual([requests[0].body.id, requests[0].body.id]);
  });
});

describe("name conflicts", () => {
  test.each([
    ["Replace", "replace"],
    ["Keep both", "keepBoth"],
  ])("%s is passed to the agent", async (label, onConflict) => {
    const app = await openFiles({ "": ["PRICES.csv"] });
    await uploadFiles(app, ["prices.csv"]);

    await pressButton(label);

    await waitForPayloads(app, "upload", [{ name: "prices.csv", onConflict }]);
  });

  test("Cancel skips only the conflicting file", async () => {
    const app = await openFiles({ "": ["a.csv"] });
    await uploadFiles(app, ["a.csv", "b.csv"]);

    await pressButton("Cancel");

    await waitForPayloads(app, "upload", [{ name: "b.csv" }]);
  });

  test("one choice can settle several conflicts", async () => {
    const app = await openFiles({ "": ["a.csv", "b.csv"] });
    await uploadFiles(app, ["a.csv", "b.csv"]);

    await userEvent.press(await screen.findByRole("switch", { name: "Do the same for 1 more file" }));
    await pressButton("Replace");

    await waitForPayloads(app, "upload", [{ onConflict: "replace" }, { onConflict: "replace" }]);
  });

  test("Replace is not offered for a folder", async () => {
    const app = await openFiles({ "": ["Reports/"] });

    await uploadFiles(app, ["Reports"]);

    await screen.findByRole("button", { name: "Keep both" });
    expect(screen.queryByRole("button", { name: "Replace" })).toBeNull();
  });

  test("changing only the letter case is no conflict", async () => {
    const app = await openFiles({ "": ["a.txt"] });
    await chooseEntryAction("a.txt", "Rename");

    await userEvent.paste(screen.getByLabelText("Name"), "A.txt");
    await pressButton("Rename");

    await waitForPayloads(app, "rename", [{ path: "a.txt", newName: "A.txt" }]);
  });
});

describe("uploads", () => {
  test("a file just over the limit is refused before sending", async () => {
    const app = await openFiles({ "": [] });

    await uploadFiles(app, ["survey.mp4"], 100_000_001);

    expect(await screen.findByText("This file is just over 100 MB. The limit is 100 MB.")).toBeVisible();
    expect(listStoreRequests(app)).toEqual([]);
  });

  test("the first phase shows its progress, and Cancel stops it", async () => {
    const app = await openFiles({ "": [] });
    const upload = jest.spyOn(app.services.fileTransfer, "upload").mockReturnValue(new Promise(() => {}));
    await uploadFiles(app, ["prices.pdf"], 29_000_000);
    await act(async () => upload.mock.calls[0][0].onProgress(18_000_000));
    await screen.findByText("Sending to server · 18 of 29 MB");

    await pressButton("Cancel prices.pdf");

    expect(upload.mock.calls[0][0].signal.aborted).toBe(true);
  });

  test("the second phase shows the device's progress", async () => {
    const app = await openFiles({ "": [] });
    await uploadFiles(app, ["prices.pdf"]);
    await waitForPayloads(app, "upload", [{}]);

    const progress = { phase: "transferring", transferredBytes: 640_000, totalBytes: 29_000_000 };
    await app.reportCommand("upload", { state: "running", progress });

    expect(await screen.findByText("Sending to device · 640 kB of 29 MB")).toBeVisible();
  });

  test("Retry does not send the file to the server again", async () => {
    const app = await openFiles({ "": [] });
    await uploadFiles(app, ["prices.pdf"]);
    await waitForPayloads(app, "upload", [{}]);
    await app.reportCommand("upload", { state: "failed", errorCode: "storage_full" });

    await pressButton("Retry prices.pdf");

    await waitForPayloads(app, "upload", [{}, {}]);
    expect(listStoreRequests(app)).toHaveLength(1);
  });
});
