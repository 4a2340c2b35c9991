import { expect, jest, test } from "@jest/globals";
import { act, screen, waitFor } from "@testing-library/react-native";
import { openDevice } from "../../dev/Testing/openDevice.ts";
import { renderApp } from "../../dev/Testing/renderApp.tsx";
import { pressButton } from "../../dev/Testing/userActions.ts";
import { useSettingsStore } from "../Model/settingsStore.ts";

// Host elements show which bars are mounted. Of several, the last one wins.
jest.mock("expo-navigation-bar", () => ({ NavigationBar: "NavigationBar" }));
jest.mock("expo-status-bar", () => ({ StatusBar: "StatusBar" }));

const listIconStyles = (bar) => screen.container.queryAll(({ type }) => type === bar).map(({ props }) => props.style);

test.each(["NavigationBar", "StatusBar"])("%s follows the theme chosen in the app", async (bar) => {
  await renderApp();
  await screen.findByText("No devices yet");

  await act(() => useSettingsStore.getState().setThemePreference("dark"));

  expect(listIconStyles(bar)).toEqual(["light"]);
});

test("a coloured header has light status bar icons", async () => {
  await openDevice();

  expect(listIconStyles("StatusBar")).toEqual(["dark", "light"]);
});

test("only the theme sets the status bar on a screen above a coloured header", async () => {
  await openDevice();

  await pressButton("Apps");

  await waitFor(() => expect(listIconStyles("StatusBar")).toEqual(["dark"]));
});
