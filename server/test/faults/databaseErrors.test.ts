import pg from "pg";
import { expect, test } from "vitest";
import { isConnectionError } from "../../src/database/errors.ts";

const createSystemError = (code) => Object.assign(new Error(code), { code });
const createDatabaseError = (code) => Object.assign(new pg.DatabaseError(code, 0, "error"), { code });

test.each([
  ["a host name that no longer resolves", createSystemError("ENOTFOUND")],
  ["a name server that does not answer", createSystemError("EAI_AGAIN")],
  ["an unreachable host", createSystemError("EHOSTUNREACH")],
  ["a connection that timed out", createSystemError("ETIMEDOUT")],
  ["a database that is shutting down", createDatabaseError("57P01")],
  ["a database without free connections", createDatabaseError("53300")],
])("treats %s as an outage", (_, error) => {
  expect(isConnectionError(error)).toBe(true);
});

test.each([
  ["a missing file", createSystemError("ENOENT")],
  ["a syntax error", createDatabaseError("42601")],
])("does not treat %s as an outage", (_, error) => {
  expect(isConnectionError(error)).toBe(false);
});
