import { expect, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { createTimestamp } from "../../../../dev/StandIn/fixtures.ts";
import { openDevice } from "../../../../dev/Testing/openDevice.ts";

const ALERT = { id: "alert", geofenceName: "Depot", direction: "exit", outcome: "alerted" };

async function openDeviceWithStatus(status, deviceFields) {
  const app = await openDevice(deviceFields);
  app.standIn.state.geofenceStatuses[app.device.id] = {
    alternatePolicy: null,
    latestAlert: null,
    alertCount: 0,
    ...status,
  };
  await act(async () => app.standIn.publishChange("devices", app.device.id));
}

test("a device shows its latest alert and counts the earlier ones", async () => {
  await openDeviceWithStatus({ latestAlert: { ...ALERT, occurredAt: createTimestamp() }, alertCount: 3 });

  expect(await screen.findByText("Left Depot")).toBeOnTheScreen();
  expect(screen.getByText("Today, 10:00 · 2 earlier alerts")).toBeOnTheScreen();
});

test("a device shows the alternate policy that it enforces", async () => {
  await openDeviceWithStatus({ alternatePolicy: { policyName: "Off site", geofenceName: "Depot", trigger: "exit" } });

  expect(await screen.findByText("Switched to Off site")).toBeOnTheScreen();
  expect(screen.getByText("This policy applies while the device is outside Depot.")).toBeOnTheScreen();
});

test("a passcode violation under an alternate policy names that policy's minimum", async () => {
  const alternatePolicy = { policyName: "Off site", passcodeMinLength: 8, geofenceName: "Depot", trigger: "exit" };
  await openDeviceWithStatus({ alternatePolicy }, { compliant: false, violations: ["passcode"] });

  expect(await screen.findByText(/^Off site needs at least 8 characters/)).toBeOnTheScreen();
});
