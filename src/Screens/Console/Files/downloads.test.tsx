import { createHash } from "node:crypto";
import { expect, jest, test } from "@jest/globals";
import { screen, userEvent } from "@testing-library/react-native";
import { createTimestamp } from "../../../../dev/StandIn/fixtures.ts";
import { chooseEntryAction, findEntryRow, waitForPayloads } from "../../../../dev/Testing/fileBrowser.ts";
import { openDevice } from "../../../../dev/Testing/openDevice.ts";
import { openFiles } from "../../../../dev/Testing/openFiles.ts";
import { pressButton } from "../../../../dev/Testing/userActions.ts";

const CONTENT = new TextEncoder().encode("price list");
const DOWNLOAD_RESULT = {
  sizeBytes: CONTENT.length,
  sha256: createHash("sha256").update(CONTENT).digest("hex"),
  expiresAt: createTimestamp(3_600_000),
};

function serveDownload(app, content = CONTENT) {
  jest.spyOn(app.services.fileTransfer, "download").mockImplementation(async ({ fileUri }) => {
    app.simulator.localFiles.write(fileUri, content);
    return 200;
  });
}

async function finishDownload(content) {
  const app = await openFiles({ "": ["prices.pdf"] });
  serveDownload(app, content);
  await chooseEntryAction("prices.pdf", "Download");
  await app.reportCommand("download", { state: "succeeded", result: DOWNLOAD_RESULT });
  return app;
}

test("a finished download goes to the share sheet under its name", async () => {
  const app = await finishDownload();

  await pressButton("Share prices.pdf");

  expect(app.services.fileSharing.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: "prices.pdf" }));
});

test("damaged bytes are discarded", async () => {
  const app = await finishDownload(new TextEncoder().encode("price lisT"));

  expect(await screen.findByText("The file was damaged on its way and was discarded.")).toBeVisible();
  expect(app.simulator.localFiles.listUris()).toEqual([]);
});

test("downloading a selection leaves out its folders", async () => {
  const app = await openFiles({ "": ["Reports/", "a.txt", "b.txt"] });
  await userEvent.longPress(await findEntryRow("a.txt"));
  await pressButton("Select all");

  await pressButton("Download");

  await waitForPayloads(app, "download", [{ path: "a.txt" }, { path: "b.txt" }]);
});

test("the history says when the server's copy has expired", async () => {
  const result = { ...DOWNLOAD_RESULT, expiresAt: createTimestamp(-1) };
  await openDevice({}, [
    { type: "download", subject: "a.txt", payload: { path: "a.txt" }, state: "succeeded", result },
  ]);

  await pressButton(/^Download a.txt/);

  expect(screen.getByText(/^The server’s copy has expired/)).toBeVisible();
});
