import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as flushTasks } from "node:timers/promises";
import { createManualClock } from "../../../dev/Simulator/manualClock.ts";
import { connectEventStream } from "./eventStream.ts";

async function openStream(createResponse = null) {
  const clock = createManualClock();
  const stream = { clock, calls: [], connections: [] };
  const network = {
    async fetch() {
      const body = new ReadableStream({ start: (controller) => void stream.connections.push(controller) });
      return createResponse?.() ?? new Response(body, { headers: { "Content-Type": "text/event-stream" } });
    },
    onConnectivityChange(listener) {
      stream.setConnectivity = listener;
      return () => undefined;
    },
  };
  stream.close = connectEventStream({
    url: "https://mdm.fieldops.example/events",
    token: "5f2c",
    services: { clock, network },
    onConnect: () => stream.calls.push("connect"),
    onEvent: (event) => stream.calls.push(event),
    onDisconnect: (error) => stream.calls.push(error?.reason ?? error?.problem.code ?? "ended"),
  });
  stream.write = (text) => flushTasks(stream.connections.at(-1).enqueue(new TextEncoder().encode(text)));
  await flushTasks();
  return stream;
}

test("delivers an event that arrives in several chunks", async () => {
  const { calls, write } = await openStream();

  await write('event: change\ndata: {"topic"');
  await write(':"devices"}\n\n');

  assert.deepEqual(calls, ["connect", { name: "change", data: { topic: "devices" } }]);
});

test("reconnects after the server ends the stream", async () => {
  const { calls, clock, connections } = await openStream();
  await flushTasks(connections[0].close());

  await flushTasks(clock.advance(1_000));

  assert.deepEqual(calls, ["connect", "ended", "connect"]);
});

test("disconnects only after two missed heartbeats", async () => {
  const { calls, clock, write } = await openStream();
  clock.advance(90_000);
  await write(": heartbeat\n\n");
  clock.advance(90_000);
  assert.deepEqual(calls, ["connect"]);

  clock.advance(5_000);

  assert.deepEqual(calls, ["connect", "timeout"]);
});

test("reconnects at once when connectivity returns", async () => {
  const { calls, connections, setConnectivity } = await openStream();
  await flushTasks(connections[0].error(new TypeError("Connection reset")));

  await flushTasks(setConnectivity(true));

  assert.deepEqual(calls, ["connect", "unreachable", "connect"]);
});

test("passes on the server's refusal", async () => {
  const headers = { "Content-Type": "application/problem+json" };

  const { calls } = await openStream(() => new Response('{"code":"unauthorized"}', { status: 401, headers }));

  assert.deepEqual(calls, ["unauthorized"]);
});

test("leaves no timer once closed", async () => {
  const { clock, close } = await openStream();

  close();

  assert.deepEqual(clock.listPendingDelays(), []);
});
