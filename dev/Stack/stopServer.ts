import type { RunningServer } from "../../server/src/server.ts";

/** Skips the drain, which would wait seconds for the connections that clients open ahead of a request. */
export async function stopServerAtOnce(server: RunningServer): Promise<void> {
  const stopping = server.stop();
  server.httpServer.closeAllConnections();
  await stopping;
}
