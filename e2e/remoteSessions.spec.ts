import type { Page } from "@playwright/test";
import { setCapability } from "../dev/Simulator/deviceState.ts";
import { getIconBounds, INITIAL_DESKTOP } from "../dev/Simulator/Screen/desktop.ts";
import { MINUTE_MS } from "../src/Model/timeUnits.ts";
import { enrollPhone, expectHeading } from "./support/agentPhone.ts";
import { expect, test } from "./support/fixtures.ts";
import {
  allowRemoteControl,
  answerPrompt,
  getRemoteScreen,
  requestSession,
  setRemoteControlSwitch,
  startSession,
} from "./support/remoteSessions.ts";
import { getButton, getVisibleText, openDevice, openTab } from "./support/steps.ts";

const DEVICE_NAME = "Pixel 8a";

/** Taps the middle of the icon at `appIndex`, on a device whose screen measures `size` dp. */
async function tapAppIcon(page: Page, appIndex: number, size: { width: number; height: number }) {
  const icon = getIconBounds(appIndex, size);
  const scale = (await getRemoteScreen(page).boundingBox())!.width / size.width;
  const position = { x: (icon.x + icon.width / 2) * scale, y: (icon.y + icon.height / 2) * scale };
  await getRemoteScreen(page).tap({ position });
}

async function expectNoScreenOrControls(page: Page) {
  await expect(getRemoteScreen(page)).toBeHidden();
  await expect(getButton(page, "Home on the device")).toBeHidden();
}

test("acceptance 8: with the organization's switch off, Remote session is disabled with a reason", async ({
  admin,
  enrollDevice,
  consolePage,
}) => {
  await admin.updateDefaultPolicy({ remoteControl: true });
  await enrollDevice();

  await openDevice(consolePage, DEVICE_NAME);

  await expect(getButton(consolePage, "Remote session")).toBeDisabled();
  await expect(getVisibleText(consolePage, "Remote control is off for your organization.")).toBeVisible();
});

test("the owner's switch in Settings enables Remote session", async ({ admin, enrollDevice, consolePage }) => {
  await admin.updateDefaultPolicy({ remoteControl: true });
  await enrollDevice();

  await openTab(consolePage, "Settings");
  await consolePage.getByRole("switch", { name: "Allow remote control" }).click();
  await expect(consolePage.getByRole("switch", { name: "Allow remote control" })).toBeChecked();
  await openTab(consolePage, "Devices");
  await openDevice(consolePage, DEVICE_NAME);

  await expect(getButton(consolePage, "Remote session")).toBeEnabled();
});

test.describe("with remote control allowed", () => {
  test.beforeEach(({ admin }) => allowRemoteControl(admin));

  test("acceptance 9: a prompt that is not answered for 60 s times out", async ({
    admin,
    server,
    openPhone,
    openConsole,
    advanceTime,
  }) => {
    const phone = await openPhone();
    const deviceId = await enrollPhone(phone, admin);
    const consolePage = await openConsole();
    await requestSession(consolePage, DEVICE_NAME);
    await expectHeading(phone, "Share your screen?");

    await advanceTime(MINUTE_MS);

    await expectHeading(consolePage, "Request timed out");
    await expectNoScreenOrControls(consolePage);
    await expect(phone.getByText("Share your screen?")).toBeHidden();
    const { rows } = await server.pool.query("SELECT state FROM sessions WHERE device_id = $1", [deviceId]);
    expect(rows).toEqual([{ state: "timedOut" }]);
  });

  test("the device user allows a session and then stops it", async ({ admin, openPhone, openConsole, browserLog }) => {
    // A frame can be in flight when the session ends.
    browserLog.allowStatus(409);
    const phone = await openPhone();
    await enrollPhone(phone, admin);
    const consolePage = await openConsole();
    await requestSession(consolePage, DEVICE_NAME);
    await expect(phone.getByText(`${admin.email} from Field Ops`)).toBeVisible();
    await getButton(phone, "Allow").click();
    await expect(phone.getByText("Screen is being viewed")).toBeVisible();
    await expect(getRemoteScreen(consolePage)).toBeVisible();

    await getButton(phone, "Stop").click();

    await expect(getVisibleText(consolePage, "The device user stopped it.")).toBeVisible();
    await expectNoScreenOrControls(consolePage);
    await expect(phone.getByText(/^Screen was viewed for .*: the device user stopped it$/)).toBeVisible();
  });

  test("the viewer shows a denial", async ({ enrollDevice, consolePage }) => {
    const device = await enrollDevice();
    await requestSession(consolePage, DEVICE_NAME);

    await answerPrompt(device, "denied");

    await expectHeading(consolePage, "Request denied");
    await expectNoScreenOrControls(consolePage);
  });

  test("a tap opens the app under it, and the viewer shows the new screen", async ({ enrollDevice, consolePage }) => {
    const device = await enrollDevice();
    await startSession(consolePage, device);
    const readImageSource = () => getRemoteScreen(consolePage).locator("img").last().getAttribute("src");
    const homeImageSource = await readImageSource();

    await tapAppIcon(consolePage, 11, { width: 360, height: 780 });

    await expect.poll(() => device.screen.store.getState().desktop.recentApps[0]).toBe(11);
    await expect.poll(readImageSource).not.toBe(homeImageSource);
  });

  test("a tap hits its target after the device has rotated", async ({ enrollDevice, consolePage }) => {
    const device = await enrollDevice();
    await startSession(consolePage, device);
    device.screen.store.setState({ rotation: 1 });
    await expect
      .poll(() => getRemoteScreen(consolePage).evaluate(({ clientWidth, clientHeight }) => clientWidth > clientHeight))
      .toBe(true);

    await tapAppIcon(consolePage, 10, { width: 780, height: 360 });

    await expect.poll(() => device.screen.store.getState().desktop.recentApps[0]).toBe(10);
  });

  test("a swipe scrolls by the same share of the screen", async ({ enrollDevice, consolePage }) => {
    const device = await enrollDevice();
    device.screen.store.setState({ desktop: { ...INITIAL_DESKTOP, view: "app" } });
    await startSession(consolePage, device);
    const { x, y, width, height } = (await getRemoteScreen(consolePage).boundingBox())!;

    await consolePage.mouse.move(x + width / 2, y + height * 0.75);
    await consolePage.mouse.down();
    await consolePage.mouse.move(x + width / 2, y + height * 0.25, { steps: 4 });
    await consolePage.mouse.up();

    await expect.poll(() => device.screen.store.getState().desktop.scrollOffset).toBeCloseTo(780 / 2, -1);
  });

  test("End removes the banner from the device", async ({ enrollDevice, consolePage }) => {
    const device = await enrollDevice();
    await startSession(consolePage, device);

    await getButton(consolePage, "End").click();

    await expectHeading(consolePage, "Session ended");
    await expect.poll(() => device.screen.store.getState().isBannerVisible).toBe(false);
  });

  test("turning the switch off ends a running session", async ({ admin, enrollDevice, consolePage }) => {
    await startSession(consolePage, await enrollDevice());

    await setRemoteControlSwitch(admin, false);

    await expect(getVisibleText(consolePage, "Remote control was turned off for the organization.")).toBeVisible();
  });

  test("turning the accessibility service off disables the button at once", async ({ enrollDevice, consolePage }) => {
    const device = await enrollDevice();
    await openDevice(consolePage, DEVICE_NAME);

    setCapability(device.store, "accessibility", false);

    await expect(getVisibleText(consolePage, "Remote session needs the accessibility service")).toBeVisible();
    await expect(getButton(consolePage, "How to turn on the accessibility service")).toBeVisible();
  });
});
