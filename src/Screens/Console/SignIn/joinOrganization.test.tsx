import { randomUUID } from "node:crypto";
import { expect, test } from "@jest/globals";
import { screen, userEvent } from "@testing-library/react-native";
import { ADMIN_EMAIL, createTimestamp } from "../../../../dev/StandIn/fixtures.ts";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";
import { pressAndroidBack, pressButton } from "../../../../dev/Testing/userActions.ts";
import { DAY_MS } from "../../../Model/timeUnits.ts";

const createReceivedInvite = (organizationName) => ({
  id: randomUUID(),
  organizationName,
  inviterEmail: ADMIN_EMAIL,
  expiresAt: createTimestamp(DAY_MS),
});
const renderWithInvites = (...organizationNames) =>
  renderApp({
    state: {
      account: { email: "support@fieldops.example", membership: null },
      receivedInvites: organizationNames.map(createReceivedInvite),
    },
  });

test("joins the chosen one of several organizations", async () => {
  await renderWithInvites("Field Ops", "Yard Ops");
  await userEvent.press(await screen.findByRole("radio", { name: /^Yard Ops/ }));

  await pressButton("Join organization");

  await screen.findByText("No devices yet");
  expect(screen.getByText("Yard Ops")).toBeOnTheScreen();
});

test("is told that an invite was revoked meanwhile", async () => {
  const { standIn } = await renderWithInvites("Field Ops");
  await screen.findByText("You’re invited");
  standIn.state.receivedInvites = [];

  await pressButton("Join organization");

  expect(await screen.findByText(/has expired or was revoked/)).toBeOnTheScreen();
});

test("can create an organization instead", async () => {
  await renderWithInvites("Field Ops");

  await pressButton("Create my own organization instead");

  expect(screen.getByRole("heading", { name: "Create your organization" })).toBeOnTheScreen();
});

test("returns to the invite on Android Back", async () => {
  await renderWithInvites("Field Ops");
  await pressButton("Create my own organization instead");

  await pressAndroidBack();

  expect(screen.getByText("You’re invited")).toBeOnTheScreen();
});

test("finds an invite that was sent after signing in", async () => {
  const { standIn } = await renderWithInvites();
  await screen.findByText("Joining an existing one?");
  standIn.state.receivedInvites = [createReceivedInvite("Field Ops")];

  await pressButton("Check for an invite");

  expect(await screen.findByText("You’re invited")).toBeOnTheScreen();
});
