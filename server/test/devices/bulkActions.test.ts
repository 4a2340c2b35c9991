import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "vitest";
import {
  createDevice,
  createGroup,
  createOwner,
  createPolicy,
  getDevice,
  listAuditEntries,
} from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let owner, van7, van8;

beforeEach(async () => {
  owner = await createOwner(server);
  van7 = await createDevice(owner, { name: "Van 7" });
  van8 = await createDevice(owner, { name: "Van 8", state: { capabilities: ["deviceAdmin"] } });
});

function runAction(action, selection = { type: "devices", deviceIds: [van7.id, van8.id] }, id = randomUUID()) {
  return owner.post("/bulk-actions", { id, selection, action });
}

const listCommandTypes = async (device) => (await device.checkIn()).commands.map(({ type }) => type);

test("sends a command to every selected device", async () => {
  await runAction({ type: "lock" }).expect(200);

  expect([await listCommandTypes(van7), await listCommandTypes(van8)]).toEqual([["lock"], ["lock"]]);
});

test("audits the command on each device", async () => {
  await runAction({ type: "ring" }).expect(200);

  const entries = (await listAuditEntries(owner)).filter(({ commandType }) => commandType === "ring");
  expect(entries.map(({ deviceName }) => deviceName).sort()).toEqual(["Van 7", "Van 8"]);
});

test("names the skipped devices with the reason", async () => {
  expect((await runAction({ type: "reboot" })).body).toEqual({
    appliedCount: 1,
    skipped: [{ reason: "needs_device_owner", count: 1, deviceNames: ["Van 8"] }],
  });
});

test("selects by filter, without the excluded devices", async () => {
  const dock = await createDevice(owner, { name: "Dock 3" });

  await runAction({ type: "ring" }, { type: "filter", filter: { search: "van" }, excludedDeviceIds: [van8.id] });

  expect(await Promise.all([van7, van8, dock].map(listCommandTypes))).toEqual([["ring"], [], []]);
});

test("refuses an unknown filter field instead of selecting the whole fleet", async () => {
  const selection = { type: "filter", filter: { group: "Yard" }, excludedDeviceIds: [] };

  expect((await runAction({ type: "reboot" }, selection)).status).toBe(400);
});

test("runs once for concurrent requests with the same ID", async () => {
  const id = randomUUID();

  await Promise.all([1, 2, 3].map(() => runAction({ type: "reboot" }, undefined, id).expect(200)));

  expect(await listCommandTypes(van7)).toEqual(["reboot"]);
});

test("assigns a policy and sends it", async () => {
  const policy = await createPolicy(owner);

  await runAction({ type: "assignPolicy", policyId: policy.id }).expect(200);

  expect((await van7.checkIn()).commands).toMatchObject([{ payload: { policy: { id: policy.id } } }]);
});

test("reports devices that already have the policy as unchanged", async () => {
  const { body } = await runAction({ type: "assignPolicy", policyId: owner.policyId });

  expect(body).toMatchObject({ appliedCount: 0, skipped: [{ reason: "unchanged", count: 2 }] });
});

test("moves devices to a group", async () => {
  const group = await createGroup(owner);

  await runAction({ type: "moveToGroup", groupId: group.id }).expect(200);

  expect((await getDevice(owner, van8)).groupId).toBe(group.id);
});

test("refuses another organization's policy", async () => {
  const { policyId } = await createOwner(server);

  expect((await runAction({ type: "assignPolicy", policyId })).status).toBe(404);
});

test("refuses wipe", async () => {
  expect((await runAction({ type: "wipe" })).status).toBe(400);
});
