import { expect, test } from "vitest";
import { createUser } from "../support/factories.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();

test("stops working after sign-out", async () => {
  const user = await createUser(server);
  await user.post("/auth/sign-out").expect(204);

  expect((await user.get("/account")).status).toBe(401);
});

test("keeps working when another phone of the same user signs out", async () => {
  const user = await createUser(server);
  await (await createUser(server, user.email)).post("/auth/sign-out").expect(204);

  expect((await user.get("/account")).status).toBe(200);
});

test("expires after 30 days without use", async () => {
  const user = await createUser(server);
  server.advanceClock({ hours: 30 * 24 });

  expect((await user.get("/account")).status).toBe(401);
});

test("lasts beyond 30 days while it is in use", async () => {
  const user = await createUser(server);
  server.advanceClock({ days: 20 });
  await user.get("/account");
  server.advanceClock({ days: 20 });

  expect((await user.get("/account")).status).toBe(200);
});

test("is not stored in plain text", async () => {
  const user = await createUser(server);

  expect(JSON.stringify(await server.database.selectFrom("authTokens").selectAll().execute())).not.toContain(
    user.token,
  );
});
