import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { expireSession, signInAgain } from "../../dev/Testing/expiredSession.ts";
import { openDevice } from "../../dev/Testing/openDevice.ts";
import { openPolicy } from "../../dev/Testing/openPolicy.ts";
import { renderApp } from "../../dev/Testing/renderApp.tsx";
import { pressControl } from "../../dev/Testing/userActions.ts";
import { useToastInsets } from "./toastInsets.ts";

test("a toast starts at the edge on a tab, where the title does", async () => {
  await renderApp();

  await pressControl("tab", "Settings");

  expect(useToastInsets.getState().left).toBe(0);
});

test("a toast leaves the back arrow free on a screen above a tab", async () => {
  await openDevice();

  expect(useToastInsets.getState().left).toBeGreaterThan(0);
});

test("a toast leaves the back arrow free on a screen that opens together with another tab", async () => {
  const app = await openPolicy();
  await pressControl("switch", "Camera");
  await expireSession(app);

  await signInAgain(app);

  await screen.findByText("1 change");
  expect(useToastInsets.getState().left).toBeGreaterThan(0);
});
