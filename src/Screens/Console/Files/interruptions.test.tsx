import { createHash } from "node:crypto";
import { describe, expect, jest, test } from "@jest/globals";
import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { createTimestamp } from "../../../../dev/StandIn/fixtures.ts";
import { createProblem } from "../../../../dev/StandIn/route.ts";
import { openFiles } from "../../../../dev/Testing/openFiles.ts";
import { pressButton } from "../../../../dev/Testing/userActions.ts";
import { WAITING_DELAY_MS } from "../../../Api/Files/operationSteps.ts";
import { useSessionStore } from "../../../Api/Connection/sessionStore.ts";

const CONTENT = new TextEncoder().encode("price list");
const DIGEST = { sizeBytes: CONTENT.length, sha256: createHash("sha256").update(CONTENT).digest("hex") };

async function chooseAction(action) {
  await pressButton("Actions for prices.pdf");
  await userEvent.press(screen.getByRole("menuitem", { name: action }));
}

async function downloadFile(app) {
  jest.spyOn(app.services.fileTransfer, "download").mockImplementation(async ({ fileUri }) => {
    app.simulator.localFiles.write(fileUri, CONTENT);
    return 200;
  });
  await chooseAction("Download");
  await app.reportCommand("download", {
    state: "succeeded",
    result: { ...DIGEST, expiresAt: createTimestamp(3_600_000) },
  });
}

describe("a download's copy on the phone", () => {
  test("is deleted at sign-out", async () => {
    const app = await openFiles({ "": ["prices.pdf"] });
    await downloadFile(app);
    await screen.findByRole("button", { name: "Share prices.pdf" });

    await act(async () => useSessionStore.setState({ session: null }));

    expect(app.simulator.localFiles.listUris()).toEqual([]);
  });

  test("is deleted when Cancel comes during its verification", async () => {
    const app = await openFiles({ "": ["prices.pdf"] });
    const verification = Promise.withResolvers();
    const computeDigest = jest.spyOn(app.services.fileTransfer, "computeDigest").mockReturnValue(verification.promise);
    await downloadFile(app);
    await waitFor(() => expect(computeDigest).toHaveBeenCalled());

    await pressButton("Cancel prices.pdf");
    await act(async () => verification.resolve(DIGEST));

    expect(app.simulator.localFiles.listUris()).toEqual([]);
  });
});

test("a change that was queued although its response was lost can be cancelled", async () => {
  const app = await openFiles({ "": [] });
  const sendRequest = app.services.network.fetch;
  jest.spyOn(app.services.network, "fetch").mockImplementation(async (url, init) => {
    const response = await sendRequest(url, init);
    if (String(init?.body).includes('"mkdir"')) throw new TypeError("Response lost");
    return response;
  });
  await pressButton("New folder");
  await userEvent.paste(screen.getByLabelText("Folder name"), "Reports");
  await pressButton("Create");
  await waitFor(() => expect(app.listSentCommands("mkdir")).toHaveLength(1));
  await app.reportCommand("mkdir", { state: "delivered" });
  await screen.findByText("Creating…");
  await app.advanceClock(WAITING_DELAY_MS);

  await pressButton("Cancel Reports");

  await waitFor(() => expect(app.listSentCommands("mkdir")).toMatchObject([{ state: "cancelled" }]));
});

test("a deletion that a download holds back says so and offers Retry", async () => {
  const app = await openFiles({ "": ["prices.pdf"] });
  app.standIn.failRoute("post", "/devices/{id}/commands", createProblem(409, "download_in_progress"));

  await chooseAction("Delete");
  await pressButton("Delete");

  expect(await screen.findByText(/A download still needs this/)).toBeVisible();
  expect(screen.getByRole("button", { name: /^Retry/ })).toBeEnabled();
});
