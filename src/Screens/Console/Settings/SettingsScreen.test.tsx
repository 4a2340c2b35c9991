import { expect, test } from "@jest/globals";
import { screen, userEvent } from "@testing-library/react-native";
import { createOrganization } from "../../../../dev/StandIn/fixtures.ts";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";
import { pressButton, replaceText } from "../../../../dev/Testing/userActions.ts";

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

test("lets the owner rename the organization", async () => {
  await openSettings();
  await pressButton(/^Rename, /);
  await replaceText("Organization name", " Yard Ops ");

  await pressButton("Rename");

  expect(await screen.findByText("Yard Ops")).toBeOnTheScreen();
});

test("tells another administrator why Rename is disabled", async () => {
  const membership = { adminId: "support", role: "admin", organization: createOrganization() };
  await openSettings({ state: { account: { email: "support@fieldops.example", membership } } });

  expect(screen.getByRole("button", { name: /^Rename, Only the owner/ })).toBeDisabled();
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
