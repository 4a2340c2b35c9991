import { beforeAll, expect, test } from "vitest";
import { createAdmin, createDevice, createOwner, sendCommand, updatePolicy } from "./support/factories.ts";
import { useTestServer } from "./support/testServer.ts";

const server = useTestServer();
let owner, admin, van7, van8;

beforeAll(async () => {
  owner = await createOwner(server);
  admin = await createAdmin(owner);
  van7 = await createDevice(owner, { name: "Van 7" });
  van8 = await createDevice(owner, { name: "Van 8" });
  await sendCommand(owner, van7, "lock");
  await sendCommand(admin, van8, "ring");
  await updatePolicy(admin, { cameraAllowed: false });
  await owner.patch("/organization", { name: "Yard Services", remoteControlAllowed: true }).expect(200);
});

async function listActions(query) {
  const { body } = await owner.get("/audit").query(query).expect(200);
  return body.items.map(({ action, commandType }) => commandType ?? action);
}

test("filters by device", async () => {
  expect(await listActions({ deviceId: van7.id })).toEqual(["lock", "device.enrolled"]);
});

test("filters by administrator", async () => {
  expect(await listActions({ adminId: admin.id })).toEqual(["policy.updated", "ring"]);
});

test("filters by action type", async () => {
  expect(await listActions({ category: "organization" })).toEqual([
    "organization.remoteControlAllowed",
    "organization.renamed",
    "organization.created",
  ]);
});

test("combines filters", async () => {
  expect(await listActions({ adminId: admin.id, category: "commands", deviceId: van8.id })).toEqual(["ring"]);
});

test("continues at the cursor", async () => {
  const { body } = await owner.get("/audit").query({ category: "commands", limit: 1 });

  expect(await listActions({ category: "commands", cursor: body.nextCursor })).toEqual(["lock"]);
});
