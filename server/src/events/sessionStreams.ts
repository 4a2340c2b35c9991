import type { EventBus } from "./eventBus.ts";
import { createStreamRegistry, type StreamRegistry } from "./streamRegistry.ts";

/** Holds the agent's stream of each remote session that is connected to this process, by session ID. */
export function createSessionStreams(eventBus: EventBus): StreamRegistry {
  const streams = createStreamRegistry();
  eventBus.onMessage((message) => {
    if (message.kind === "sessionControl") streams.get(message.sessionId)?.send("control", message.event);
    if (message.kind === "sessionEnd") {
      const stream = streams.get(message.sessionId);
      stream?.send("end", {});
      stream?.close();
    }
  });
  return streams;
}
