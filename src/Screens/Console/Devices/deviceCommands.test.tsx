import { expect, test } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { createTimestamp } from "../../../../dev/StandIn/fixtures.ts";
import { createProblem } from "../../../../dev/StandIn/route.ts";
import { stepCommand } from "../../../../dev/StandIn/Routes/commands.ts";
import { openDevice } from "../../../../dev/Testing/openDevice.ts";
import { pressButton } from "../../../../dev/Testing/userActions.ts";
import { DAY_MS } from "../../../Model/timeUnits.ts";

test("a Lock that succeeds updates its row and is confirmed", async () => {
  const { standIn } = await openDevice();
  await pressButton("Lock");
  await screen.findByRole("button", { name: /^Lock, Waiting/ });

  await act(() => stepCommand(standIn, standIn.state.commands[0].id, { state: "succeeded" }));

  expect(await screen.findByRole("button", { name: "Lock, Succeeded, You · just now" })).toBeOnTheScreen();
  expect(await screen.findByText("Van 7 is locked")).toBeOnTheScreen();
});

test("a command's outcome refreshes the device's figures", async () => {
  const { standIn } = await openDevice();
  await pressButton("Lock");
  await screen.findByRole("button", { name: /^Lock, Waiting/ });
  standIn.state.devices[0].batteryPct = 13;

  await act(() => stepCommand(standIn, standIn.state.commands[0].id, { state: "succeeded" }));

  expect(await screen.findByText("13%")).toBeOnTheScreen();
});

test("a command for an offline device says that it waits and when it expires", async () => {
  await openDevice({ status: "offline" });

  await pressButton("Ring");

  expect(await screen.findByText("Waiting for the device. Expires in 24 h.")).toBeOnTheScreen();
});

test("a second tap sends nothing while the first command is open", async () => {
  const { standIn } = await openDevice();
  await pressButton("Lock");
  await screen.findByRole("button", { name: /^Lock, Waiting/ });

  await pressButton("Lock");

  expect(standIn.state.commands).toHaveLength(1);
});

test("a double tap sends one command", async () => {
  const { standIn } = await openDevice();
  const lockButton = await screen.findByRole("button", { name: "Lock" });

  await act(async () => {
    await fireEvent.press(lockButton);
    await fireEvent.press(lockButton);
  });

  await screen.findAllByRole("button", { name: /^Lock, Waiting/ });
  expect(standIn.state.commands).toHaveLength(1);
});

test("Reboot is sent only after its confirmation", async () => {
  const { standIn } = await openDevice();
  await pressButton("Reboot");
  expect(standIn.state.commands).toHaveLength(0);

  await pressButton("Reboot device");

  expect(await screen.findByRole("button", { name: /^Reboot, Waiting/ })).toBeOnTheScreen();
});

test("a refused command shows the server's reason", async () => {
  const { standIn } = await openDevice();
  standIn.failRoute("post", "/devices/{id}/commands", createProblem(409, "needs_device_admin"));

  await pressButton("Lock");

  expect(await screen.findByText("Device administration is off on this device.")).toBeOnTheScreen();
});

test("a command's timeline has the time of each step", async () => {
  await openDevice({}, [
    {
      state: "succeeded",
      deliveredAt: createTimestamp(1000),
      startedAt: createTimestamp(2000),
      finishedAt: createTimestamp(3000),
    },
  ]);

  await pressButton(/^Lock, Succeeded/);

  const times = screen.getAllByText(/^Today, 10:00:0\d$/).map((text) => text.props.children);
  expect(times).toEqual(["Today, 10:00:00", "Today, 10:00:01", "Today, 10:00:02", "Today, 10:00:03"]);
});

test("a waiting command can be cancelled", async () => {
  await openDevice({}, [{ state: "queued" }]);
  await pressButton(/^Lock, Waiting/);

  await pressButton("Cancel command");

  expect(await screen.findByRole("button", { name: "Send again" })).toBeOnTheScreen();
  expect(screen.getAllByText("Cancelled")).not.toHaveLength(0);
});

test("a cancellation that comes too late says so", async () => {
  const { standIn } = await openDevice({}, [{ state: "delivered" }]);
  standIn.failRoute("post", "/commands/{id}/cancel", createProblem(409, "command_started"));
  await pressButton(/^Lock, Delivered/);

  await pressButton("Cancel command");

  expect(await screen.findByText("The device has already started this command.")).toBeOnTheScreen();
});

test("Send again queues a new command of the same type", async () => {
  const { standIn } = await openDevice({}, [{ type: "reboot", state: "failed", errorCode: "call_in_progress" }]);
  await pressButton(/^Reboot, Failed, The device is on a call/);

  await pressButton("Send again");

  await screen.findByRole("button", { name: /^Reboot, Waiting/ });
  expect(standIn.state.commands.map(({ state }) => state)).toEqual(["queued", "failed"]);
});

test("the history screen groups older commands by day", async () => {
  const commands = [0, 0, 0, 0, 1].map((dayCount) => ({
    state: "succeeded",
    createdAt: createTimestamp(-dayCount * DAY_MS),
  }));
  await openDevice({}, commands);

  await pressButton("All commands");

  expect(await screen.findByRole("heading", { name: "Yesterday" })).toBeOnTheScreen();
});
