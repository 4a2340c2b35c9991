import { INITIAL_DESKTOP } from "../../dev/Simulator/Screen/desktop.ts";
import { enrollPhone, LONG_ORGANIZATION_NAME, renameOrganization } from "../support/agentPhone.ts";
import { captureScreenshots, captureWithText, expect, test } from "../support/fixtures.ts";
import { holdThenFailRequests, SERVER_ERROR_TEXT } from "../support/heldRequests.ts";
import {
  allowRemoteControl,
  answerPrompt,
  requestSession,
  setRemoteControlSwitch,
  startSession,
} from "../support/remoteSessions.ts";
import { enrollScriptedDevice } from "../support/scriptedDevice.ts";
import { LONG_DEVICE_NAME } from "../support/scriptedFleet.ts";
import { getButton, getVisibleText, openDevice, openTab } from "../support/steps.ts";

test.beforeEach(({ admin }) => allowRemoteControl(admin));

test("a live session", async ({ enrollDevice, consolePage: page }) => {
  const device = await enrollDevice({ name: "Dock 3 scanner" });
  await requestSession(page, "Dock 3 scanner");
  await captureScreenshots(page, "waiting");
  await answerPrompt(device, "allowed");
  await expect(getButton(page, "Home on the device")).toBeEnabled();
  await captureScreenshots(page, "live");
  device.screen.store.setState({ desktop: { ...INITIAL_DESKTOP, view: "app" } });
  await getButton(page, "Back").click();
  await captureWithText(page, "End this session?", "confirm-end");
  await getButton(page, "Keep viewing").click();
  device.screen.store.setState({ isSecure: true });
  await captureWithText(page, "Screen is hidden", "protected");
  device.screen.pressStop();
  await captureWithText(page, "Session ended", "stopped");
});

test("a tablet with a long name, close to the time limit", async ({ server, enrollDevice, consolePage: page }) => {
  const device = await enrollDevice({ name: LONG_DEVICE_NAME, formFactor: "tablet" });
  device.screen.store.setState({ desktop: { ...INITIAL_DESKTOP, view: "app" } });
  await startSession(page, device);
  await server.pool.query("UPDATE sessions SET expires_at = now() + '110 s' WHERE device_id = $1", [device.id]);
  await captureWithText(page, /^1:\d\d left/, "live-tablet");
  device.screen.store.setState({ isSecure: true });
  await captureWithText(page, "Screen is hidden", "protected-tablet");
  await page.context().setOffline(true);
  await captureWithText(page, "Reconnecting", "reconnecting");
});

test("requests that do not start a session", async ({ admin, enrollDevice, advanceTime, consolePage: page }) => {
  const device = await enrollDevice({ name: "Van 12" });
  await requestSession(page, "Van 12");
  await answerPrompt(device, "denied");
  await captureWithText(page, "Request denied", "denied");
  await getButton(page, "Ask again").click();
  await expect(getVisibleText(page, "Waiting for an answer")).toBeVisible();
  await advanceTime(60_000);
  await captureWithText(page, "Request timed out", "timed-out");
  device.store.setState({ isOnline: false });
  await getButton(page, "Ask again").click();
  await captureWithText(page, "Contacting the device", "contacting");
  await setRemoteControlSwitch(admin, false);
  await captureWithText(page, "Request cancelled", "withdrawn");
});

test("the switch and the accessibility service", async ({ admin, openConsole }) => {
  const device = await enrollScriptedDevice(admin, { name: "Van 7", model: "Pixel 8a" });
  await device.checkIn({ capabilities: ["notifications", "location", "allFiles", "deviceAdmin", "deviceOwner"] });
  const page = await openConsole();
  await openTab(page, "Settings");
  await captureWithText(page, "Allow remote control", "settings");
  await openTab(page, "Devices");
  await openDevice(page, "Van 7");
  await captureWithText(page, "Remote session needs", "button-disabled");
  await getButton(page, "How to turn on the accessibility service").click();
  await captureWithText(page, "Android lets only the device user", "accessibility-help");
});

test("the device user's side", async ({ admin, openPhone, openConsole }) => {
  const phone = await openPhone();
  await enrollPhone(phone, admin);
  await requestSession(await openConsole(), "Pixel 8a");
  await captureWithText(phone, "Share your screen?", "consent");
  await getButton(phone, "Allow").click();
  await captureWithText(phone, "Screen is being viewed", "banner");
});

test("a session without a frame yet", async ({ enrollDevice, consolePage: page }) => {
  const device = await enrollDevice({ name: "Van 12", faults: { captureFrame: "hang" } });
  await requestSession(page, "Van 12");
  await answerPrompt(device, "allowed");
  await captureWithText(page, "Waiting for the screen", "first-frame");
});

test("the switch for an administrator who is not the owner", async ({ admin, server, openConsole }) => {
  await server.pool.query("UPDATE admins SET role = 'admin' WHERE email = $1", [admin.email]);
  const page = await openConsole();
  await openTab(page, "Settings");
  await captureWithText(page, "Only the owner can change this", "settings-not-owner");
});

test("requests on an unreliable connection", async ({ browserLog, enrollDevice, consolePage: page }) => {
  browserLog.allowStatus(500);
  const device = await enrollDevice({ name: LONG_DEVICE_NAME });
  await requestSession(page, LONG_DEVICE_NAME);
  await page.context().setOffline(true);
  await captureWithText(page, "Reconnecting", "waiting-reconnecting");
  await page.context().setOffline(false);
  await answerPrompt(device, "denied");
  const failRequests = await holdThenFailRequests(page, /\/sessions$/, "POST");
  await getButton(page, "Ask again").click();
  await captureScreenshots(page, "ask-again-pending");
  failRequests();
  await captureWithText(page, SERVER_ERROR_TEXT, "ask-again-failed");
  await page.context().setOffline(true);
  await expect(getButton(page, "Offline")).toBeDisabled();
  await captureScreenshots(page, "ask-again-offline");
});

test("the prompt with a long organization name", async ({ admin, openPhone, openConsole }) => {
  await renameOrganization(admin, LONG_ORGANIZATION_NAME);
  const phone = await openPhone();
  await enrollPhone(phone, admin);
  await requestSession(await openConsole(), "Pixel 8a");
  await captureWithText(phone, "Share your screen?", "consent-long-name");
});
