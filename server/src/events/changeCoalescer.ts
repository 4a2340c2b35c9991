import type { Change, Topic } from "./messages.ts";

/** Two events a second keep a screen live without making the phone refetch continuously. */
export const COALESCING_INTERVAL_MS = 500;
/** Beyond this, refetching a topic costs the console less than refetching each device. */
export const MAX_DEVICES_PER_TOPIC = 10;

/** Returns a function that emits a change at once after a quiet period, and otherwise merges it into the next event. */
export function createChangeCoalescer(emit: (changes: Change[]) => void): (change: Change) => void {
  const pendingTopics = new Map<Topic, Set<string> | "all">();
  let isScheduled = false;

  function flushChanges(): void {
    isScheduled = pendingTopics.size > 0;
    if (!isScheduled) return;
    const changes = [...pendingTopics].flatMap(([topic, deviceIds]): Change[] =>
      deviceIds === "all" ? [{ topic }] : [...deviceIds].map((deviceId) => ({ topic, deviceId })),
    );
    pendingTopics.clear();
    emit(changes);
    setTimeout(flushChanges, COALESCING_INTERVAL_MS).unref();
  }

  return ({ topic, deviceId }) => {
    const deviceIds = pendingTopics.get(topic) ?? new Set<string>();
    const isTopicWide = deviceIds === "all" || !deviceId || deviceIds.add(deviceId).size > MAX_DEVICES_PER_TOPIC;
    pendingTopics.set(topic, isTopicWide ? "all" : deviceIds);
    if (isScheduled) return;
    isScheduled = true;
    // The changes of one transaction arrive in the same tick and belong in one event.
    queueMicrotask(flushChanges);
  };
}
