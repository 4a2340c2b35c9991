import createClient, { type Client } from "openapi-fetch";
import { SECOND_MS } from "../Model/timeUnits.ts";
import type { Clock } from "../Services/Clock.ts";
import type { Network, TextResponse } from "../Services/Network.ts";
import { assertJsonResponse, NetworkError } from "./errors.ts";
import type { paths } from "./schema.ts";

/** Long enough for a slow mobile connection. The platform's `fetch` has no timeout of its own. */
export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

export type ApiClient = Client<paths>;

export type ApiClientOptions = {
  serverUrl: string;
  /** An administrator's token or a device's secret. */
  token?: string;
  timeoutMs?: number;
  services: { clock: Clock; network: Network };
};

/** The timeout covers the body too, since a connection can stall after the headers. */
async function sendRequest(request: Request, options: ApiClientOptions): Promise<TextResponse> {
  const { services, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  const controller = new AbortController();
  const cancelTimeout = services.clock.schedule(timeoutMs, () => controller.abort());
  try {
    const response = await services.network.fetch(request.url, {
      method: request.method,
      headers: Object.fromEntries(request.headers),
      body: (await request.text()) || undefined,
      signal: controller.signal,
    });
    return { status: response.status, contentType: response.headers.get("Content-Type"), body: await response.text() };
  } catch (error) {
    if (controller.signal.aborted) throw new NetworkError("timeout", `No response within ${timeoutMs} ms.`);
    throw new NetworkError("unreachable", String(error));
  } finally {
    cancelTimeout();
  }
}

/** A client for the JSON operations. Its calls reject with `ApiError` or `NetworkError` and take no `signal`. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  return createClient<paths>({
    baseUrl: options.serverUrl,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
    async fetch(request) {
      const response = await sendRequest(request, options);
      if (response.status === 204) return new Response(null, { status: 204 });
      assertJsonResponse(response);
      return new Response(response.body, { status: response.status });
    },
  });
}

/** Returns the body of a call, as in `readData(api.GET("/account"))`. Failures have already rejected. */
export async function readData<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  return (await call).data as Data;
}
