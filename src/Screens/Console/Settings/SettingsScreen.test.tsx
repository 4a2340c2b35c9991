import { expect, test } from "@jest/globals";
import { screen, userEvent } from "@testing-library/react-native";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";

async function openSettings(options?) {
  const app = await renderApp(options);
  await userEvent.press(await screen.findByRole("tab", { name: "Settings" }));
  return app;
}

async function signOut() {
  await userEvent.press(screen.getByRole("button", { name: "Sign out" }));
  await userEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1)!);
}

test("shows the organization, the account and the version", async () => {
  await openSettings();

  for (const text of ["Field Ops", "it@fieldops.example", "Owner", "mdm.fieldops.example", "Version 1.2.3"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("keeps the chosen theme after a restart", async () => {
  const app = await openSettings();
  await userEvent.press(screen.getByRole("radio", { name: "Dark" }));

  await app.restart();

  await userEvent.press(await screen.findByRole("tab", { name: "Settings" }));
  expect(screen.getByRole("radio", { name: "Dark" })).toBeChecked();
});

test("signing out revokes the token", async () => {
  const { standIn } = await openSettings();

  await signOut();

  await screen.findByRole("heading", { name: "Sign in" });
  expect(standIn.requests.map(({ path }) => path)).toContain("/auth/sign-out");
});

test("signs out while offline", async () => {
  const app = await openSettings();
  await app.setConnected(false);

  await signOut();

  expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
});
