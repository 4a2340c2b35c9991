import { randomBytes } from "node:crypto";
import pg from "pg";

const MAINTENANCE_URL = new URL("/postgres", process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432");

export type TemporaryDatabase = { url: string; drop(): Promise<void> };

async function executeStatement(statement: string): Promise<void> {
  const client = new pg.Client(MAINTENANCE_URL.href);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates an empty database on the PostgreSQL server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `tetherline_temporary_${randomBytes(6).toString("hex")}`;
  await executeStatement(`CREATE DATABASE ${name}`);
  return {
    url: new URL(`/${name}`, MAINTENANCE_URL).href,
    drop: () => executeStatement(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}
