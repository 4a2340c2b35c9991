import { beforeEach, expect, test } from "vitest";
import { createDevice, createGroup, createOwner, getDevice, listAuditEntries } from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

test("lists a group with its device count", async () => {
  const group = await createGroup(owner, "Warehouse");
  await createDevice(owner, { groupId: group.id });

  expect((await owner.get("/groups")).body.items).toEqual([{ ...group, deviceCount: 1 }]);
});

test("refuses a name that exists in another letter case", async () => {
  await createGroup(owner, "Warehouse");

  expect((await owner.post("/groups", { name: " WAREHOUSE " })).body.code).toBe("name_taken");
});

test("shows a renamed group on its devices", async () => {
  const group = await createGroup(owner);
  const device = await createDevice(owner, { groupId: group.id });

  await owner.patch(`/groups/${group.id}`, { name: "Yard" }).expect(200);

  expect((await getDevice(owner, device)).groupName).toBe("Yard");
});

test("keeps the devices of a deleted group", async () => {
  const group = await createGroup(owner);
  const device = await createDevice(owner, { groupId: group.id });

  await owner.delete(`/groups/${group.id}`).expect(204);

  expect(await getDevice(owner, device)).toMatchObject({ status: "active", groupId: null });
});

test("refuses a name that differs from another only in invisible characters", async () => {
  await createGroup(owner, "Warehouse");

  expect((await owner.post("/groups", { name: "\u200eWare\u00adhouse" })).body.code).toBe("name_taken");
});

test("refuses a name of only invisible characters", async () => {
  expect((await owner.post("/groups", { name: "\u200b \u200b" })).body.errors).toMatchObject([{ field: "name" }]);
});

test.each(["انبار\u200cها", "Crew 👩\u200d🔧"])("keeps the joiner that shapes the name %s", async (name) => {
  expect((await createGroup(owner, name)).name).toBe(name);
});

test("audits one of several concurrent deletions", async () => {
  const group = await createGroup(owner);

  await Promise.all([1, 2, 3, 4].map(() => owner.delete(`/groups/${group.id}`)));

  expect((await listAuditEntries(owner)).filter(({ action }) => action === "group.deleted")).toHaveLength(1);
});
