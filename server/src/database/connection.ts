import { CamelCasePlugin, Kysely, PostgresDialect } from "kysely";
import pg from "pg";
import type { Logger } from "pino";
import type { DB } from "./generatedTypes.ts";

/** Two pools and the event bus stay far below PostgreSQL's default of 100 connections, even with four processes. */
const POOL_SIZE = 10;

/** The kernel's default sends the first keep-alive probe after two hours, for which a dead connection goes unnoticed. */
export const CONNECTION_OPTIONS: pg.ClientConfig = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

export type Database = Kysely<DB>;

const typeParsers = new pg.TypeOverrides();
// A date has no time zone, so it stays "yyyy-MM-dd". No bigint column or count approaches 2^53.
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);

export function createPool(connectionString: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString,
    max: POOL_SIZE,
    types: typeParsers,
    // JIT compilation adds up to a second to fleet-wide counts that take milliseconds without it.
    options: "-c jit=off",
  });
  // An "error" event without a listener ends the process. The pool emits it for idle connections only.
  pool.on("error", (error) => logger.warn({ reason: error.message }, "Idle database connection failed"));
  pool.on("connect", (client) => {
    client.on("error", (error) => logger.debug({ reason: error.message }, "Database connection failed"));
  });
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
