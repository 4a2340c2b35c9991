import type { EventBus } from "./eventBus.ts";
import { createStreamRegistry, type StreamRegistry } from "./streamRegistry.ts";

/** Holds the stream of each device that is connected to this process, by device ID. */
export function createAgentStreams(eventBus: EventBus): StreamRegistry {
  const streams = createStreamRegistry();
  eventBus.onMessage((message) => {
    if (message.kind === "wakeDevice") streams.get(message.deviceId)?.send("sync", {});
    if (message.kind === "disconnectDevice") streams.get(message.deviceId)?.close();
  });
  return streams;
}
