import { expect, test } from "@jest/globals";
import { screen, userEvent } from "@testing-library/react-native";
import { createDevice, createPolicy, createTimestamp } from "../../../../../dev/StandIn/fixtures.ts";
import { renderApp } from "../../../../../dev/Testing/renderApp.tsx";
import { pressButton } from "../../../../../dev/Testing/userActions.ts";

async function openExitedKiosk() {
  const device = createDevice({ policy: createPolicy({ kioskMode: "single" }) });
  const app = await renderApp({ state: { devices: [device], kioskStatus: { exitedAt: createTimestamp(-240_000) } } });
  await userEvent.press(await screen.findByText(device.name));
  await screen.findByText("Someone entered the exit PIN 4 min ago.");
  return app;
}

test("Re-apply sends the policy, and the notice then says what it waits for", async () => {
  const { standIn } = await openExitedKiosk();

  await pressButton("Re-apply policy");

  expect(await screen.findByText(/returns when the device receives its policy/)).toBeOnTheScreen();
  expect(standIn.state.commands).toMatchObject([{ type: "applyPolicy" }]);
});

test("Re-apply is disabled offline", async () => {
  const app = await openExitedKiosk();

  await app.setConnected(false);

  expect(screen.getByRole("button", { name: "Re-apply policy" })).toBeDisabled();
});
