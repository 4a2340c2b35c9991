import { expect, test } from "@jest/globals";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createPolicy, createTimestamp } from "../../../../dev/StandIn/fixtures.ts";
import { createProblem } from "../../../../dev/StandIn/route.ts";
import { openDevice } from "../../../../dev/Testing/openDevice.ts";
import { pressButton, pressControl } from "../../../../dev/Testing/userActions.ts";
import { DAY_MS } from "../../../Model/timeUnits.ts";

function createWipe(state, startedAt = null) {
  return { id: "wipe", state, startedAt, expiresAt: createTimestamp(3 * DAY_MS) };
}

async function chooseMenuItem(name) {
  await pressButton("More actions");
  await pressControl("menuitem", name);
}

test("a violation names the rule and how to fix it", async () => {
  const policy = createPolicy({ name: "Warehouse policy", passcodeMinLength: 8 });
  await openDevice({ policy, compliant: false, violations: ["passcode"], passcodeStatus: "insufficient" });

  expect(screen.getByText("Non-compliant: passcode")).toBeOnTheScreen();
  expect(screen.getByText(/Warehouse policy needs at least 8 characters. Ask the device user/)).toBeOnTheScreen();
});

test("an action that the device cannot perform is disabled with the reason", async () => {
  await openDevice({ blockedCommands: [{ type: "reboot", reason: "needs_device_owner" }] });

  expect(screen.getByRole("button", { name: "Reboot" })).toBeDisabled();
  expect(screen.getByText("Reboot needs a fully managed device.")).toBeOnTheScreen();
});

test("a device that is not fully managed says what it cannot do", async () => {
  await openDevice({
    capabilities: ["deviceAdmin"],
    blockedCommands: [{ type: "wipe", reason: "needs_device_owner" }],
  });

  expect(screen.getByText(/does not let Tetherline reboot or wipe it/)).toBeOnTheScreen();
});

test("a new name appears in the header", async () => {
  await openDevice();
  await chooseMenuItem("Rename");

  await fireEvent.changeText(screen.getByLabelText("Device name"), " Van 8 ");
  await pressButton("Rename");

  expect(await screen.findByRole("heading", { name: "Van 8" })).toBeOnTheScreen();
});

test("a refused name stays in its field with the reason", async () => {
  const { standIn } = await openDevice();
  standIn.failRoute("patch", "/devices/{id}", createProblem(409, "name_taken"));
  await chooseMenuItem("Rename");

  await fireEvent.changeText(screen.getByLabelText("Device name"), "Van 12");
  await pressButton("Rename");

  expect(await screen.findByText("That name is already in use.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Device name")).toHaveDisplayValue("Van 12");
});

test("Wipe stays disabled while the typed name differs", async () => {
  await openDevice();
  await chooseMenuItem(/^Wipe/);

  await fireEvent.changeText(screen.getByLabelText("Type the device name"), "Van 71");

  expect(screen.getByRole("button", { name: "Wipe device" })).toBeDisabled();
});

test("Wipe is sent once the device's name is typed", async () => {
  await openDevice();
  await chooseMenuItem(/^Wipe/);

  await fireEvent.changeText(screen.getByLabelText("Type the device name"), "van 7");
  await pressButton("Wipe device");

  expect(await screen.findByRole("button", { name: /^Wipe, Waiting/ })).toBeOnTheScreen();
});

test("a running wipe is unconfirmed", async () => {
  await openDevice({ latestWipe: createWipe("running", createTimestamp()) });

  expect(screen.getByText("Wipe started, unconfirmed")).toBeOnTheScreen();
});

test("an expired wipe is sent again only through the typed name", async () => {
  await openDevice({ latestWipe: createWipe("expired") });

  await pressButton("Send again");

  expect(screen.getByRole("button", { name: "Wipe device" })).toBeDisabled();
});

test("Retire is disabled while a wipe is open", async () => {
  await openDevice({ latestWipe: createWipe("queued") });

  await pressButton("More actions");

  expect(screen.getByRole("menuitem", { name: /^Retire, A wipe is waiting or running/ })).toBeDisabled();
});

test("a retired device says that it has not been told yet", async () => {
  await openDevice();
  await chooseMenuItem(/^Retire/);

  await pressButton("Retire device");

  expect(await screen.findByText("Retired, but the device has not been told")).toBeOnTheScreen();
});

test("a delivered retirement states its date and the removal date", async () => {
  await openDevice({ status: "retired", retiredAt: createTimestamp(), retirementDeliveredAt: createTimestamp() });

  expect(screen.getByText(/was told on 11 Jan.*removed on 10 Feb/)).toBeOnTheScreen();
});

test("a retired device without commands does not invite one", async () => {
  await openDevice({ status: "retired", retiredAt: createTimestamp() });

  await waitFor(() => expect(screen.queryByText("Recent commands")).toBeNull());
});

test("a device that is removed while open is reported as not found", async () => {
  const { standIn } = await openDevice();

  standIn.state.devices = [];
  await act(() => standIn.publishChange("devices"));

  expect(await screen.findByText("Device not found")).toBeOnTheScreen();
});

test("a device that was enrolled again is not shown as active", async () => {
  await openDevice({ status: "active", supersededAt: createTimestamp(0) });

  expect(screen.getByText("Enrolled again")).toBeOnTheScreen();
  expect(screen.queryByText("Active")).toBeNull();
});
