import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { openDevice } from "../../dev/Testing/openDevice.ts";
import { renderApp } from "../../dev/Testing/renderApp.tsx";
import { useToastInsets } from "./toastInsets.ts";

test("a toast starts at the edge on a tab, where the title does", async () => {
  await renderApp();
  await screen.findByText("No devices yet");

  expect(useToastInsets.getState().left).toBe(0);
});

test("a toast leaves the back arrow free on a screen above a tab", async () => {
  await openDevice();

  expect(useToastInsets.getState().left).toBeGreaterThan(0);
});
