import { expect, jest, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { renderApp } from "../dev/Testing/renderApp.tsx";
import { pressButton } from "../dev/Testing/userActions.ts";

test("stays signed in after a restart", async () => {
  const app = await renderApp();
  await screen.findByRole("tab", { name: "Devices" });

  await app.restart();

  expect(await screen.findByRole("tab", { name: "Devices" })).toBeOnTheScreen();
});

test("a provisioned device leaves the console", async () => {
  const app = await renderApp();
  await screen.findByRole("tab", { name: "Devices" });
  await screen.unmount();
  app.simulator.store.setState({ capabilities: ["deviceOwner"] });

  await app.restart();

  await screen.findAllByRole("heading");
  expect(screen.queryByRole("tab", { name: "Devices" })).toBeNull();
});

test("Retry starts the app after the device's state could not be read", async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  await renderApp({
    prepare: ({ services }) =>
      void jest.spyOn(services.deviceControl, "readState").mockRejectedValueOnce(new Error("The call failed.")),
  });

  await pressButton("Retry");

  expect(await screen.findByRole("tab", { name: "Devices" })).toBeOnTheScreen();
});
