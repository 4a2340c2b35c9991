import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import serveHandler from "serve-handler";
import { PREVIEW_DIRECTORY } from "./exportPreview.ts";

export type PreviewServer = { url: string; stop(): void };

/** Serves the web export on an ephemeral port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const httpServer = createServer((request, response) =>
    serveHandler(request, response, { public: PREVIEW_DIRECTORY }),
  );
  await once(httpServer.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    stop: () => httpServer.close().closeAllConnections(),
  };
}
