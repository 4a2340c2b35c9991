import { expect, jest, test } from "@jest/globals";
import { act, screen } from "@testing-library/react-native";
import { createDevice } from "../../../../dev/StandIn/fixtures.ts";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";
import * as deviceStatus from "../../../Model/Devices/deviceStatus.ts";

async function renderFleet() {
  const devices = Array.from({ length: 8 }, (_, index) => createDevice({ name: `Van ${index}` }));
  const { standIn } = await renderApp({ state: { devices } });
  await screen.findByText("Van 7");
  return { standIn, devices };
}

test("one device's update renders one row", async () => {
  const { standIn, devices } = await renderFleet();
  // Each render of a row calls it with the row's device.
  const describeLastSeen = jest.spyOn(deviceStatus, "describeLastSeen");
  devices[3].batteryPct = 41;

  await act(() => standIn.publishChange("devices", devices[3].id));
  await screen.findByText("41%");

  expect(describeLastSeen.mock.calls.map(([device]) => device.name)).toEqual(["Van 3"]);
});

test("the events of a rollout share their requests for the list", async () => {
  const { standIn, devices } = await renderFleet();
  const releaseRoute = standIn.holdRoute("get", "/devices");
  standIn.requests.length = 0;

  await act(() => {
    for (let index = 0; index < 200; index += 1) standIn.publishChange("devices", devices[index % devices.length].id);
  });
  devices[0].batteryPct = 41;
  releaseRoute();
  await screen.findByText("41%");

  expect(standIn.requests.filter(({ path }) => path === "/devices").length).toBeLessThanOrEqual(2);
});
