import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import { setImmediate } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { useTestServer } from "../support/testServer.ts";

const EVENT_DATA = "x".repeat(10_000);
/** 100 MB, far more than the kernel buffers for one connection. */
const MAX_EVENT_COUNT = 10_000;

const server = useTestServer();

test("disconnects a client that stops reading its event stream", async () => {
  const httpServer = http.createServer().listen(0, "127.0.0.1");
  await once(httpServer, "listening");
  const socket = net.connect(httpServer.address().port, "127.0.0.1").pause();
  onTestFinished(() => void (socket.destroy(), httpServer.close()));
  socket.write("GET /events HTTP/1.1\r\nHost: localhost\r\n\r\n");
  const [, response] = await once(httpServer, "request");
  const stream = server.context.eventStreams.open(response);

  let maxBufferedBytes = 0;
  for (let count = 0; count < MAX_EVENT_COUNT && !response.destroyed; count++) {
    stream.send("change", EVENT_DATA);
    maxBufferedBytes = Math.max(maxBufferedBytes, response.writableLength);
    await setImmediate();
  }

  expect(response.destroyed).toBe(true);
  expect(maxBufferedBytes).toBeLessThan(100_000);
});
