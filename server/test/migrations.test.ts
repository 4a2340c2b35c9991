import path from "node:path";
import { runner } from "node-pg-migrate";
import pg from "pg";
import { pino } from "pino";
import { expect, onTestFinished, test } from "vitest";
import { createTemporaryDatabase } from "../scripts/temporaryDatabase.ts";
import { applyMigrations } from "../src/database/migrations.ts";

const RELEASED_MIGRATION_COUNT = 9;
const ID = "'00000000-0000-4000-8000-000000000001'";

const RELEASED_ROWS = `
  INSERT INTO organizations VALUES (${ID}, 'Field Ops', ${ID}, false, now());
  INSERT INTO admins VALUES (${ID}, ${ID}, 'it@fieldops.example', 'owner', now());
  INSERT INTO policies
    VALUES (${ID}, ${ID}, 'Default policy', 1, 0, true, true, 300, 0, 'off', '{}', NULL, 15, false, '{}', now(), now());
  INSERT INTO devices (id, org_id, policy_id, secret_hash, hardware_id, name, model, form_factor, enrolled_at, os_version)
    VALUES (${ID}, ${ID}, ${ID}, 'hash', 'hardware', 'Van 7', 'Pixel 8', 'phone', now(), '15');
  UPDATE devices SET violations = '{patch,policy}';
  INSERT INTO geofence_crossings VALUES (${ID}, ${ID}, 'Depot', 'exit', 'policyLifted', now(), now(), NULL);`;

async function readTables(client) {
  const tables = {};
  for (const name of ["organizations", "admins", "policies", "devices", "geofence_crossings"]) {
    tables[name] = (await client.query(`SELECT * FROM ${name}`)).rows;
  }
  return tables;
}

async function createReleasedDatabase() {
  const database = await createTemporaryDatabase();
  const client = new pg.Client(database.url);
  onTestFinished(() => client.end().then(database.drop));
  await client.connect();
  await runner({
    dbClient: client,
    dir: path.join(import.meta.dirname, "../migrations"),
    direction: "up",
    count: RELEASED_MIGRATION_COUNT,
    migrationsTable: "schema_migrations",
    log: () => undefined,
  });
  await client.query(RELEASED_ROWS);
  return { client, upgrade: () => applyMigrations(database.url, pino({ enabled: false })) };
}

test("keeps the rows of a database that has only the first nine migrations", async () => {
  const { client, upgrade } = await createReleasedDatabase();
  const releasedTables = await readTables(client);

  await upgrade();

  expect(await readTables(client)).toMatchObject(releasedTables);
});

test("treats a device's existing violations as audited", async () => {
  const { client, upgrade } = await createReleasedDatabase();

  await upgrade();

  expect((await readTables(client)).devices).toMatchObject([{ audited_violations: ["patch"] }]);
});
