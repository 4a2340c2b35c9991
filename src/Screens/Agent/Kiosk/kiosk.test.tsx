import { expect, test } from "@jest/globals";
import { act, screen, userEvent } from "@testing-library/react-native";
import { createPackage } from "../../../../dev/Simulator/Apps/packageState.ts";
import { putPackage } from "../../../../dev/Simulator/Apps/simulatedPackages.ts";
import { simulatedCryptography } from "../../../../dev/Simulator/simulatedCryptography.ts";
import { pressHome } from "../../../../dev/Simulator/simulatedKiosk.ts";
import { renderEnrolledAgent } from "../../../../dev/Testing/renderAgent.ts";
import { pressButton } from "../../../../dev/Testing/userActions.ts";
import { hashPin } from "../../../Model/Policies/kioskPin.ts";

const PIN = "4071";
const CHROME = "com.android.chrome";
const MAPS = "com.google.android.apps.maps";
const STOCK_COUNT = "com.fieldops.stockcount";

async function renderKiosk(kioskMode, kioskPackages) {
  const kioskExitPinHash = await hashPin(simulatedCryptography, PIN);
  const app = await renderEnrolledAgent({ policy: { kioskMode, kioskPackages, kioskExitPinHash } });
  await screen.findAllByText(/Chrome|is missing/);
  return app;
}

async function pressHomeRepeatedly(app, pressCount, pauseMs = 500) {
  for (let index = 0; index < pressCount; index++) {
    await app.advanceClock(pauseMs);
    await act(async () => pressHome(app.simulator.store));
  }
}

async function enterPin(pin) {
  for (const key of [...pin, "Enter"]) await pressButton(key);
}

const getForegroundPackage = (app) => app.simulator.store.getState().foregroundPackage;

test("the launcher offers only the allowed apps", async () => {
  await renderKiosk("multi", [CHROME, MAPS]);

  expect(screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel ?? props["aria-label"])).toEqual([
    "Open Chrome",
    "Open Maps",
  ]);
});

test("the launcher lists the apps in the policy's order", async () => {
  await renderKiosk("multi", [MAPS, CHROME]);

  expect(screen.getAllByRole("button")[0]).toHaveAccessibleName("Open Maps");
});

test("a single app opens again after a press of Home", async () => {
  const app = await renderKiosk("single", [CHROME]);
  await pressHomeRepeatedly(app, 1, 2000);
  expect(getForegroundPackage(app)).toBeNull();

  await app.advanceClock(2000);

  expect(getForegroundPackage(app)).toBe(CHROME);
});

test("five presses of Home lead from a single app to a PIN pad that the app does not cover", async () => {
  const app = await renderKiosk("single", [CHROME]);
  await app.advanceClock(2000);

  await pressHomeRepeatedly(app, 5);
  await app.advanceClock(10_000);

  expect(screen.getByText("Enter the exit PIN")).toBeOnTheScreen();
  expect(getForegroundPackage(app)).toBeNull();
});

test("a single app waits for the answer to a remote session request", async () => {
  const app = await renderKiosk("single", [CHROME]);
  const { promptStore } = app.getAgent().features.remoteSessions;
  const answer = () => promptStore.setState({ prompt: null });
  const prompt = { adminEmail: "support@fieldops.example", deadline: app.clock.now() + 60_000, answer };
  await act(async () => promptStore.setState({ prompt }));
  await app.advanceClock(10_000);
  expect(getForegroundPackage(app)).toBeNull();

  await pressButton("Allow");
  await app.advanceClock(2000);

  expect(getForegroundPackage(app)).toBe(CHROME);
});

test("five taps on the heading open the PIN pad", async () => {
  await renderKiosk("multi", [CHROME]);

  for (let index = 0; index < 5; index++) await userEvent.press(screen.getByText("Field Ops"));

  expect(screen.getByText("Enter the exit PIN")).toBeOnTheScreen();
});

test("slow presses of Home are not the exit sequence", async () => {
  const app = await renderKiosk("multi", [CHROME]);

  await pressHomeRepeatedly(app, 6, 3000);

  expect(screen.queryByText("Enter the exit PIN")).toBeNull();
});

test("an unused PIN pad returns to the launcher", async () => {
  const app = await renderKiosk("multi", [CHROME]);
  await pressHomeRepeatedly(app, 5);

  await app.advanceClock(45_000);

  expect(screen.getByRole("button", { name: "Open Chrome" })).toBeOnTheScreen();
});

test("five wrong PINs disable the pad and show the delay", async () => {
  const app = await renderKiosk("multi", [CHROME]);
  await pressHomeRepeatedly(app, 5);

  for (let attempt = 0; attempt < 5; attempt++) await enterPin("1111");

  expect(await screen.findByText("Too many attempts. Try again in 0:30.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "1" })).toBeDisabled();
});

test("after a restart without the server, a kiosk whose app is missing says so, and the PIN works", async () => {
  const app = await renderKiosk("single", [STOCK_COUNT]);
  await app.setConnected(false);

  await app.restart();

  expect(await screen.findByText(`Ask your administrator to install ${STOCK_COUNT}.`)).toBeOnTheScreen();
  await pressHomeRepeatedly(app, 5);
  await enterPin(PIN);
  expect(await screen.findByText("Kiosk mode is paused")).toBeOnTheScreen();
});

test("a missing app appears as soon as it is installed", async () => {
  const app = await renderKiosk("multi", [CHROME, STOCK_COUNT]);

  await act(async () => putPackage(app.simulator.store, createPackage(STOCK_COUNT, "Stock Count")));

  expect(await screen.findByRole("button", { name: "Open Stock Count" })).toBeOnTheScreen();
});

test("the device user re-enters kiosk mode from the managed home", async () => {
  const app = await renderKiosk("multi", [CHROME]);
  await pressHomeRepeatedly(app, 5);
  await enterPin(PIN);

  await pressButton("Re-enter kiosk mode");

  expect(await screen.findByRole("button", { name: "Open Chrome" })).toBeOnTheScreen();
});
