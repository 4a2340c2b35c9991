import type { RequestListener, Server } from "node:http";

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** A phone needs no CORS, so the server has none. The browser preview is served from another loopback port. */
export function allowLoopbackOrigins(httpServer: Server): void {
  const appListeners = httpServer.listeners("request") as RequestListener[];
  httpServer.removeAllListeners("request").on("request", (request, response) => {
    const { origin = "", "access-control-request-headers": requestedHeaders = "" } = request.headers;
    if (LOOPBACK_ORIGIN.test(origin)) {
      response.setHeader("Access-Control-Allow-Origin", origin);
      response.setHeader("Access-Control-Allow-Methods", "GET, POST, PUT, PATCH, DELETE");
      response.setHeader("Access-Control-Allow-Headers", requestedHeaders);
      response.setHeader("Access-Control-Expose-Headers", "*");
    }
    if (request.method === "OPTIONS") response.writeHead(204).end();
    else for (const listener of appListeners) listener(request, response);
  });
}
