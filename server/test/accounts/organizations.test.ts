import { expect, test } from "vitest";
import { createOwner, createUser } from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();

test("makes the creator the owner", async () => {
  const owner = await createOwner(server);

  const { body } = await owner.get("/account");

  expect(body.membership).toMatchObject({ role: "owner", organization: { name: "Field Ops" } });
});

test("starts with remote control off", async () => {
  const { body } = await (await createOwner(server)).get("/account");

  expect(body.membership.organization.remoteControlAllowed).toBe(false);
});

test("starts with one default policy", async () => {
  const { body } = await (await createOwner(server)).get("/policies");

  expect(body.items).toMatchObject([{ name: "Default policy", version: 1 }]);
});

test("removes surplus white space from the name", async () => {
  const { body } = await (await createUser(server)).post("/organizations", { name: "  Склад \t Север\n" });

  expect(body.name).toBe("Склад Север");
});

test.each([" A ", "x".repeat(61)])("names the allowed length for the name %j", async (name) => {
  const { body } = await (await createUser(server)).post("/organizations", { name });

  expect(body.errors).toEqual([{ field: "name", message: "must have 2 to 60 characters" }]);
});

test("creates one organization for two concurrent requests", async () => {
  const user = await createUser(server);

  const responses = await Promise.all([1, 2].map(() => user.post("/organizations", { name: "Field Ops" })));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});
