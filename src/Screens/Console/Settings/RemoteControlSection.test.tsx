import { expect, test } from "@jest/globals";
import { screen, userEvent } from "@testing-library/react-native";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";

async function openSettings(role) {
  const app = await renderApp({
    prepare({ standIn }) {
      standIn.state.account.membership.role = role;
      standIn.state.account.membership.organization.remoteControlAllowed = false;
    },
  });
  await userEvent.press(await screen.findByRole("tab", { name: "Settings" }));
  return app;
}

const getSwitch = () => screen.getByRole("switch", { name: /^Allow remote control/ });

test("lets the owner turn remote control on", async () => {
  await openSettings("owner");

  await userEvent.press(getSwitch());

  expect(await screen.findByRole("switch", { name: "Allow remote control", checked: true })).toBeOnTheScreen();
});

test("leaves the switch off and says why when saving fails", async () => {
  const { standIn } = await openSettings("owner");
  standIn.failRoute("patch", "/organization");

  await userEvent.press(getSwitch());

  expect(await screen.findByText("The server had a problem. Try again.")).toBeOnTheScreen();
  expect(getSwitch()).not.toBeChecked();
});

test("tells another administrator that only the owner can change it", async () => {
  await openSettings("admin");

  expect(getSwitch()).toBeDisabled();
  expect(getSwitch()).toHaveTextContent(/Only the owner can change this/);
});
