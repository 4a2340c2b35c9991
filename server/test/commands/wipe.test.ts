import { beforeEach, expect, test } from "vitest";
import {
  createDevice,
  createOwner,
  createPolicy,
  getCommand,
  getDevice,
  listAuditEntries,
  requestCommand,
  sendCommand,
} from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let owner, device;

beforeEach(async () => {
  owner = await createOwner(server);
  device = await createDevice(owner);
});

test("cancels the device's other commands", async () => {
  const ring = await sendCommand(owner, device, "ring");

  await sendCommand(owner, device, "wipe");

  expect((await getCommand(owner, ring)).state).toBe("cancelled");
});

test("blocks further commands while it is open", async () => {
  await sendCommand(owner, device, "wipe");

  expect((await requestCommand(owner, device, "ring")).body.code).toBe("wipe_in_progress");
});

test("blocks the assignment of another policy while it is open", async () => {
  await sendCommand(owner, device, "wipe");

  const { body } = await owner.patch(`/devices/${device.id}`, { policyId: (await createPolicy(owner)).id });

  expect(body.code).toBe("wipe_in_progress");
});

test("does not show the device as wiped without its report", async () => {
  await device.report(await sendCommand(owner, device, "wipe"), "running");

  expect(await getDevice(owner, device)).toMatchObject({ status: "active", latestWipe: { state: "running" } });
});

test("shows the device as wiped after its report", async () => {
  await device.report(await sendCommand(owner, device, "wipe"), "succeeded");

  expect((await getDevice(owner, device)).status).toBe("wiped");
});

test("restores the device when the platform call fails after the report", async () => {
  const wipe = await sendCommand(owner, device, "wipe");
  await device.report(wipe, "succeeded");

  await device.report(wipe, "failed", { errorCode: "platform_error" });

  expect(await getDevice(owner, device)).toMatchObject({ status: "active", latestWipe: { state: "failed" } });
});

test("either never runs or refuses Cancel when the two race, and audits the outcome", { repeats: 9 }, async () => {
  const wipe = await sendCommand(owner, device, "wipe");

  const [cancellation, start] = await Promise.all([
    owner.post(`/commands/${wipe.id}/cancel`),
    device.report(wipe, "running"),
  ]);

  const entries = (await listAuditEntries(owner)).filter(({ commandType }) => commandType === "wipe");
  expect([
    [200, "cancelled", ["command.requested", "command.cancelled"]],
    [409, "running", ["command.requested", "command.started", "command.cancelRefused"]],
  ]).toContainEqual([cancellation.status, start.state, entries.map(({ action }) => action)]);
});
