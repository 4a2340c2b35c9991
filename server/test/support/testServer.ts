import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { add } from "date-fns/add";
import { sql } from "kysely";
import { pino } from "pino";
import supertest from "supertest";
import { afterAll, beforeAll, beforeEach } from "vitest";
import { createTemporaryDatabase } from "../../scripts/temporaryDatabase.ts";
import { readConfig } from "../../src/config.ts";
import { createScope } from "../../src/database/scope.ts";
import { jobs } from "../../src/jobs/jobs.ts";
import { runJob } from "../../src/jobs/scheduler.ts";
import { startServer } from "../../src/server.ts";
import { startMailServer } from "./mailServer.ts";

/** Returns supertest calls that carry `token`, as in `await client.post("/groups", { name })`. */
export function createClient(url, token) {
  const createMethod = (method) => (route, body) => {
    const request = supertest(url)[method](route).send(body);
    return token ? request.auth(token, { type: "bearer" }) : request;
  };
  return Object.fromEntries(["get", "post", "put", "patch", "delete"].map((method) => [method, createMethod(method)]));
}

/** Runs the real server on a database of its own for the tests of one file. Its clock moves only by `advanceClock`. */
export function useTestServer(environment = {}) {
  let database, runningServer;
  const server = {
    now: new Date("2027-01-10T09:00:00Z"),
    logLines: [],
    /** Takes a date-fns duration, such as `{ hours: 2 }`. */
    advanceClock: (duration) => void (server.now = add(server.now, duration)),
    createScope: () => createScope(server.context, server.context.adminDatabase),
    async runJobs() {
      for (const job of jobs) await runJob(server.context, job);
    },
  };

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    server.mail = await startMailServer();
    server.fileStoreDirectory = await mkdtemp(path.join(tmpdir(), "tetherline-files-"));
    const config = readConfig({
      DATABASE_URL: database.url,
      SMTP_URL: server.mail.url,
      MAIL_FROM: "Tetherline <mdm@tetherline.example>",
      FILE_STORE_DIRECTORY: server.fileStoreDirectory,
      PORT: "0",
      ...environment,
    });
    const logger = pino({ level: "debug" }, { write: (line) => server.logLines.push(line) });
    runningServer = await startServer(config, { clock: { now: () => server.now }, logger });
    server.url = runningServer.url;
    server.httpServer = runningServer.httpServer;
    server.context = runningServer.context;
    server.database = runningServer.context.adminDatabase;
    server.anonymous = createClient(server.url);
  });

  beforeEach(async () => {
    server.mail.isFailing = false;
    await sql`DELETE FROM rate_limits`.execute(server.database);
  });

  afterAll(async () => {
    await runningServer?.stop();
    await Promise.all([server.mail.stop(), database.drop(), rm(server.fileStoreDirectory, { recursive: true })]);
  });

  return server;
}
