import { describe, expect, jest, test } from "@jest/globals";
import { act, screen, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { ALL_CAPABILITIES, GRANTABLE_CAPABILITIES } from "../../../../dev/Simulator/deviceState.ts";
import { createProblem } from "../../../../dev/StandIn/route.ts";
import { renderEnrolledAgent, renderHome } from "../../../../dev/Testing/renderAgent.ts";
import { pressButton } from "../../../../dev/Testing/userActions.ts";

describe("status", () => {
  test("shows the organization, the policy, compliance and the last sync", async () => {
    await renderHome({ policy: { name: "Warehouse policy", version: 4, cameraAllowed: false } });
    for (const text of [
      "Field Ops",
      "Warehouse policy",
      "Version 4 · 2 rules apply",
      "Compliant",
      "Last sync just now",
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("keeps the last status under an offline banner", async () => {
    await renderHome({ prepare: ({ standIn }) => standIn.setReachable(false) });
    expect(await screen.findByText("Offline · Last updated 10:00")).toBeOnTheScreen();
    expect(screen.getByText("Compliant")).toBeOnTheScreen();
  });

  test("Sync now shows a new violation", async () => {
    const { standIn } = await renderHome();
    standIn.state.agent.violations = ["patch"];
    await pressButton("Sync now");
    expect(await screen.findByText("Non-compliant")).toBeOnTheScreen();
  });

  test("a return to the foreground synchronizes", async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    const { standIn } = await renderHome();
    standIn.state.agent.violations = ["patch"];
    await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener("active")));
    expect(await screen.findByText("Non-compliant")).toBeOnTheScreen();
  });

  test("Stop ringing ends the ringing", async () => {
    const { simulator, services } = await renderHome();
    await act(() => services.deviceControl.startRinging(60_000));
    await pressButton("Stop ringing");
    expect(simulator.store.getState().isRinging).toBe(false);
  });

  test("a retired device offers the modes again after its notice", async () => {
    const retirement = createProblem(410, "device_retired");
    await renderEnrolledAgent({ prepare: ({ standIn }) => standIn.failRoute("post", "/agent/checkin", retirement) });
    await screen.findByText("No longer managed");
    await pressButton("Done");
    expect(await screen.findByRole("button", { name: /^Console/ })).toBeOnTheScreen();
  });
});

describe("fixes", () => {
  test.each([
    ["passcode", "Set passcode", "passcode"],
    ["patch", "Open system update", "systemUpdate"],
  ])("the %s violation opens its settings screen", async (violation, buttonName, settingsScreen) => {
    const { simulator } = await renderHome({ server: { violations: [violation] } });
    await pressButton(buttonName);
    expect(simulator.store.getState().lastOpenedSettings).toBe(settingsScreen);
  });

  test("a missing permission can be granted later", async () => {
    await renderHome({ device: { capabilities: ALL_CAPABILITIES.filter((capability) => capability !== "location") } });
    await pressButton("Grant Location");
    await pressButton("Grant");
    await screen.findByRole("heading", { name: "Compliant" });
    await waitFor(() => expect(screen.queryByText("Location access is missing")).toBeNull());
  });
});

describe("a device that is not fully managed", () => {
  const options = { device: { capabilities: GRANTABLE_CAPABILITIES }, policy: { cameraAllowed: false } };

  test("says what cannot be done to it", async () => {
    await renderHome(options);
    await pressButton(/^Not fully managed/);
    expect(await screen.findByText("Block the camera or USB file transfer")).toBeOnTheScreen();
  });

  test.each([
    ["2580", "Passcode is too short"],
    ["40719263", "Passcode can’t be confirmed"],
  ])("describes the passcode %s under a minimum of 8 as: %s", async (passcode, expectedTitle) => {
    await renderHome({
      device: { ...options.device, passcode },
      policy: { passcodeMinLength: 8 },
      server: { violations: ["passcode"] },
    });
    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  });

  test("lists a camera rule as not enforced", async () => {
    await renderHome(options);
    await pressButton("Default policy, Version 1 · 1 rule applies · 1 not enforced");
    expect(await screen.findByText("Needs a fully managed device")).toBeOnTheScreen();
  });
});
