import type { TextResponse } from "../Services/Network.ts";
import type { Problem, ProblemCode } from "./types.ts";

/** The server answered with problem details. */
export class ApiError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(problem.detail ?? problem.title);
    this.name = "ApiError";
    this.problem = problem;
  }
}

/** No answer came from a Tetherline server. `unexpectedResponse` means that something else answered, such as a proxy. */
export class NetworkError extends Error {
  readonly reason: "unreachable" | "timeout" | "unexpectedResponse";

  constructor(reason: NetworkError["reason"], message: string) {
    super(message);
    this.name = "NetworkError";
    this.reason = reason;
  }
}

export function isRequestError(error: unknown): error is ApiError | NetworkError {
  return error instanceof ApiError || error instanceof NetworkError;
}

export function hasProblemCode(error: unknown, code: ProblemCode): error is ApiError {
  return error instanceof ApiError && error.problem.code === code;
}

/** Converts the status and body of a failed response. */
export function createResponseError(status: number, contentType: string | null, body: string): Error {
  return contentType?.startsWith("application/problem+json")
    ? new ApiError(JSON.parse(body) as Problem)
    : new NetworkError("unexpectedResponse", `Status ${status} came without problem details.`);
}

/** Checks the content type too, because a captive portal answers 200 with a web page. */
export function assertJsonResponse({ status, contentType, body }: TextResponse): void {
  if (status !== 200 || !contentType?.startsWith("application/json")) {
    throw createResponseError(status, contentType, body);
  }
}
