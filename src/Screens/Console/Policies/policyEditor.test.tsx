import { describe, expect, test } from "@jest/globals";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { createProblem } from "../../../../dev/StandIn/route.ts";
import { storePolicyVersion } from "../../../../dev/StandIn/Routes/policies.ts";
import { openPolicy } from "../../../../dev/Testing/openPolicy.ts";
import { pressButton, pressControl, replaceText } from "../../../../dev/Testing/userActions.ts";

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

describe("editing", () => {
  test("undoing a change leaves nothing to save", async () => {
    await openPolicy();

    await blockCamera();
    await pressControl("switch", "Camera");

    expect(screen.getByRole("button", { name: "Review and save" })).toBeDisabled();
  });

  test("a typed value outside the range names the field and the range", async () => {
    await openPolicy();
    await pressButton(/^Screen lock timeout/);
    await pressButton(/^Custom/);

    await replaceText("Number of minutes", "45");
    await pressButton("Set");

    expect(screen.getByText("Screen lock timeout must be from 15 seconds to 30 minutes.")).toBeVisible();
  });

  test("a restriction counts the assigned devices that cannot enforce it", async () => {
    await openPolicy({ missingCapabilityCounts: { deviceAdmin: 0, deviceOwner: 3, location: 0, accessibility: 0 } });

    expect(
      await screen.findByText("Blocking hardware needs a fully managed device. 3 assigned devices can’t enforce it."),
    ).toBeVisible();
  });

  test("Back asks before discarding a draft", async () => {
    await openPolicy();
    await blockCamera();

    await pressButton("Back");

    expect(await screen.findByText("Discard changes?")).toBeVisible();
  });

  test("offline, the draft stays and cannot be saved", async () => {
    const { setConnected } = await openPolicy();
    await blockCamera();

    await setConnected(false);

    expect(await screen.findByRole("button", { name: "Offline" })).toBeDisabled();
    expect(screen.getByText("1 change")).toBeVisible();
  });
});

describe("review", () => {
  test("shows each change and the number of devices", async () => {
    await openPolicy({ rollout: { deviceCount: 31, applied: 31, waiting: 0, failed: 0 } });
    await blockCamera();

    await pressButton("Review and save");

    expect(await screen.findByLabelText("Camera: from Allowed to Blocked")).toBeVisible();
    expect(screen.getByText("Version 2 · Goes to 31 devices")).toBeVisible();
  });

  test("the editor continues from the saved version", async () => {
    await openPolicy();
    await blockCamera();

    await saveDraft();

    expect(await screen.findByText("Version 2 is saved")).toBeVisible();
  });

  test("a failed save shows the reason and keeps the draft", async () => {
    const { standIn } = await openPolicy();
    standIn.failRoute("put", "/policies/{id}");
    await blockCamera();

    await saveDraft();

    expect(await screen.findByText("The server had a problem. Try again.")).toBeVisible();
    expect(screen.getByLabelText("Camera: from Allowed to Blocked")).toBeVisible();
  });

  test("a taken name is shown beside its field", async () => {
    const { standIn } = await openPolicy();
    standIn.failRoute("put", "/policies/{id}", createProblem(409, "name_taken"));
    await replaceText("Policy name", "Drivers");

    await saveDraft();

    expect(await screen.findByText("Check “Name”")).toBeVisible();
    expect(screen.getByText("That name is already in use.")).toBeVisible();
  });
});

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

    expect(await screen.findByText(`${OTHER_ADMIN_EMAIL} · Today, 10:00`)).toBeVisible();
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
