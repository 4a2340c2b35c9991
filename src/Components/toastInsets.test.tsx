import { expect, test } from "@jest/globals";
import { openDevice } from "../../dev/Testing/openDevice.ts";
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
