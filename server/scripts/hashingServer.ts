import { createHash } from "node:crypto";
import { createWriteStream } from "node:fs";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";

// The file benchmark's baseline: the least that hashing a request body and writing it to disk can cost.
const httpServer = createServer(async (request, response) => {
  const hash = createHash("sha256");
  request.on("data", (chunk: Buffer) => hash.update(chunk));
  await pipeline(request, createWriteStream(join(String(process.env.FILE_STORE_DIRECTORY), crypto.randomUUID())));
  response.end(JSON.stringify({ sha256: hash.digest("hex") }));
}).listen(0, "127.0.0.1", () => {
  console.log(JSON.stringify({ url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}` }));
});
