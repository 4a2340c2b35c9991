import type { ServerResponse } from "node:http";
import type { EventBus } from "./eventBus.ts";

/** Below the 60 s idle timeout of common proxies. Clients treat two missed heartbeats as a dead connection. */
const HEARTBEAT_INTERVAL_MS = 45_000;
/** A client that stops reading is disconnected here, so that it cannot grow the server's memory. */
const MAX_BUFFERED_BYTES = 64 * 1024;

export type EventStream = {
  send(event: string, data: unknown): void;
  close(): void;
  onClose(listener: () => void): void;
};

export type EventStreams = {
  /** Turns `response` into a stream of server-sent events. */
  open(response: ServerResponse): EventStream;
  shutDown(): void;
};

function writeText(response: ServerResponse, text: string): void {
  if (response.writableLength > MAX_BUFFERED_BYTES) response.destroy();
  else if (!response.writableEnded) response.write(text);
}

export function createEventStreams(eventBus: EventBus): EventStreams {
  const responses = new Set<ServerResponse>();
  const heartbeatTimer = setInterval(() => {
    for (const response of responses) writeText(response, ": heartbeat\n\n");
  }, HEARTBEAT_INTERVAL_MS);

  function closeAll(): void {
    for (const response of responses) response.end();
  }

  // Clients synchronize after every connect, which compensates for the messages that this process missed.
  eventBus.onReconnect(closeAll);

  return {
    open(response) {
      function onClose(listener: () => void): void {
        // The client may have left while its credential was being checked.
        if (response.closed) listener();
        else response.once("close", listener);
      }

      response.writeHead(200, { "Content-Type": "text/event-stream", "X-Accel-Buffering": "no", Connection: "close" });
      response.write(": connected\n\n");
      responses.add(response);
      onClose(() => responses.delete(response));
      return {
        send: (event, data) => writeText(response, `event: ${event}\ndata: ${JSON.stringify(data)}\n\n`),
        close: () => void response.end(),
        onClose,
      };
    },
    shutDown() {
      clearInterval(heartbeatTimer);
      closeAll();
    },
  };
}
