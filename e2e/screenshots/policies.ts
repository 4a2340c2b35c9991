import { readData } from "../../src/Api/client.ts";
import { captureScreenshots, expect, test } from "../support/fixtures.ts";
import { createPolicy, getSwitch, openPolicy } from "../support/policySteps.ts";
import { enrollScriptedFleet } from "../support/scriptedFleet.ts";
import { getButton, getVisibleText, openTab } from "../support/steps.ts";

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
  await page.context().setOffline(false);
  await getButton(page, "Delete").click();
  await captureScreenshots(page, "delete");
});

test("the list while it loads and after it failed", async ({ consolePage: page, browserLog }) => {
  browserLog.allowStatus(500);
  const failure = Promise.withResolvers();
  await page.route(/\/policies\?/, async (route) => {
    await failure.promise;
    const json = { status: 500, code: "internal_error", title: "Internal error" };
    await route.fulfill({ status: 500, contentType: "application/problem+json", json });
  });
  await openTab(page, "Policies");
  await captureScreenshots(page, "loading");

  failure.resolve(undefined);
  await expect(page.getByText("The server had a problem. Try again.")).toBeVisible();
  await captureScreenshots(page, "error");
});
