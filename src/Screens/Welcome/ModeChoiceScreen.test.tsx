import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { renderApp } from "../../../dev/Testing/renderApp.tsx";
import { pressButton } from "../../../dev/Testing/userActions.ts";

test("Console leads to the sign-in", async () => {
  await renderApp({ mode: null });

  await pressButton(/^Console/);

  expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
});

test("Back from the sign-in offers the modes again", async () => {
  await renderApp({ isSignedIn: false });

  await pressButton("Back");

  expect(await screen.findByRole("button", { name: /^Agent/ })).toBeOnTheScreen();
});
