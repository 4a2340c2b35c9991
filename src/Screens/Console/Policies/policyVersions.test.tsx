import { describe, expect, test } from "@jest/globals";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { storePolicyVersion } from "../../../../dev/StandIn/Routes/policies.ts";
import { openPolicy } from "../../../../dev/Testing/openPolicy.ts";
import { pressButton, pressControl } from "../../../../dev/Testing/userActions.ts";

const OTHER_ADMIN_EMAIL = "security@fieldops.example";

const blockCamera = () => pressControl("switch", "Camera");

function saveElsewhere({ standIn, policy }, changes) {
  storePolicyVersion(standIn, policy.id, changes, OTHER_ADMIN_EMAIL);
  standIn.publishChange("policies");
}

async function saveDraft() {
  await pressButton("Review and save");
  await pressButton("Save");
}

describe("a version saved elsewhere", () => {
  test("replaces an unchanged draft", async () => {
    const app = await openPolicy();

    saveElsewhere(app, { lockTimeoutSec: 60 });

    expect(await screen.findByRole("button", { name: "Screen lock timeout, 1 minute" })).toBeVisible();
    expect(screen.getByText("No changes")).toBeVisible();
  });

  test("leaves a changed draft as it is", async () => {
    const app = await openPolicy();
    await blockCamera();

    saveElsewhere(app, { lockTimeoutSec: 60 });

    expect(await screen.findByText("Version 2 was saved meanwhile")).toBeVisible();
    expect(screen.getByRole("switch", { name: "Camera" })).not.toBeChecked();
  });

  test("is shown with its author when the save is refused", async () => {
    const { standIn, policy } = await openPolicy();
    await blockCamera();
    storePolicyVersion(standIn, policy.id, { lockTimeoutSec: 60 }, OTHER_ADMIN_EMAIL);

    await saveDraft();

    expect(await screen.findByText(`${OTHER_ADMIN_EMAIL} saved version 2 while you were editing.`)).toBeVisible();
    expect(screen.getByLabelText("Screen lock timeout: from 5 minutes to 1 minute")).toBeVisible();
  });

  test("keeps its changes when the draft is combined with it", async () => {
    const app = await openPolicy();
    await blockCamera();
    saveElsewhere(app, { lockTimeoutSec: 60 });

    await pressButton("Compare");
    await pressButton("Combine and review");
    await pressButton("Save");

    await waitFor(() => expect(app.policy).toMatchObject({ version: 3, lockTimeoutSec: 60, cameraAllowed: false }));
  });

  test("is not saved over when the combination is invalid", async () => {
    const app = await openPolicy({ locationIntervalMin: 15 });
    await pressButton(/^Location reporting/);
    // The sheet's option follows the kiosk section's, which has the same name.
    await userEvent.press(screen.getAllByRole("radio", { name: "Off" }).at(-1));
    saveElsewhere(app, { geofenceIds: ["depot"] });

    await pressButton("Compare");
    await pressButton("Combine and review");
    await pressButton("Save");

    expect(await screen.findByText("Check “Location reporting”")).toBeVisible();
    expect(app.policy.version).toBe(2);
  });

  test("is no conflict when it equals the draft", async () => {
    const app = await openPolicy();
    await blockCamera();

    saveElsewhere(app, { cameraAllowed: false });

    expect(await screen.findByText("Version 2 is saved")).toBeVisible();
  });
});

describe("history", () => {
  test("shows the author and the changes of a version", async () => {
    saveElsewhere(await openPolicy(), { usbTransferAllowed: false });

    await pressButton("Version history");

    expect(await screen.findByText(`Today, 10:00 · ${OTHER_ADMIN_EMAIL}`)).toBeVisible();
    expect(screen.getByLabelText("USB file transfer: from Allowed to Blocked")).toBeVisible();
  });

  test("loads an old version as a draft without saving it", async () => {
    const app = await openPolicy();
    saveElsewhere(app, { usbTransferAllowed: false });
    await pressButton("Version history");

    await pressButton("Load version 1 as draft");

    expect(await screen.findByText("1 change")).toBeVisible();
    expect(app.policy.version).toBe(2);
  });

  test("asks before an old version replaces a draft", async () => {
    saveElsewhere(await openPolicy(), { usbTransferAllowed: false });
    await screen.findByText("Version 2 is saved");
    await blockCamera();
    await pressButton("Version history");

    await pressButton("Load version 1 as draft");

    expect(screen.getByText("Replace your draft?")).toBeVisible();
  });
});
