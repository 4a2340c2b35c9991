import { describe, expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { createProblem } from "../../../../dev/StandIn/route.ts";
import { openPolicy } from "../../../../dev/Testing/openPolicy.ts";
import { pressButton, pressControl, replaceText } from "../../../../dev/Testing/userActions.ts";

const blockCamera = () => pressControl("switch", "Camera");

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

    expect(await screen.findByText("Check “Policy name”")).toBeVisible();
    expect(screen.getByText("That name is already in use.")).toBeVisible();
  });
});
