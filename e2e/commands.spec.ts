import { HOUR_MS } from "../src/Model/timeUnits.ts";
import { expect, test } from "./support/fixtures.ts";
import { chooseMenuItem, getButton, getVisibleText, openDevice } from "./support/steps.ts";

test("Reboot restarts the device once and succeeds", async ({ consolePage, enrollDevice }) => {
  const device = await enrollDevice({ name: "Van 12" });
  await openDevice(consolePage, "Van 12");

  await getButton(consolePage, "Reboot").click();
  await getButton(consolePage, "Reboot device").click();

  await expect(getButton(consolePage, /^Reboot, Succeeded/)).toBeVisible();
  expect(device.store.getState().rebootCount).toBe(1);
});

test("a command for an unreachable device runs when the device reconnects", async ({ consolePage, enrollDevice }) => {
  const device = await enrollDevice({ name: "Van 12" });
  device.store.setState({ isOnline: false });
  await openDevice(consolePage, "Van 12");
  await getButton(consolePage, "Lock").click();
  await expect(getButton(consolePage, /^Lock, Waiting/)).toBeVisible();

  device.store.setState({ isOnline: true });

  await expect(getButton(consolePage, /^Lock, Succeeded/)).toBeVisible();
});

test("a command that is not delivered within 24 hours expires", async ({ advanceTime, consolePage, enrollDevice }) => {
  const device = await enrollDevice({ name: "Van 12" });
  device.store.setState({ isOnline: false });
  await openDevice(consolePage, "Van 12");
  await getButton(consolePage, "Lock").click();
  await expect(getButton(consolePage, /^Lock, Waiting/)).toBeVisible();

  await advanceTime(25 * HOUR_MS);

  await expect(getButton(consolePage, /^Lock, Expired/)).toBeVisible();
});

test.describe("Wipe", () => {
  test("stays disabled while the typed name is another device's", async ({ consolePage, enrollDevice }) => {
    await enrollDevice({ name: "Van 12" });
    await openDevice(consolePage, "Van 12");
    await chooseMenuItem(consolePage, "Wipe");

    await consolePage.getByRole("textbox", { name: "Type the device name" }).fill("Van 1");

    await expect(getButton(consolePage, "Wipe device")).toBeDisabled();
  });

  test("erases the device after its name is typed", async ({ consolePage, enrollDevice }) => {
    const device = await enrollDevice({ name: "Van 12" });
    await openDevice(consolePage, "Van 12");
    await chooseMenuItem(consolePage, "Wipe");

    await consolePage.getByRole("textbox", { name: "Type the device name" }).fill("Van 12");
    await getButton(consolePage, "Wipe device").click();

    await expect(getVisibleText(consolePage, "The device confirmed the wipe")).toBeVisible();
    await expect.poll(() => device.store.getState().isWiped).toBe(true);
  });
});

test("Retire releases the device from management", async ({ consolePage, enrollDevice }) => {
  const device = await enrollDevice({ name: "Van 12" });
  await openDevice(consolePage, "Van 12");

  await chooseMenuItem(consolePage, "Retire");
  await getButton(consolePage, "Retire device").click();

  await expect(getVisibleText(consolePage, "The device was told on")).toBeVisible();
  await expect.poll(() => device.store.getState().capabilities).not.toContain("deviceOwner");
  await expect.poll(() => device.runner.getAgent().store.getState().enrollment).toBeNull();
});
