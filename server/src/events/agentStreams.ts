import type { EventBus } from "./eventBus.ts";
import type { EventStream } from "./eventStreams.ts";

export type AgentStreams = { add(deviceId: string, stream: EventStream): void };

/** Holds the stream of each device that is connected to this process. */
export function createAgentStreams(eventBus: EventBus): AgentStreams {
  const streamsByDevice = new Map<string, EventStream>();

  eventBus.onMessage((message) => {
    if (message.kind === "wakeDevice") streamsByDevice.get(message.deviceId)?.send("sync", {});
    if (message.kind === "disconnectDevice") streamsByDevice.get(message.deviceId)?.close();
  });

  return {
    add(deviceId, stream) {
      // A phone that changes networks leaves its previous connection half open.
      streamsByDevice.get(deviceId)?.close();
      streamsByDevice.set(deviceId, stream);
      stream.onClose(() => {
        if (streamsByDevice.get(deviceId) === stream) streamsByDevice.delete(deviceId);
      });
    },
  };
}
