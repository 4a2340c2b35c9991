import { beforeEach, describe, expect, test } from "vitest";
import { openEventStream } from "../support/eventStream.ts";
import { createDevice, createGroup, createOwner, sendCommand } from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let owner, device;

beforeEach(async () => {
  owner = await createOwner(server);
  device = await createDevice(owner);
});

describe("agent stream", () => {
  test("wakes the device for a command, without any data", async () => {
    const stream = await openEventStream(device, "/agent/events");

    await sendCommand(owner, device, "lock");

    expect(await stream.readEvent("sync")).toEqual({});
  });

  test("does not wake another device", async () => {
    const stream = await openEventStream(device, "/agent/events");

    await sendCommand(owner, await createDevice(owner), "lock");
    await openEventStream(device, "/agent/events");

    expect(await stream.readEvent("sync")).toBeNull();
  });

  test("closes when the device is retired", async () => {
    const stream = await openEventStream(device, "/agent/events");

    await owner.post(`/devices/${device.id}/retire`).expect(200);

    expect(await stream.isClosedByServer()).toBe(true);
  });
});

describe("console stream", () => {
  test("tells the sender of each state of a command", async () => {
    const stream = await openEventStream(owner, "/events");
    const command = await sendCommand(owner, device, "lock");
    await device.checkIn();
    await device.report(command, "running");
    await device.report(command, "succeeded");

    const states = [];
    while (states.length < 4) states.push((await stream.readEvent("command")).state);

    expect(states).toEqual(["queued", "delivered", "running", "succeeded"]);
  });

  test("names a device whose compliance changed", async () => {
    const stream = await openEventStream(owner, "/events");

    await device.checkIn({ capabilities: [] });

    const event = await stream.readEvent("change", ({ changes }) => changes.some(({ topic }) => topic === "devices"));
    expect(event.changes).toContainEqual({ topic: "devices", deviceId: device.id });
  });

  test("carries nothing from another organization", async () => {
    const foreignOwner = await createOwner(server);
    const stream = await openEventStream(foreignOwner, "/events");

    await sendCommand(owner, device, "lock");
    await createGroup(foreignOwner);

    expect(await stream.readEvent("change")).toEqual({ changes: [{ topic: "audit" }, { topic: "groups" }] });
  });

  test("closes on sign-out", async () => {
    const stream = await openEventStream(owner, "/events");

    await owner.post("/auth/sign-out").expect(204);

    expect(await stream.isClosedByServer()).toBe(true);
  });
});
