import { randomUUID } from "node:crypto";
import pg from "pg";
import type { Logger } from "pino";
import { CONNECTION_OPTIONS } from "../database/connection.ts";
import type { BusMessage } from "./messages.ts";

const CHANNEL = "tetherline";
/** Leaves room for the envelope within PostgreSQL's limit of 8,000 bytes. */
const MAX_BATCH_BYTES = 7_800;
/** Turns a burst of messages into one statement, at a negligible delay. */
const BATCH_DELAY_MS = 5;
const RECONNECT_DELAY_MS = 1_000;
/** Bounds the memory of a long disconnection. An agent whose message is dropped still polls. */
const MAX_BACKLOG_SIZE = 100_000;

export type EventBus = {
  /** Delivers `message` to this process's listeners at once and to the other processes through NOTIFY. */
  publish(message: BusMessage): void;
  onMessage(listener: (message: BusMessage) => void): void;
  /** Calls `listener` after a lost connection is restored. Messages from other processes were missed meanwhile. */
  onReconnect(listener: () => void): void;
  close(): Promise<void>;
};

function splitIntoBatches(serializedMessages: string[]): string[][] {
  const batches: string[][] = [];
  let byteCount = Infinity;
  for (const message of serializedMessages) {
    const messageBytes = Buffer.byteLength(message) + 1;
    if (byteCount + messageBytes > MAX_BATCH_BYTES) {
      batches.push([]);
      byteCount = 0;
    }
    batches.at(-1)?.push(message);
    byteCount += messageBytes;
  }
  return batches;
}

export async function connectEventBus(databaseUrl: string, logger: Logger): Promise<EventBus> {
  const processId = randomUUID();
  const messageListeners: ((message: BusMessage) => void)[] = [];
  const reconnectListeners: (() => void)[] = [];
  const unsentMessages = new Set<string>();
  let client: pg.Client | null = null;
  let flushTimer: NodeJS.Timeout | undefined;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function deliverMessage(message: BusMessage): void {
    for (const listener of messageListeners) listener(message);
  }

  function receiveBatch({ payload = "" }: pg.Notification): void {
    if (payload.startsWith(processId)) return;
    for (const message of JSON.parse(payload.slice(processId.length)) as BusMessage[]) deliverMessage(message);
  }

  async function flushMessages(): Promise<void> {
    if (client === null || unsentMessages.size === 0) return;
    const messages = [...unsentMessages];
    unsentMessages.clear();
    const payloads = splitIntoBatches(messages).map((batch) => `${processId}[${batch.join(",")}]`);
    try {
      await client.query("SELECT pg_notify($1, payload) FROM unnest($2::text[]) AS payload", [CHANNEL, payloads]);
    } catch (error) {
      logger.warn({ reason: String(error) }, "NOTIFY failed; the messages are sent again after reconnecting");
      for (const message of messages) unsentMessages.add(message);
    }
  }

  function scheduleFlush(): void {
    flushTimer ??= setTimeout(async () => {
      await flushMessages();
      flushTimer = undefined;
      if (client !== null && unsentMessages.size > 0) scheduleFlush();
    }, BATCH_DELAY_MS);
  }

  async function connectClient(): Promise<void> {
    const newClient = new pg.Client({
      ...CONNECTION_OPTIONS,
      connectionString: databaseUrl,
      application_name: "tetherline-events",
    });
    newClient.on("error", (error) => logger.warn({ reason: error.message }, "LISTEN connection failed"));
    newClient.on("notification", receiveBatch);
    await newClient.connect();
    try {
      await newClient.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      await newClient.end();
      throw error;
    }
    if (isClosed) return newClient.end();
    newClient.once("end", scheduleReconnect);
    client = newClient;
  }

  function scheduleReconnect(): void {
    client = null;
    if (isClosed) return;
    reconnectTimer = setTimeout(async () => {
      try {
        await connectClient();
      } catch (error) {
        logger.warn({ reason: String(error) }, "LISTEN connection could not be restored");
        return scheduleReconnect();
      }
      scheduleFlush();
      for (const listener of reconnectListeners) listener();
    }, RECONNECT_DELAY_MS);
  }

  await connectClient();
  return {
    publish(message) {
      deliverMessage(message);
      if (client === null && unsentMessages.size >= MAX_BACKLOG_SIZE) return;
      unsentMessages.add(JSON.stringify(message));
      scheduleFlush();
    },
    onMessage: (listener) => void messageListeners.push(listener),
    onReconnect: (listener) => void reconnectListeners.push(listener),
    async close() {
      isClosed = true;
      clearTimeout(reconnectTimer);
      await flushMessages();
      await client?.end();
    },
  };
}
