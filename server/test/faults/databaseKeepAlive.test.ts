import net from "node:net";
import { pino } from "pino";
import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { createPool } from "../../src/database/connection.ts";
import { connectEventBus } from "../../src/events/eventBus.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();
const logger = pino({ enabled: false });
let setKeepAlive;

beforeEach(() => {
  setKeepAlive = vi.spyOn(net.Socket.prototype, "setKeepAlive");
  return () => setKeepAlive.mockRestore();
});

test("probes a pooled connection after 10 s of silence", async () => {
  const pool = createPool(server.context.config.DATABASE_URL, logger);
  onTestFinished(() => pool.end());

  await pool.query("SELECT");

  expect(setKeepAlive).toHaveBeenCalledWith(true, 10_000);
});

test("probes the LISTEN connection after 10 s of silence", async () => {
  const bus = await connectEventBus(server.context.config.DATABASE_URL, logger);
  onTestFinished(() => bus.close());

  expect(setKeepAlive).toHaveBeenCalledWith(true, 10_000);
});
