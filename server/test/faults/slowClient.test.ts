import { once } from "node:events";
import http from "node:http";
import net from "node:net";
import { setImmediate } from "node:timers/promises";
import { expect, onTestFinished, test } from "vitest";
import { createDevice, createOwner } from "../support/factories.ts";
import { finishDownload } from "../support/files.ts";
import { useTestServer } from "../support/testServer.ts";

const EVENT_DATA = "x".repeat(10_000);
/** 100 MB, far more than the kernel buffers for one connection. */
const MAX_EVENT_COUNT = 10_000;
/** More than the kernel buffers, so the response stays unfinished. */
const FILE_BYTES = 30_000_000;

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

test("sets an idle timeout on the connection of a file download", async () => {
  const owner = await createOwner(server);
  const { command } = await finishDownload(owner, await createDevice(owner), Buffer.alloc(FILE_BYTES));
  const serverRequest = once(server.httpServer, "request");
  const headers = { Authorization: `Bearer ${owner.token}` };
  const request = http.get(`${server.url}/commands/${command.id}/file`, { headers });
  onTestFinished(() => void request.destroy());

  await once(request, "response");

  const [{ socket }] = await serverRequest;
  expect(socket.timeout).toBe(60_000);
});
