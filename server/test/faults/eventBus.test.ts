import { sql } from "kysely";
import pg from "pg";
import { expect, onTestFinished, test, vi } from "vitest";
import { connectEventBus } from "../../src/events/eventBus.ts";
import { useTestServer } from "../support/testServer.ts";

const POLL_OPTIONS = { timeout: 20_000 };

const server = useTestServer();

const connectBus = () => connectEventBus(server.context.config.DATABASE_URL, server.context.logger);

/** Oldest first, so the test server's own connection leads. */
async function listBusProcessIds() {
  const { rows } = await sql`
    SELECT pid FROM pg_stat_activity WHERE application_name = 'tetherline-events' AND datname = current_database()
    ORDER BY backend_start`.execute(server.database);
  return rows.map(({ pid }) => pid);
}

function refuseListen() {
  const { query } = pg.Client.prototype;
  const spy = vi.spyOn(pg.Client.prototype, "query").mockImplementation(function (statement, ...parameters) {
    if (String(statement).startsWith("LISTEN")) return Promise.reject(new Error("LISTEN refused"));
    return query.call(this, statement, ...parameters);
  });
  onTestFinished(() => spy.mockRestore());
  return spy;
}

test("closes a connection on which LISTEN fails, as it does on a standby", async () => {
  refuseListen();

  await expect(connectBus()).rejects.toThrow("LISTEN refused");

  await expect.poll(listBusProcessIds, POLL_OPTIONS).toHaveLength(1);
});

test("buffers at most 100,000 messages while it is disconnected", async () => {
  const bus = await connectBus();
  onTestFinished(() => bus.close());
  const receivedIds = [];
  server.context.eventBus.onMessage(({ deviceId }) => receivedIds.push(deviceId));
  const refusal = refuseListen();
  await sql`SELECT pg_terminate_backend(${(await listBusProcessIds()).at(-1)})`.execute(server.database);
  await expect.poll(() => refusal.mock.calls, POLL_OPTIONS).toContainEqual(["LISTEN tetherline"]);

  for (let index = 0; index <= 100_000; index++) bus.publish({ kind: "wakeDevice", deviceId: String(index) });
  refusal.mockRestore();
  await expect.poll(() => receivedIds.length, POLL_OPTIONS).toBeGreaterThan(0);
  bus.publish({ kind: "wakeDevice", deviceId: "last" });

  await expect.poll(() => receivedIds.at(-1), POLL_OPTIONS).toBe("last");
  expect(receivedIds.at(-2)).toBe("99999");
});
