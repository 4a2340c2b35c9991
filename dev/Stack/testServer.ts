import pg from "pg";
import { readConfig } from "../../server/src/config.ts";
import type { Context } from "../../server/src/context.ts";
import { jobs } from "../../server/src/jobs/jobs.ts";
import { runJob } from "../../server/src/jobs/scheduler.ts";
import { startServer } from "../../server/src/server.ts";
import { allowLoopbackOrigins } from "./crossOrigin.ts";
import type { MailServer } from "./mailServer.ts";
import { createOffsetClock, type ServerClock } from "./serverClock.ts";
import { createTemporaryEnvironment } from "./serverEnvironment.ts";
import { stopServerAtOnce } from "./stopServer.ts";

export type TestServerOptions = {
  /** Overrides of the server's environment variables. */
  variables?: Record<string, string>;
};

export type TestServer = {
  url: string;
  mail: MailServer;
  clock: ServerClock;
  context: Context;
  /** For arranging a state that the API cannot reach quickly. */
  pool: pg.Pool;
  /** Advances the clock and runs every periodic job once. */
  advanceTime(durationMs: number): Promise<void>;
  /** All tests come from one address, so a long suite calls this between tests. */
  resetRateLimits(): Promise<void>;
  stop(): Promise<void>;
};

/** Starts the real server in this process, on an ephemeral port and a database that `stop` drops. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const clock = createOffsetClock();
  const environment = await createTemporaryEnvironment();
  const server = await startServer(readConfig({ ...environment.variables, ...options.variables }), { clock });
  allowLoopbackOrigins(server.httpServer);
  const pool = new pg.Pool({ connectionString: environment.variables.DATABASE_URL, max: 1 });

  return {
    url: server.url,
    mail: environment.mail,
    clock,
    context: server.context,
    pool,
    async advanceTime(durationMs) {
      clock.advance(durationMs);
      for (const job of jobs) await runJob(server.context, job);
    },
    async resetRateLimits() {
      await pool.query("DELETE FROM rate_limits");
    },
    async stop() {
      await Promise.all([stopServerAtOnce(server), pool.end()]);
      await environment.dispose();
    },
  };
}
