import pg from "pg";

/** `sqlState` is a five-character SQLSTATE code or a two-character class. */
export function hasSqlState(error: unknown, sqlState: string): error is pg.DatabaseError {
  return error instanceof pg.DatabaseError && error.code?.startsWith(sqlState) === true;
}

export const SQL_STATE = {
  dataException: "22",
  foreignKeyViolation: "23503",
  uniqueViolation: "23505",
  deadlock: "40P01",
  operatorIntervention: "57",
} as const;

export function isConnectionError(error: unknown): boolean {
  if (hasSqlState(error, SQL_STATE.operatorIntervention)) return true;
  if (!(error instanceof Error)) return false;
  // pg gives its own connection errors no code.
  const isSocketError = "code" in error && (error.code === "ECONNREFUSED" || error.code === "ECONNRESET");
  return isSocketError || /^Connection terminated|^timeout exceeded|is not queryable$/.test(error.message);
}
