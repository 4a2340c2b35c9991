import { beforeEach, describe, expect, test } from "vitest";
import {
  createDevice,
  createGroup,
  createOwner,
  createPendingDevice,
  createPolicy,
  getDevice,
  listAuditEntries,
} from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

async function listNames(query = {}) {
  const { body } = await owner.get("/devices").query(query).expect(200);
  return body.items.map(({ name }) => name);
}

async function createDevices(...names) {
  for (const name of names) await createPendingDevice(owner, { name, model: "Zebra TC58" });
}

describe("status", () => {
  test("is still active exactly 2 hours after a check-in", async () => {
    const device = await createDevice(owner);
    server.advanceClock({ hours: 2 });

    expect((await getDevice(owner, device)).status).toBe("active");
  });

  test("is offline more than 2 hours after a check-in", async () => {
    const device = await createDevice(owner);
    server.advanceClock({ hours: 2, seconds: 1 });

    expect((await getDevice(owner, device)).status).toBe("offline");
  });

  test("is active again after the next check-in", async () => {
    const device = await createDevice(owner);
    server.advanceClock({ hours: 5 });

    await device.checkIn({ batteryPct: 9 });

    expect(await getDevice(owner, device)).toMatchObject({ status: "active", batteryPct: 9 });
  });

  test("has a null compliance for a pending device", async () => {
    expect((await getDevice(owner, await createPendingDevice(owner))).compliant).toBeNull();
  });
});

describe("list", () => {
  test("sorts names naturally", async () => {
    await createDevices("Van 12", "dock 3", "Van 7");

    expect(await listNames()).toEqual(["dock 3", "Van 7", "Van 12"]);
  });

  test("continues at the cursor", async () => {
    await createDevices("Van 12", "Van 7", "Van 100");
    const { body: firstPage } = await owner.get("/devices").query({ limit: 2 });

    const { body } = await owner.get("/devices").query({ limit: 2, cursor: firstPage.nextCursor });

    expect(body).toMatchObject({ items: [{ name: "Van 100" }], nextCursor: null });
  });

  test.each([
    ["  VAN   7 ", ["Van 7"]],
    ["tc58 van", ["Van 7"]],
    ["cafe", ["Café till"]],
    ["СКЛАД", ["склад 100%"]],
    ["ｖａｎ", ["Van 7"]],
    ["%", ["склад 100%"]],
    ["％", ["склад 100%"]],
    ["_", []],
    ["\\", []],
  ])("finds the matching devices for the search %j", async (search, expectedNames) => {
    await createDevices("Van 7", "Café till", "склад 100%");

    expect(await listNames({ search })).toEqual(expectedNames);
  });

  test("filters by status", async () => {
    await createDevice(owner, { name: "Van 7" });
    await createDevices("Van 8");

    expect(await listNames({ status: "pending" })).toEqual(["Van 8"]);
  });

  test("filters by group", async () => {
    const group = await createGroup(owner);
    await createDevice(owner, { name: "Van 7", groupId: group.id });
    await createDevices("Van 8");

    expect(await listNames({ groupId: group.id })).toEqual(["Van 7"]);
  });

  test("filters the devices without a group", async () => {
    await createDevice(owner, { name: "Van 7", groupId: (await createGroup(owner)).id });
    await createDevices("Van 8");

    expect(await listNames({ groupId: "none" })).toEqual(["Van 8"]);
  });

  test("filters by compliance", async () => {
    await createDevice(owner, { name: "Van 7" });
    await createDevice(owner, { name: "Van 8", state: { capabilities: [] } });

    expect(await listNames({ compliance: "nonCompliant" })).toEqual(["Van 8"]);
  });

  test("counts active, offline and non-compliant devices", async () => {
    await createDevice(owner);
    server.advanceClock({ hours: 3 });
    await createDevice(owner, { state: { capabilities: [] } });
    await createPendingDevice(owner);

    expect((await owner.get("/devices/counts")).body).toEqual({ total: 3, active: 1, offline: 1, nonCompliant: 1 });
  });

  test("returns no credential hash or hardware ID", async () => {
    await createDevice(owner);

    expect((await owner.get("/devices")).text).not.toMatch(/secretHash|hardwareId/);
  });
});

describe("changes", () => {
  test("audits a rename with both names", async () => {
    const device = await createDevice(owner);

    await owner.patch(`/devices/${device.id}`, { name: "Van 7" }).expect(200);

    const entry = (await listAuditEntries(owner)).at(-1);
    expect(entry).toMatchObject({
      action: "device.renamed",
      deviceName: "Van 7",
      detail: "Pixel 8",
      actorName: owner.email,
    });
  });

  test("refuses a name that another device has in another letter case", async () => {
    await createDevices("Склад");
    const device = await createDevice(owner);

    expect((await owner.patch(`/devices/${device.id}`, { name: "СКЛАД" })).body.code).toBe("name_taken");
  });

  test("sends a newly assigned policy to the device", async () => {
    const device = await createDevice(owner);
    const policy = await createPolicy(owner);

    await owner.patch(`/devices/${device.id}`, { policyId: policy.id }).expect(200);

    expect((await device.checkIn()).commands).toMatchObject([{ payload: { policy: { id: policy.id } } }]);
  });

  test.each([
    ["policyId", createPolicy],
    ["groupId", createGroup],
  ])("refuses another organization's %s", async (field, createResource) => {
    const device = await createDevice(owner);
    const { id } = await createResource(await createOwner(server));

    expect((await owner.patch(`/devices/${device.id}`, { [field]: id })).status).toBe(404);
  });
});
