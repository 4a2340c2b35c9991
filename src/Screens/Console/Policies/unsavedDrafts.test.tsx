import { describe, expect, test } from "@jest/globals";
import { screen, waitFor } from "@testing-library/react-native";
import { storePolicyVersion } from "../../../../dev/StandIn/Routes/policies.ts";
import { expireSession, signInAgain } from "../../../../dev/Testing/expiredSession.ts";
import { openPolicy } from "../../../../dev/Testing/openPolicy.ts";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";
import { pressButton, pressControl, replaceText } from "../../../../dev/Testing/userActions.ts";
import { DRAFTS_KEY } from "../../../Api/draftStorage.ts";

const KIOSK = { kioskMode: "single", kioskPackages: ["com.android.chrome"], hasKioskExitPin: true };

async function openDraft(fields = {}) {
  const app = await openPolicy(fields);
  await pressControl("switch", "Camera");
  return app;
}

const readStoredDrafts = ({ services }) => services.secureStorage.getItem(DRAFTS_KEY);

describe("after an expired sign-in", () => {
  test("the editor reopens with the draft", async () => {
    const app = await openDraft();
    await expireSession(app);

    await signInAgain(app);

    expect(await screen.findByRole("switch", { name: "Camera" })).not.toBeChecked();
    expect(screen.getByText("1 change")).toBeVisible();
  });

  test("the draft of a new policy survives a restart of the app", async () => {
    const app = await renderApp();
    await pressControl("tab", "Policies");
    await pressButton("New policy");
    await replaceText("Policy name", "Drivers");
    await expireSession(app);

    await app.restart();
    await signInAgain(app);

    expect(await screen.findByLabelText("Policy name")).toHaveDisplayValue("Drivers");
  });

  test("a version that was saved meanwhile is a conflict", async () => {
    const app = await openDraft();
    await expireSession(app);
    storePolicyVersion(app.standIn, app.policy.id, { lockTimeoutSec: 60 });

    await signInAgain(app);

    expect(await screen.findByText("Version 2 was saved meanwhile")).toBeVisible();
  });

  test("the draft of a policy that was deleted meanwhile opens as a new policy", async () => {
    const app = await openDraft();
    await expireSession(app);
    app.standIn.state.policies = [];

    await signInAgain(app);

    expect(await screen.findByText("This policy was deleted")).toBeVisible();
  });

  test("an editor without changes stores nothing", async () => {
    const app = await openPolicy();

    await expireSession(app);

    expect(await readStoredDrafts(app)).toBeNull();
  });

  test("a restored draft is no longer stored", async () => {
    const app = await openDraft();
    await expireSession(app);

    await signInAgain(app);

    await screen.findByText("1 change");
    expect(await readStoredDrafts(app)).toBe("{}");
  });

  test("another administrator does not get the draft", async () => {
    const app = await openDraft();
    await expireSession(app);
    app.standIn.state.account.membership.adminId = "other-admin";

    await signInAgain(app);

    await screen.findByText("No devices yet");
    expect(screen.queryByText("1 change")).toBeNull();
  });

  test("a deliberate sign-out removes the draft", async () => {
    const app = await openDraft();
    await expireSession(app);
    app.standIn.state.account.membership = null;
    await signInAgain(app);

    await pressButton("Sign out");

    await waitFor(async () => expect(await readStoredDrafts(app)).toBeNull());
  });
});

describe("when another administrator deletes the policy", () => {
  function deletePolicy({ standIn }) {
    standIn.state.policies = [];
    standIn.publishChange("policies");
    return screen.findByText("This policy was deleted");
  }

  test("the draft can be saved as a new policy", async () => {
    const app = await openDraft({ passcodeMinLength: 8 });
    await deletePolicy(app);

    await pressButton("Create policy");

    await screen.findByRole("button", { name: /^Warehouse policy · / });
    expect(app.standIn.state.policies).toMatchObject([{ passcodeMinLength: 8, cameraAllowed: false, version: 1 }]);
  });

  test("a save that comes before the event keeps the draft", async () => {
    const { standIn } = await openDraft();
    standIn.state.policies = [];

    await pressButton("Review and save");
    await pressButton("Save");

    await screen.findByText("This policy was deleted");
    expect(screen.getByRole("switch", { name: "Camera" })).not.toBeChecked();
  });

  test("Back asks before discarding the draft", async () => {
    await deletePolicy(await openDraft());

    await pressButton("Back");

    expect(await screen.findByText("Discard changes?")).toBeVisible();
  });

  test("a kiosk needs a new exit PIN", async () => {
    await deletePolicy(await openDraft(KIOSK));

    await pressButton("Create policy");

    expect(await screen.findByText("Set a PIN, so that kiosk mode can be exited.")).toBeVisible();
  });
});
