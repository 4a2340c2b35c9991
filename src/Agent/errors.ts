import { ApiError, hasProblemCode, isRequestError } from "../Api/errors.ts";
import type { Schemas } from "../Api/types.ts";
import { DeviceError } from "../Services/DeviceError.ts";

export function convertToError(thrown: unknown): Error {
  return thrown instanceof Error ? thrown : new Error(String(thrown));
}

/** Whether the server refused the request's content, so that sending it again can never succeed. */
export function isPermanentRefusal(error: unknown): error is ApiError {
  if (hasProblemCode(error, "unauthorized") || hasProblemCode(error, "device_retired")) return false;
  return error instanceof ApiError && error.problem.status < 500 && error.problem.status !== 429;
}

export function createFailureReport(thrown: unknown): Schemas["CommandReport"] {
  const error = convertToError(thrown);
  const fallbackCode = isRequestError(error) ? "network_error" : "platform_error";
  return { state: "failed", errorCode: error instanceof DeviceError ? error.code : fallbackCode, error: error.message };
}

/** For a failure that must not stop the work around it and that no screen or console can show. */
export function logFailure(error: unknown): void {
  console.warn("An agent task failed.", error);
}
