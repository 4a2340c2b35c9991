import { createParser } from "eventsource-parser";
import { computeBackoffDelay, type Backoff } from "../../Model/backoff.ts";
import { SECOND_MS } from "../../Model/timeUnits.ts";
import type { Clock } from "../../Services/Clock.ts";
import type { Network } from "../../Services/Network.ts";
import { REQUEST_TIMEOUT_MS } from "../client.ts";
import { ApiError, createResponseError, isRequestError, NetworkError } from "../errors.ts";

/** Two of the server's 45 s heartbeats, plus time for the second one to arrive. */
const IDLE_TIMEOUT_MS = (2 * 45 + 5) * SECOND_MS;
const RECONNECT_BACKOFF: Backoff = { firstDelayMs: SECOND_MS, maxDelayMs: 30 * SECOND_MS };

/** `data` is the event's parsed JSON. */
export type ServerEvent = { name: string; data: unknown };

export type EventStreamOptions = {
  /** The stream's full address, such as `${serverUrl}/events`. */
  url: string;
  /** An administrator's token or a device's secret. */
  token: string;
  services: { clock: Clock; network: Network };
  /** Called after every connect. Events are not replayed, so this is the time to synchronize. */
  onConnect(): void;
  onEvent(event: ServerEvent): void;
  /** Called after every failed attempt and lost connection. `error` is null if the server ended the stream. */
  onDisconnect(error: ApiError | NetworkError | null): void;
};

/** Reads one connection until the server ends it. `onActivity` is called whenever bytes arrive. */
async function readEvents(options: EventStreamOptions, signal: AbortSignal, onActivity: () => void): Promise<void> {
  const response = await options.services.network.fetch(options.url, {
    headers: { Accept: "text/event-stream", Authorization: `Bearer ${options.token}` },
    signal,
  });
  const contentType = response.headers.get("Content-Type");
  if (!response.ok || !response.body || !contentType?.startsWith("text/event-stream")) {
    throw createResponseError(response.status, contentType, await response.text());
  }
  if (signal.aborted) return;
  onActivity();
  options.onConnect();

  const parser = createParser({
    onEvent({ event = "message", data }) {
      if (!signal.aborted) options.onEvent({ name: event, data: JSON.parse(data) });
    },
  });
  const decoder = new TextDecoder();
  const reader = response.body.getReader();
  for (let chunk = await reader.read(); !chunk.done && !signal.aborted; chunk = await reader.read()) {
    onActivity();
    parser.feed(decoder.decode(chunk.value, { stream: true }));
  }
}

/** Holds a stream of server-sent events and reconnects until the returned function is called. */
export function connectEventStream(options: EventStreamOptions): () => void {
  const { clock, network } = options.services;
  let connection = new AbortController();
  let failureCount = 0;
  // One timer at a time: the connect timeout, the idle timeout or the reconnect delay.
  let cancelTimer = (): void => undefined;

  function restartTimer(delayMs: number, callback: () => void): void {
    cancelTimer();
    cancelTimer = clock.schedule(delayMs, callback);
  }

  function connect(): void {
    connection.abort();
    connection = new AbortController();
    const { signal } = connection;

    function disconnect(error: ApiError | NetworkError | null): void {
      if (signal.aborted) return;
      connection.abort();
      failureCount += 1;
      restartTimer(computeBackoffDelay(RECONNECT_BACKOFF, failureCount), connect);
      options.onDisconnect(error);
    }

    function restartTimeout(timeoutMs: number): void {
      restartTimer(timeoutMs, () => disconnect(new NetworkError("timeout", `No data within ${timeoutMs} ms.`)));
    }

    function recordActivity(): void {
      failureCount = 0;
      restartTimeout(IDLE_TIMEOUT_MS);
    }

    restartTimeout(REQUEST_TIMEOUT_MS);
    readEvents(options, signal, recordActivity).then(
      () => disconnect(null),
      (error: unknown) => disconnect(isRequestError(error) ? error : new NetworkError("unreachable", String(error))),
    );
  }

  // A connection does not survive the loss of its network, but the platform may take minutes to notice.
  let isNetworkConnected = true;
  const unsubscribe = network.onConnectivityChange((isConnected) => {
    const hasChanged = isConnected !== isNetworkConnected;
    isNetworkConnected = isConnected;
    if (hasChanged || (isConnected && connection.signal.aborted)) connect();
  });
  connect();

  return () => {
    unsubscribe();
    cancelTimer();
    connection.abort();
  };
}
