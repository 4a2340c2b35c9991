import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { setImmediate as flushTasks } from "node:timers/promises";
import { createFakeNativeModule } from "../../../dev/fakeNativeModule.ts";
import { createAndroidPushChannel } from "./androidPushChannel.ts";

function createChannel() {
  const native = createFakeNativeModule({ register: async () => null, unregister: async () => null });
  return { native, channel: createAndroidPushChannel(native) };
}

test("registers the server's event stream with the device secret", async () => {
  const { native, channel } = createChannel();

  await channel.register({ serverUrl: "https://mdm.fieldops.example", deviceSecret: "5f2c" });

  assert.deepEqual(native.calls, [["register", "https://mdm.fieldops.example/agent/events", "5f2c"]]);
});

test("stops native delivery on unregister", async () => {
  const { native, channel } = createChannel();

  await channel.unregister();

  assert.deepEqual(native.calls, [["unregister"]]);
});

test("keeps the headless task running until the handler has finished", async () => {
  const { channel } = createChannel();
  const work = Promise.withResolvers();
  const steps = [];
  channel.onMessage(() => work.promise);

  const task = channel.deliverMessage().then(() => steps.push("task finished"));
  await flushTasks();
  steps.push("handler finished");
  work.resolve();
  await task;

  assert.deepEqual(steps, ["handler finished", "task finished"]);
});

test("logs a handler's failure instead of rejecting", async (context) => {
  const logError = context.mock.method(console, "error", () => undefined);
  const { channel } = createChannel();
  channel.onMessage(() => Promise.reject(new Error("Storage is full.")));

  await channel.deliverMessage();

  assert.equal(logError.mock.callCount(), 1);
});

test("does not call a handler that unsubscribed", async () => {
  const { channel } = createChannel();
  const handler = mock.fn(async () => undefined);
  const unsubscribe = channel.onMessage(handler);
  unsubscribe();

  await channel.deliverMessage();

  assert.equal(handler.mock.callCount(), 0);
});
