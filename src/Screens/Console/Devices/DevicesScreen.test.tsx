import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { createDevice, createGroup, createTimestamp, START_TIME } from "../../../../dev/StandIn/fixtures.ts";
import { renderApp } from "../../../../dev/Testing/renderApp.tsx";
import { HOUR_MS } from "../../../Model/timeUnits.ts";

const warehouse = createGroup({ name: "Warehouse", deviceCount: 1 });

async function renderFleet() {
  const app = await renderApp({
    state: {
      groups: [warehouse],
      devices: [
        createDevice({
          name: "Dock 3 scanner",
          model: "Zebra TC58",
          groupId: warehouse.id,
          compliant: false,
          violations: ["passcode"],
        }),
        createDevice({ name: "Van 7", status: "offline", batteryPct: 9, lastSeenAt: createTimestamp(-5 * HOUR_MS) }),
        createDevice({ name: "Van 12" }),
      ],
    },
  });
  await screen.findByText("Van 12");
  return app;
}

async function waitForDeviceNames(expectedNames) {
  await waitFor(() => {
    const rows = screen.queryAllByText(/^(Dock 3 scanner|Van \d+)$/);
    expect(rows.map((row) => row.props.children).sort()).toEqual(expectedNames);
  });
}

test("an organization without devices is offered enrollment", async () => {
  await renderApp();

  expect(await screen.findByText("No devices yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Enroll" })).toBeEnabled();
});

test("a row states the name, model, status, compliance, last contact and battery", async () => {
  await renderFleet();

  expect(
    screen.getByRole("button", { name: "Van 7 · Pixel 8a · Offline · Compliant · 5 h ago · Battery 9%" }),
  ).toBeOnTheScreen();
});

test("a count tile shows the devices that it counts", async () => {
  await renderFleet();

  await userEvent.press(await screen.findByRole("checkbox", { name: "1 Non-compliant" }));

  await waitForDeviceNames(["Dock 3 scanner"]);
});

test("the group filter shows that group's devices", async () => {
  await renderFleet();

  await userEvent.press(screen.getByRole("button", { name: "Group" }));
  await userEvent.press(await screen.findByRole("radio", { name: /^Warehouse/ }));

  await waitForDeviceNames(["Dock 3 scanner"]);
});

test("the server receives the trimmed search text", async () => {
  const { standIn } = await renderFleet();

  await fireEvent.changeText(screen.getByLabelText("Search name or model"), " zebra ");

  await waitForDeviceNames(["Dock 3 scanner"]);
  expect(standIn.requests.findLast(({ path }) => path === "/devices").query).toEqual({ search: "zebra" });
});

test("Clear filters restores the list after a search without results", async () => {
  await renderFleet();
  await fireEvent.changeText(screen.getByLabelText("Search name or model"), "forklift");

  await userEvent.press(await screen.findByRole("button", { name: "Clear filters" }));

  await waitForDeviceNames(["Dock 3 scanner", "Van 12", "Van 7"]);
});

test("a change event updates the row in place", async () => {
  const { standIn } = await renderFleet();
  const device = standIn.state.devices[2];

  device.batteryPct = 41;
  await act(() => standIn.publishChange("devices", device.id));

  expect(await screen.findByText("41%")).toBeOnTheScreen();
});

test("the next page is requested with the server's cursor", async () => {
  const devices = Array.from({ length: 60 }, (_, index) => createDevice({ name: `Van ${index}` }));
  const { standIn } = await renderApp({ state: { devices } });

  await userEvent.press(await screen.findByRole("button", { name: "Load more" }));

  await waitFor(() => expect(screen.queryByRole("button", { name: "Load more" })).toBeNull());
  expect(standIn.requests.findLast(({ path }) => path === "/devices").query).toEqual({ cursor: "50" });
});

test("Retry loads the list after the first request failed", async () => {
  let restoreRoute;
  await renderApp({
    state: { devices: [createDevice()] },
    prepare: ({ standIn }) => void (restoreRoute = standIn.failRoute("get", "/devices")),
  });
  await screen.findByText("The server had a problem. Try again.");
  restoreRoute();

  await userEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(await screen.findByText("Van 7")).toBeOnTheScreen();
});

test("a skeleton stands for the rows while they load", async () => {
  await renderApp({ prepare: ({ standIn }) => void standIn.holdRoute("get", "/devices") });

  expect(await screen.findByLabelText("Loading devices")).toBeOnTheScreen();
});

test("a failed refresh keeps the rows and says that they may be out of date", async () => {
  const { standIn } = await renderFleet();

  standIn.failRoute("get", "/devices");
  await act(() => standIn.publishChange("devices"));

  expect(await screen.findByText("This may be out of date")).toBeOnTheScreen();
  expect(screen.getByText("Van 12")).toBeOnTheScreen();
});

test("offline, the cached rows stay below their fetch time", async () => {
  // TanStack Query takes the fetch time from `Date`, not from the injected clock.
  const dateSpy = jest.spyOn(Date, "now").mockReturnValue(START_TIME);
  const { setConnected } = await renderFleet();
  dateSpy.mockRestore();

  await setConnected(false);

  expect(await screen.findByText("Offline · Last updated 10:00")).toBeOnTheScreen();
  expect(screen.getByText("Van 12")).toBeOnTheScreen();
});

test("offline, a device that was never opened shows its listed data with Lock disabled", async () => {
  const { setConnected } = await renderFleet();
  await setConnected(false);

  await userEvent.press(screen.getByRole("button", { name: /^Van 12/ }));

  expect(await screen.findByRole("button", { name: "Lock" })).toBeDisabled();
  expect(screen.getByRole("heading", { name: "Van 12" })).toBeOnTheScreen();
});
