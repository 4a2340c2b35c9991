import { expect, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { GRANTABLE_CAPABILITIES, setCapability } from "../../../../dev/Simulator/deviceState.ts";
import { renderEnrolledAgent } from "../../../../dev/Testing/renderAgent.ts";
import { pressButton } from "../../../../dev/Testing/userActions.ts";

const renderSteps = (device = {}) =>
  renderEnrolledAgent({ isSetupFinished: false, device: { capabilities: [], ...device } });

const grantAllExcept = (missing) => GRANTABLE_CAPABILITIES.filter((capability) => capability !== missing);

test("Grant leads to the next step", async () => {
  await renderSteps();
  await pressButton("Grant");
  expect(await screen.findByText("Step 2 of 5")).toBeOnTheScreen();
});

test("moves on when the permission is granted outside the app", async () => {
  const { simulator } = await renderSteps();
  await screen.findByText("Step 1 of 5");
  await act(async () => setCapability(simulator.store, "notifications", true));
  expect(await screen.findByText("Step 2 of 5")).toBeOnTheScreen();
});

test("the location step explains background access", async () => {
  await renderSteps({ capabilities: grantAllExcept("location") });
  expect(await screen.findByText(/Allow all the time/)).toBeOnTheScreen();
});

test("a refused accessibility step explains restricted settings", async () => {
  await renderSteps({ capabilities: grantAllExcept("accessibility"), acceptsPrompts: false });
  await pressButton("Grant");
  expect(await screen.findByText(/Allow restricted settings/)).toBeOnTheScreen();
});

test("a skipped step is listed as missing on the home screen", async () => {
  await renderSteps({ capabilities: grantAllExcept("location") });
  await pressButton("Skip for now");
  expect(await screen.findByText("Location access is missing")).toBeOnTheScreen();
});

test("the battery exemption ends the steps", async () => {
  const { simulator } = await renderSteps({ capabilities: GRANTABLE_CAPABILITIES, isBatteryOptimizationExempt: false });
  await pressButton("Allow");
  expect(await screen.findByText("manages this device")).toBeOnTheScreen();
  expect(simulator.store.getState().isBatteryOptimizationExempt).toBe(true);
});
