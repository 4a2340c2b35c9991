import { expect, test } from "@jest/globals";
import { screen, userEvent } from "@testing-library/react-native";
import { simulatedCryptography } from "../../../../../../dev/Simulator/simulatedCryptography.ts";
import { createPolicy } from "../../../../../../dev/StandIn/fixtures.ts";
import { renderApp } from "../../../../../../dev/Testing/renderApp.tsx";
import { pressButton } from "../../../../../../dev/Testing/userActions.ts";
import { verifyPin } from "../../../../../Model/Policies/kioskPin.ts";

const MULTI_APP_KIOSK = {
  kioskMode: "multi",
  kioskPackages: ["com.android.chrome", "com.android.settings"],
  hasKioskExitPin: true,
};

async function openEditor(settings, modeLabel) {
  const app = await renderApp({ state: { policies: [createPolicy(settings)] } });
  await userEvent.press(await screen.findByRole("tab", { name: "Policies" }));
  await pressButton(/^Default policy/);
  await userEvent.press(await screen.findByRole("radio", { name: modeLabel }));
  return app;
}

async function saveDraft({ standIn }) {
  await pressButton("Review and save");
  await pressButton("Save");
  await screen.findByText("Version 2 is saved");
  return standIn.requests.find(({ method }) => method === "put").body;
}

test("a kiosk without an app or a PIN cannot be saved", async () => {
  await openEditor({}, "Single app");

  await pressButton("Review and save");

  expect(await screen.findByText("Choose the app.")).toBeOnTheScreen();
  expect(screen.getByText("Set a PIN, so that kiosk mode can be exited.")).toBeOnTheScreen();
  expect(screen.queryByText("Review changes")).toBeNull();
});

test("single app mode with two apps cannot be saved", async () => {
  await openEditor(MULTI_APP_KIOSK, "Single app");

  await pressButton("Review and save");

  expect(await screen.findByText("Single app mode allows one app. Remove the others.")).toBeOnTheScreen();
});

test("the review names a picked app by its label", async () => {
  await openEditor(MULTI_APP_KIOSK, "Single app");
  await pressButton("Change app");
  await pressButton(/^Maps/);

  await pressButton("Review and save");

  expect(await screen.findByLabelText("Kiosk apps: from Chrome and Settings to Maps")).toBeOnTheScreen();
});

test("the review shows a new order of the same apps", async () => {
  await openEditor(MULTI_APP_KIOSK, "Multi-app");
  await pressButton("Remove Chrome");
  await pressButton("Add app");
  await pressButton(/^Chrome/);

  await pressButton("Review and save");

  expect(await screen.findByLabelText("Kiosk apps: from Chrome and Settings to Settings and Chrome")).toBeOnTheScreen();
});

test("an unknown package can be typed, and the saved PIN is kept", async () => {
  const app = await openEditor(MULTI_APP_KIOSK, "Multi-app");
  await pressButton("Add app");
  await userEvent.paste(screen.getByRole("searchbox", { name: "App or package name" }), " com.fieldops.stock ");
  await pressButton(/^Use this package name/);

  expect(await saveDraft(app)).toMatchObject({
    kioskPackages: [...MULTI_APP_KIOSK.kioskPackages, "com.fieldops.stock"],
    kioskExitPinHash: null,
  });
});

test("a new PIN is sent as its hash", async () => {
  const app = await openEditor(MULTI_APP_KIOSK, "Multi-app");
  await pressButton(/^Exit PIN/);
  await userEvent.paste(screen.getByLabelText("New PIN"), "40 71");
  await pressButton("Set PIN");

  const { kioskExitPinHash } = await saveDraft(app);

  expect(await verifyPin(simulatedCryptography, "4071", kioskExitPinHash)).toBe(true);
});
