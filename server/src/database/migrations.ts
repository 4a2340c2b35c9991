import path from "node:path";
import { runner } from "node-pg-migrate";
import pg from "pg";
import type { Logger } from "pino";

/** Applies pending migrations in one transaction. An advisory lock makes concurrent processes wait. */
export async function applyMigrations(databaseUrl: string, logger: Logger): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    const migrations = await runner({
      dbClient: client,
      dir: path.join(import.meta.dirname, "../../migrations"),
      direction: "up",
      migrationsTable: "schema_migrations",
      singleTransaction: true,
      advisoryLockMode: "wait",
      log: (message) => logger.debug(message),
    });
    for (const { name } of migrations) logger.info({ migration: name }, "Applied migration");
  } finally {
    await client.end();
  }
}
