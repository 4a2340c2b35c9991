import { randomUUID } from "node:crypto";
import { beforeAll, expect, test } from "vitest";
import { createOwner } from "./support/factories.ts";
import { useTestServer } from "./support/testServer.ts";

const server = useTestServer();
let owner;

beforeAll(async () => {
  owner = await createOwner(server);
});

test("reports health when the database answers", async () => {
  expect((await server.anonymous.get("/health")).body).toEqual({ status: "ok" });
});

test("answers an unknown route with problem details", async () => {
  const response = await owner.get("/unknown");

  expect([response.type, response.body.code]).toEqual(["application/problem+json", "not_found"]);
});

test.each([randomUUID(), "not-a-uuid"])("answers the unknown ID %s with 404", async (id) => {
  expect((await owner.get(`/devices/${id}`)).status).toBe(404);
});

test("names the authentication scheme in a 401", async () => {
  expect((await server.anonymous.get("/devices").expect(401)).headers["www-authenticate"]).toBe("Bearer");
});

test("rejects malformed JSON", async () => {
  expect((await owner.post("/groups").type("json").send('{"name":')).body.code).toBe("malformed_json");
});

test("rejects oversized JSON and names the limit", async () => {
  const { body } = await owner.post("/groups", { name: "x".repeat(200_000) });

  expect(body).toMatchObject({ status: 413, detail: "The limit is 100000 bytes." });
});

test("rejects a request without a body", async () => {
  expect((await owner.post("/groups")).body.errors).toMatchObject([{ field: "body" }]);
});

test("rejects a cursor that the server did not issue", async () => {
  expect((await owner.get("/devices?cursor=abc")).body.errors).toMatchObject([{ field: "cursor" }]);
});

test("rejects text with a NUL character", async () => {
  expect((await owner.post("/groups", { name: "Yard\0" })).body.errors).toMatchObject([{ field: "name" }]);
});
