import { readData } from "../../src/Api/client.ts";
import { captureScreenshots, captureWithText, expect, test } from "../support/fixtures.ts";
import { holdThenFailRequests, SERVER_ERROR_TEXT } from "../support/heldRequests.ts";
import { createPolicy, getSwitch, openPolicy, signInAgain } from "../support/policySteps.ts";
import { enrollScriptedFleet } from "../support/scriptedFleet.ts";
import { getButton, getVisibleText, openDevice, openTab } from "../support/steps.ts";

const LONG_POLICY_NAME = "Northern distribution centre handhelds, night shift and hire";

/** Leaves version 3 applied on three devices, failed on one and waiting on two. */
async function arrangeRollout(server, admin) {
  const fleet = await enrollScriptedFleet(server, admin);
  await admin.updateDefaultPolicy({ lockTimeoutSec: 60 });
  await admin.updateDefaultPolicy({ lockTimeoutSec: 120, usbTransferAllowed: false });
  for (const device of [fleet.scanner, fleet.van12, fleet.kiosk]) await device.checkIn({ appliedPolicyVersion: 3 });
  const { items } = await readData(
    admin.api.GET("/devices/{id}/commands", { params: { path: { id: fleet.longName.id } } }),
  );
  await fleet.longName.reportCommand(items[0].id, { state: "running" });
  await fleet.longName.reportCommand(items[0].id, { state: "failed", errorCode: "platform_error", error: "Refused." });
  await createPolicy(admin, {
    name: LONG_POLICY_NAME,
    cameraAllowed: false,
    locationIntervalMin: 15,
    remoteControl: true,
  });
}

test("the list, the rollout and the history", async ({ server, admin, openConsole }) => {
  await arrangeRollout(server, admin);
  const page = await openConsole();
  await openTab(page, "Policies");
  await expect(page.getByText("3 applied")).toBeVisible();
  await captureScreenshots(page, "list");

  await openPolicy(page, "Warehouse policy");
  await getButton(page, /^Applied on/).click();
  await expect(page.getByText("Android refused the request.")).toBeVisible();
  await captureScreenshots(page, "rollout-failed");
  await page.getByRole("radio", { name: "2 Waiting" }).click();
  await expect(getButton(page, /^Van 7, /)).toBeVisible();
  await captureScreenshots(page, "rollout-waiting");

  await getButton(page, "Back").click();
  await getButton(page, "Version history").click();
  await expect(page.getByText("Current")).toBeVisible();
  await captureScreenshots(page, "history");

  await getButton(page, "Back").click();
  await getSwitch(page, "Camera").click();
  await getButton(page, "Version history").click();
  await getButton(page, "Load version 1 as draft").click();
  await captureWithText(page, "Replace your draft?", "replace-draft");
});

test("the editor, the review and a conflict", async ({ server, admin, openConsole }) => {
  await arrangeRollout(server, admin);
  const page = await openConsole();
  await openPolicy(page, "Warehouse policy");
  await getButton(page, "Increase passcode length").click();
  await getSwitch(page, "Camera").click();
  await captureScreenshots(page, "editor");

  await getButton(page, /^Screen lock timeout/).click();
  await captureScreenshots(page, "presets");
  await getButton(page, /^Custom/).click();
  await expect(page.getByRole("textbox", { name: "Number of minutes" })).toBeFocused();
  await page.getByRole("textbox", { name: "Number of minutes" }).fill("45");
  await getButton(page, "Set").click();
  await captureScreenshots(page, "out-of-range");
  await getButton(page, "Cancel").click();

  await getButton(page, "Review and save").click();
  await captureScreenshots(page, "review");
  await admin.updateDefaultPolicy({ passcodeMinLength: 6, locationIntervalMin: 30 });
  await expect(page.getByText(`${admin.email} saved version 4`)).toBeVisible();
  await captureScreenshots(page, "conflict");
  await page.keyboard.press("Escape");
  await captureScreenshots(page, "conflict-notice");

  await getSwitch(page, "Remote control").click();
  await getButton(page, /^Delete/).scrollIntoViewIfNeeded();
  await captureScreenshots(page, "deletion-blocked");
  await getButton(page, "Back").click();
  await captureScreenshots(page, "discard");
});

test("a new policy, a long name, deletion and airplane mode", async ({ admin, consolePage: page }) => {
  await createPolicy(admin, { name: LONG_POLICY_NAME });
  await openTab(page, "Policies");
  await getButton(page, "New policy").click();
  await getButton(page, "Create policy").click();
  await captureScreenshots(page, "new-invalid");
  await getButton(page, "Back").click();

  await openPolicy(page, LONG_POLICY_NAME);
  await page.context().setOffline(true);
  await expect(getVisibleText(page, /^Offline · Last updated/)).toBeVisible();
  await captureScreenshots(page, "long-name-offline");
  await getButton(page, "Back").click();
  await captureScreenshots(page, "list-offline");
  await page.context().setOffline(false);
  await openPolicy(page, LONG_POLICY_NAME);
  await getButton(page, "Duplicate").click();
  await captureWithText(page, "Duplicate policy", "duplicate");
  await getButton(page, "Cancel").click();
  await getButton(page, "Delete").click();
  await captureScreenshots(page, "delete");
});

test("the list while it loads and after it failed", async ({ consolePage: page, browserLog }) => {
  browserLog.allowStatus(500);
  const failList = await holdThenFailRequests(page, /\/policies\?/);
  await openTab(page, "Policies");
  await captureScreenshots(page, "loading");

  failList();
  await captureWithText(page, SERVER_ERROR_TEXT, "error");
});

test("a save and a history that fail", async ({ consolePage: page, browserLog, enrollDevice }) => {
  browserLog.allowStatus(500);
  await enrollDevice();
  await openPolicy(page);
  await getButton(page, /^Applied on 1 of/).click();
  await page.getByRole("radio", { name: "0 Failed" }).click();
  await captureWithText(page, "No failures", "rollout-empty");
  await getButton(page, "Back").click();

  const failHistory = await holdThenFailRequests(page, /\/versions/);
  await getButton(page, "Version history").click();
  await captureScreenshots(page, "history-loading");
  failHistory();
  await captureWithText(page, SERVER_ERROR_TEXT, "history-error");
  await getButton(page, "Back").click();

  const failSave = await holdThenFailRequests(page, "**/policies/*", "PUT");
  await getSwitch(page, "Camera").click();
  await getButton(page, "Review and save").click();
  await getButton(page, "Save").click();
  await captureScreenshots(page, "saving");
  failSave();
  await captureWithText(page, SERVER_ERROR_TEXT, "save-failed");
});

test("a draft after an expired sign-in", async ({ server, admin, consolePage: page, browserLog }) => {
  browserLog.allowStatus(401);
  await openPolicy(page);
  await getSwitch(page, "Camera").click();
  await admin.api.POST("/auth/sign-out");
  await signInAgain(page, server, admin.email);
  await captureWithText(page, "Unsaved draft restored", "draft-restored");
});

test("a policy that is deleted elsewhere", async ({ admin, consolePage: page, browserLog }) => {
  browserLog.allowStatus(404);
  const deletePolicy = ({ id }) => admin.api.DELETE("/policies/{id}", { params: { path: { id } } });
  const unchangedPolicy = await createPolicy(admin, { name: "Drivers" });
  const editedPolicy = await createPolicy(admin, { name: LONG_POLICY_NAME });
  await openPolicy(page, "Drivers");
  await deletePolicy(unchangedPolicy);
  await captureWithText(page, "Policy not found", "deleted");
  await getButton(page, "Go back").click();

  await openPolicy(page, LONG_POLICY_NAME);
  await getSwitch(page, "Camera").click();
  await deletePolicy(editedPolicy);
  await captureWithText(page, "This policy was deleted", "deleted-with-draft");
});

test("a policy while it loads and after that failed", async ({ browserLog, enrollDevice, consolePage: page }) => {
  browserLog.allowStatus(500);
  const failRequests = await holdThenFailRequests(page, /\/policies/);
  await enrollDevice({ name: "Van 12" });
  await openDevice(page, "Van 12");
  await getButton(page, /^Default policy/).click();
  await page.getByRole("menuitem", { name: "Open policy" }).click();
  await expect(page.getByLabel("Loading policy")).toBeVisible();
  await captureScreenshots(page, "editor-loading");

  failRequests();
  await captureWithText(page, SERVER_ERROR_TEXT, "editor-error");
});

test("a rollout while it loads and after that failed", async ({ browserLog, enrollDevice, consolePage: page }) => {
  browserLog.allowStatus(500);
  await enrollDevice();
  const failPolicy = await holdThenFailRequests(page, "**/policies/*");
  await openPolicy(page);
  await getButton(page, /^Applied on/).click();
  await expect(page.getByLabel("Loading rollout")).toBeVisible();
  await captureScreenshots(page, "rollout-loading");
  failPolicy();
  await captureWithText(page, SERVER_ERROR_TEXT, "rollout-error");

  await page.unrouteAll();
  const failDevices = await holdThenFailRequests(page, /\/policies\/[^/]+\/devices/);
  await getButton(page, "Retry").click();
  await captureWithText(page, /^Applied on/, "rollout-devices-loading");
  failDevices();
  await captureWithText(page, SERVER_ERROR_TEXT, "rollout-devices-error");
});
