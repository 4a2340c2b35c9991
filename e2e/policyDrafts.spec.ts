import { expect, test } from "./support/fixtures.ts";
import { createPolicy, getSwitch, openPolicy, saveDraft, signInAgain } from "./support/policySteps.ts";
import { getButton } from "./support/steps.ts";

test("a draft can be saved after the sign-in has ended", async ({ server, admin, browserLog, consolePage: page }) => {
  browserLog.allowStatus(401);
  await openPolicy(page);
  await getSwitch(page, "Camera").click();
  await admin.api.POST("/auth/sign-out");

  await signInAgain(page, server, admin.email);
  await saveDraft(page);

  await expect(page.getByText("Version 2 is saved")).toBeVisible();
  await expect(getSwitch(page, "Camera")).not.toBeChecked();
});

test("the draft of a deleted policy becomes a new policy", async ({ admin, browserLog, consolePage: page }) => {
  browserLog.allowStatus(404);
  const { id } = await createPolicy(admin, { name: "Drivers" });
  await openPolicy(page, "Drivers");
  await getSwitch(page, "Camera").click();
  await admin.api.DELETE("/policies/{id}", { params: { path: { id } } });

  await getButton(page, "Create policy").click();

  await expect(getButton(page, /^Drivers · .*No camera/)).toBeVisible();
});
