import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { COALESCING_INTERVAL_MS, createChangeCoalescer } from "../../src/events/changeCoalescer.ts";

let events, addChange;

beforeEach(() => {
  vi.useFakeTimers({ toFake: ["setTimeout"] });
  events = [];
  addChange = createChangeCoalescer((changes) => events.push(changes));
});

afterEach(() => vi.useRealTimers());

test("emits the first change without delay", async () => {
  addChange({ topic: "devices", deviceId: "first" });
  await vi.advanceTimersByTimeAsync(0);

  expect(events).toEqual([[{ topic: "devices", deviceId: "first" }]]);
});

test("turns changes to a whole fleet into one topic-wide event per interval", async () => {
  addChange({ topic: "audit" });
  await vi.advanceTimersByTimeAsync(0);

  for (let index = 0; index < 10_000; index++) addChange({ topic: "devices", deviceId: String(index) });
  await vi.advanceTimersByTimeAsync(10 * COALESCING_INTERVAL_MS);

  expect(events).toEqual([[{ topic: "audit" }], [{ topic: "devices" }]]);
});
