import type { ConsoleEvent } from "../../src/Api/Connection/connection.ts";
import { ApiError } from "../../src/Api/errors.ts";
import type { Topic } from "../../src/Api/Connection/invalidation.ts";
import type { Clock } from "../../src/Services/Clock.ts";
import { createProblem, type Method, type Route } from "./route.ts";
import { routes } from "./routeList.ts";
import { createInitialState, type StandInState } from "./state.ts";

type RecordedRequest = { method: Method; path: string; query: Record<string, string>; body: unknown };

/** Wraps the handling of a request, and may delay it or throw. */
type Interceptor = (handleRequest: () => Response) => Promise<Response>;

/** An in-memory server for screen tests. It stores and returns data; the business rules are in server/. */
export type StandIn = {
  state: StandInState;
  fetch: typeof fetch;
  /** Every request so far, oldest first. */
  requests: RecordedRequest[];
  getTimestamp(): string;
  publishEvent(event: ConsoleEvent): void;
  publishChange(topic: Topic, deviceId?: string): void;
  /** An unreachable server drops its event streams and refuses every request. */
  setReachable(isReachable: boolean): void;
  /** Answers a route with `problem` until the returned function is called. */
  failRoute(method: Method, path: Route["path"], problem?: ApiError): () => void;
  /** Delays the handling of a route's requests until the returned function is called. */
  holdRoute(method: Method, path: Route["path"]): () => void;
  /** Handles a route's requests at once, but delays their responses until the returned function is called. */
  holdResponse(method: Method, path: Route["path"]): () => void;
};

function matchPath(template: string, path: string): RegExpExecArray | null {
  return new RegExp(`^${template.replace(/\{(\w+)\}/g, "(?<$1>[^/]+)")}$`).exec(path);
}

function createJsonResponse(status: number, contentType: string, body: unknown): Response {
  return new Response(JSON.stringify(body), { status, headers: { "Content-Type": contentType } });
}

function createSuccessResponse(body: unknown): Response {
  return body === undefined ? new Response(null, { status: 204 }) : createJsonResponse(200, "application/json", body);
}

export function createStandIn(clock: Clock, initialState: Partial<StandInState> = {}): StandIn {
  const streams = new Set<ReadableStreamDefaultController<Uint8Array>>();
  /** By method and path template. */
  const interceptors = new Map<string, Interceptor>();
  let isServerReachable = true;

  function openEventStream(): Response {
    const body = new ReadableStream<Uint8Array>({ start: (controller) => void streams.add(controller) });
    return new Response(body, { headers: { "Content-Type": "text/event-stream" } });
  }

  async function answerRequest({ method, path, query, body }: RecordedRequest): Promise<Response> {
    if (path === "/events") return openEventStream();
    const route = routes.find((candidate) => candidate.method === method && matchPath(candidate.path, path));
    if (!route) throw createProblem(404, "not_found", { detail: `The stand-in has no route for ${method} ${path}.` });
    const params = matchPath(route.path, path)?.groups ?? {};
    const handleRequest = () => createSuccessResponse(route.handle({ standIn, params, query, body }));
    const interceptor = interceptors.get(`${method} ${route.path}`);
    return interceptor ? interceptor(handleRequest) : handleRequest();
  }

  const standIn: StandIn = {
    state: { ...createInitialState(), ...initialState },
    requests: [],
    async fetch(input, init = {}) {
      if (!isServerReachable) throw new TypeError("Network request failed");
      const url = new URL(String(input));
      const request = {
        method: (init.method ?? "get").toLowerCase() as Method,
        path: url.pathname,
        query: Object.fromEntries(url.searchParams),
        body: typeof init.body === "string" ? JSON.parse(init.body) : init.body,
      };
      standIn.requests.push(request);
      return answerRequest(request).catch((error: unknown) => {
        if (!(error instanceof ApiError)) throw error;
        return createJsonResponse(error.problem.status, "application/problem+json", error.problem);
      });
    },
    getTimestamp: () => new Date(clock.now()).toISOString(),
    publishEvent({ name, ...data }) {
      const chunk = new TextEncoder().encode(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
      for (const stream of streams) stream.enqueue(chunk);
    },
    publishChange: (topic, deviceId) => standIn.publishEvent({ name: "change", changes: [{ topic, deviceId }] }),
    setReachable(isReachable) {
      isServerReachable = isReachable;
      if (isReachable) return;
      for (const stream of streams) stream.close();
      streams.clear();
    },
    failRoute(method, path, problem = createProblem(500, "internal_error")) {
      interceptors.set(`${method} ${path}`, () => Promise.reject(problem));
      return () => void interceptors.delete(`${method} ${path}`);
    },
    holdRoute(method, path) {
      const { promise, resolve } = Promise.withResolvers<undefined>();
      interceptors.set(`${method} ${path}`, (handleRequest) => promise.then(handleRequest));
      return () => resolve(undefined);
    },
    holdResponse(method, path) {
      const { promise, resolve } = Promise.withResolvers<undefined>();
      interceptors.set(`${method} ${path}`, async (handleRequest) => {
        const response = handleRequest();
        await promise;
        return response;
      });
      return () => resolve(undefined);
    },
  };
  return standIn;
}
