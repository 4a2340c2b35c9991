import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";
import { pressButton } from "../../../../dev/Testing/userActions.ts";

async function renderOffline() {
  const app = await renderApp({ prepare: ({ standIn }) => standIn.setReachable(false) });
  await screen.findByRole("heading", { name: "Offline" });
  return app;
}

test("shows progress while the account loads", async () => {
  await renderApp({ prepare: ({ standIn }) => void standIn.holdRoute("get", "/account") });

  expect(await screen.findByLabelText("Opening the console")).toBeOnTheScreen();
});

test("states a server error", async () => {
  await renderApp({ prepare: ({ standIn }) => void standIn.failRoute("get", "/account") });

  expect(await screen.findByText("The server had a problem. Try again.")).toBeOnTheScreen();
});

test("Retry opens the console once the server is reachable", async () => {
  const { standIn } = await renderOffline();
  standIn.setReachable(true);

  await pressButton("Retry");

  expect(await screen.findByText("No devices yet")).toBeOnTheScreen();
});

test("Sign out returns to the sign-in while the server is unreachable", async () => {
  await renderOffline();

  await pressButton("Sign out");

  expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
});
