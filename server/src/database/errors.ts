import pg from "pg";
import { hasErrorCode } from "../systemErrors.ts";

const NETWORK_ERROR_CODES = [
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENETUNREACH",
  "ENOTFOUND",
  "EPIPE",
  "ETIMEDOUT",
];

/** `sqlState` is a five-character SQLSTATE code or a two-character class. */
export function hasSqlState(error: unknown, sqlState: string): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && error.code?.startsWith(sqlState) === true;
}

export const SQL_STATE = {
  dataException: "22",
  foreignKeyViolation: "23503",
  uniqueViolation: "23505",
  deadlock: "40P01",
  tooManyConnections: "53300",
  operatorIntervention: "57",
} as const;

export function isConnectionError(error: unknown): boolean {
  if (hasSqlState(error, SQL_STATE.operatorIntervention) || hasSqlState(error, SQL_STATE.tooManyConnections))
    return true;
  if (hasErrorCode(error, ...NETWORK_ERROR_CODES)) return true;
  // pg gives its own connection errors no code.
  return error instanceof Error && /^Connection terminated|^timeout exceeded|is not queryable$/.test(error.message);
}
