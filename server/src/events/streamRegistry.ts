import type { EventStream } from "./eventStreams.ts";

/** Holds at most one open stream for each key, such as a device's ID. */
export type StreamRegistry = {
  add(key: string, stream: EventStream): void;
  get(key: string): EventStream | undefined;
};

export function createStreamRegistry(): StreamRegistry {
  const streams = new Map<string, EventStream>();
  return {
    add(key, stream) {
      // A phone that changes networks leaves its previous connection half open.
      streams.get(key)?.close();
      streams.set(key, stream);
      stream.onClose(() => {
        if (streams.get(key) === stream) streams.delete(key);
      });
    },
    get: (key) => streams.get(key),
  };
}
