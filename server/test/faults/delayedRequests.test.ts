import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { json } from "node:stream/consumers";
import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { revokeAuthTokens } from "../../src/auth/authTokens.ts";
import { runTransaction } from "../../src/database/scope.ts";
import { openEventStream } from "../support/eventStream.ts";
import { createAdmin, createDevice, createOwner } from "../support/factories.ts";
import { createControllableDevice, startSession, TAP, viewSession } from "../support/sessions.ts";
import { useTestServer } from "../support/testServer.ts";

const POLL_OPTIONS = { timeout: 20_000 };

const server = useTestServer();

/** Resolves once the server waits for the body, with a function that sends it and returns the response's body. */
async function startPost(admin, route) {
  const addListener = vi.spyOn(http.IncomingMessage.prototype, "on");
  onTestFinished(() => addListener.mockRestore());
  const headers = { Authorization: `Bearer ${admin.token}`, "Content-Type": "application/json" };
  const request = http.request(server.url + route, { method: "POST", headers });
  request.flushHeaders();
  await expect.poll(() => addListener.mock.calls.map(([event]) => event), POLL_OPTIONS).toContain("data");

  return async (body) => {
    const [response] = await once(request.end(JSON.stringify(body)), "response");
    return response.statusCode === 204 ? {} : json(response);
  };
}

async function countBlockedQueries() {
  const { rows } = await sql`
    SELECT FROM pg_stat_activity WHERE wait_event_type = 'Lock' AND datname = current_database()`.execute(
    server.database,
  );
  return rows.length;
}

test("refuses a wipe whose body arrives after its administrator was removed", async () => {
  const owner = await createOwner(server);
  const admin = await createAdmin(owner);
  const sendBody = await startPost(admin, `/devices/${(await createDevice(owner)).id}/commands`);

  await owner.delete(`/admins/${admin.id}`).expect(204);

  expect((await sendBody({ id: randomUUID(), type: "wipe", payload: {} })).code).toBe("unauthorized");
});

test("refuses remote input whose body arrives 6 s after its headers", async () => {
  const { owner, device } = await createControllableDevice(server);
  const { id, viewedAt } = await viewSession(owner, await startSession(owner, device));
  const sendBody = await startPost(owner, `/sessions/${id}/events?viewedAt=${viewedAt}`);

  server.advanceClock({ seconds: 6 });

  expect((await sendBody(TAP)).code).toBe("input_expired");
});

test("closes an event stream whose token is revoked while it opens", { timeout: 30_000 }, async () => {
  const owner = await createOwner(server);
  // After an hour, authentication records the token's use, and so waits for the revocation's row lock.
  server.advanceClock({ hours: 2 });
  let stream;

  await runTransaction(server.createScope(), async (transaction) => {
    // The server's own `publish` announces the revocation before the stream exists.
    await revokeAuthTokens({ ...transaction, publish: server.context.eventBus.publish }, "email", owner.email);
    stream = openEventStream(owner, "/events");
    await expect.poll(countBlockedQueries, POLL_OPTIONS).toBe(1);
  });

  expect(await (await stream).isClosedByServer()).toBe(true);
});
