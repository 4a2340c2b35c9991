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

export function hasProblemCode(error: unknown, code: ProblemCode): error is ApiError {
  return error instanceof ApiError && error.problem.code === code;
}

/** Converts the status and body of a failed response. */
export function createResponseError(status: number, contentType: string | null, body: string): Error {
  return contentType?.startsWith("application/problem+json")
    ? new ApiError(JSON.parse(body) as Problem)
    : new NetworkError("unexpectedResponse", `Status ${status} came without problem details.`);
}
