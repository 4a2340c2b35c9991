import pg from "pg";
import { SetupError } from "./SetupError.ts";

const CONNECTION_TIMEOUT_MS = 5_000;
const SQL_STATE_UNKNOWN_DATABASE = "3D000";

function describeCause(error: unknown): string {
  // A refused connection to a host with several addresses is an AggregateError without a message.
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error;
  return cause instanceof Error ? cause.message : String(cause);
}

async function executeStatement(databaseUrl: URL, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl.href, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createMissingDatabase(databaseUrl: URL): Promise<void> {
  try {
    await executeStatement(databaseUrl, "SELECT 1");
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== SQL_STATE_UNKNOWN_DATABASE) throw error;
    const name = decodeURIComponent(databaseUrl.pathname.slice(1));
    const maintenanceUrl = new URL(`/postgres${databaseUrl.search}`, databaseUrl);
    await executeStatement(maintenanceUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

/** Checks that PostgreSQL answers, and creates the database if it is missing. */
export async function prepareDatabase(connectionString: string): Promise<void> {
  const url = URL.parse(connectionString);
  if (!url?.protocol.startsWith("postgres") || url.pathname.length < 2) {
    throw new SetupError("DATABASE_URL must have the form postgres://user:password@host:5432/database.");
  }
  await createMissingDatabase(url).catch((error: unknown) => {
    throw new SetupError(
      `Cannot use PostgreSQL at ${url.host}${url.pathname} (${describeCause(error)}). Start it, or set DATABASE_URL.`,
    );
  });
}
