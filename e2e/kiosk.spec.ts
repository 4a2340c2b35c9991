import type { Page } from "@playwright/test";
import { enrollPhone, expectHeading, toggleDeviceSwitches } from "./support/agentPhone.ts";
import { expect, test } from "./support/fixtures.ts";
import { enterPin, EXIT_PIN, openKioskEditor, openPinPad, saveKioskPolicy } from "./support/kiosk.ts";
import { chooseMenuItem, getButton, getVisibleText, openDevice } from "./support/steps.ts";

const CALCULATOR = "com.google.android.calculator";

test("acceptance 10: a single-app kiosk shows only that app, and the correct PIN exits", async ({
  admin,
  consolePage,
  openPhone,
}) => {
  const phone = await openPhone();
  await enrollPhone(phone, admin, { isFullyManaged: true });

  await openKioskEditor(consolePage);
  await consolePage.getByRole("radio", { name: "Single app" }).click();
  await getButton(consolePage, "Choose app").click();
  await consolePage.getByRole("searchbox", { name: "App or package name" }).fill(CALCULATOR);
  await getButton(consolePage, new RegExp(CALCULATOR)).click();
  await getButton(consolePage, /^Exit PIN/).click();
  await consolePage.getByRole("textbox", { name: "New PIN" }).fill(EXIT_PIN);
  await getButton(consolePage, "Set PIN").click();
  await getButton(consolePage, "Review and save").click();
  await getButton(consolePage, "Save").click();

  await expectHeading(phone, "Calculator");
  await expect(getButton(phone, /^Open /)).toHaveAccessibleName("Open Calculator");
  await expect(phone.getByText("manages this device")).toBeHidden();
  await openPinPad(phone);
  await enterPin(phone, "1111");
  await expect(phone.getByRole("alert")).toHaveText("That PIN isn’t right.");
  await enterPin(phone, EXIT_PIN);
  await expect(phone.getByText("Kiosk mode is paused")).toBeVisible();
});

test.describe("after an exit made offline", () => {
  let phone: Page;

  test.beforeEach(async ({ admin, consolePage, openPhone }) => {
    phone = await openPhone();
    await enrollPhone(phone, admin, { isFullyManaged: true });
    await saveKioskPolicy(admin, "multi", [CALCULATOR]);
    await expect(getButton(phone, "Open Calculator")).toBeVisible();
    await openDevice(consolePage, "Pixel 8a");
    await toggleDeviceSwitches(phone, "Network");
    await openPinPad(phone);
    await enterPin(phone, EXIT_PIN);
    await expect(phone.getByText("Kiosk mode is paused")).toBeVisible();
    await toggleDeviceSwitches(phone, "Network");
  });

  test("the audit log records the exit", async ({ consolePage }) => {
    await chooseMenuItem(consolePage, "Audit log");

    await expect(getVisibleText(consolePage, "Kiosk mode was exited with the PIN")).toBeVisible();
  });

  test("Re-apply returns the device to kiosk mode", async ({ consolePage }) => {
    await expect(consolePage.getByText("Kiosk mode was exited")).toBeVisible();

    await getButton(consolePage, "Re-apply policy").click();

    await expect(getButton(phone, "Open Calculator")).toBeVisible();
    await expect(consolePage.getByText("Kiosk mode was exited")).toBeHidden();
  });
});
