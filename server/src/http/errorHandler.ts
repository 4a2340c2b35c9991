import type { NextFunction, Request, Response } from "express";
import { hasSqlState, isConnectionError, SQL_STATE } from "../database/errors.ts";
import { Problem } from "./problem.ts";

/** Express and its body parser raise these for a request that they cannot read. */
type ClientError = Error & { status: number; type?: string; limit?: number };

function isClientError(error: unknown): error is ClientError {
  return error instanceof Error && "status" in error && Number(error.status) >= 400 && Number(error.status) < 500;
}

function convertToProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (isClientError(error)) {
    if (error.type === "entity.parse.failed") return new Problem("malformed_json");
    if (error.status === 413) return new Problem("payload_too_large", { detail: `The limit is ${error.limit} bytes.` });
    return new Problem("invalid_request", { detail: error.message });
  }
  if (hasSqlState(error, SQL_STATE.uniqueViolation) && error.constraint?.endsWith("_name_key")) {
    return new Problem("name_taken");
  }
  if (hasSqlState(error, SQL_STATE.foreignKeyViolation)) return new Problem("conflict");
  if (hasSqlState(error, SQL_STATE.dataException)) {
    return new Problem("invalid_request", { detail: "A value cannot be stored, such as text with a NUL character." });
  }
  return new Problem(isConnectionError(error) ? "service_unavailable" : "internal_error");
}

export function handleError(error: unknown, request: Request, response: Response, next: NextFunction): void {
  if (response.headersSent) return next(error);
  const { body } = convertToProblem(error);
  // Only the stack is logged: a database error's other fields can quote a row, hashes included.
  if (body.status >= 500) request.log.error({ stack: error instanceof Error ? error.stack : error }, body.title);
  if (body.status === 401) response.setHeader("WWW-Authenticate", "Bearer");
  if (body.retryAfterSec !== undefined) response.setHeader("Retry-After", body.retryAfterSec);
  response.status(body.status).type("application/problem+json").json(body);
}
