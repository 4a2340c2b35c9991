import { once } from "node:events";
import { readFile } from "node:fs/promises";
import http from "node:http";
import https from "node:https";
import type { AddressInfo } from "node:net";
import { createTransport } from "nodemailer";
import { pino, type Logger } from "pino";
import { createFleetOperations } from "./agent/fleetOperations.ts";
import { createRateLimits } from "./auth/rateLimits.ts";
import type { Config } from "./config.ts";
import type { Clock, Context } from "./context.ts";
import { createDatabase, createPool } from "./database/connection.ts";
import { applyMigrations } from "./database/migrations.ts";
import { createScope } from "./database/scope.ts";
import { createAgentStreams } from "./events/agentStreams.ts";
import { createConsoleStreams } from "./events/consoleStreams.ts";
import { connectEventBus } from "./events/eventBus.ts";
import { createEventStreams } from "./events/eventStreams.ts";
import { createSessionStreams } from "./events/sessionStreams.ts";
import { createApp } from "./http/app.ts";
import { scheduleJobs } from "./jobs/scheduler.ts";
import { routes } from "./routes.ts";

/** Longer than the 60 s after which common proxies drop an idle connection, so the proxy always closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Lets a 100 MB upload finish at 250 kbit/s; the default of 5 minutes would need 2.7 Mbit/s. */
const REQUEST_TIMEOUT_MS = 60 * 60_000;
/** Below the 10 s that container runtimes allow between SIGTERM and SIGKILL. */
const DRAIN_TIMEOUT_MS = 8_000;
const IDLE_CHECK_INTERVAL_MS = 50;
/** Short enough that a sign-in request fails with a message before the app stops waiting. */
const SMTP_TIMEOUT_MS = 10_000;

export type ServerOptions = { clock?: Clock; logger?: Logger };

export type RunningServer = { url: string; context: Context; httpServer: http.Server; stop(): Promise<void> };

async function createContext(config: Config, clock: Clock, logger: Logger): Promise<Context> {
  const adminPool = createPool(config.DATABASE_URL, logger);
  const agentPool = createPool(config.DATABASE_URL, logger);
  const agentDatabase = createDatabase(agentPool);
  const eventBus = await connectEventBus(config.DATABASE_URL, logger);
  const eventStreams = createEventStreams(eventBus);
  return {
    config,
    clock,
    logger,
    adminDatabase: createDatabase(adminPool),
    agentDatabase,
    fleetOperations: createFleetOperations(() => createScope({ clock, eventBus }, agentDatabase)),
    mailer: createTransport(
      {
        url: config.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.MAIL_FROM },
    ),
    rateLimits: createRateLimits(adminPool, agentPool),
    eventBus,
    eventStreams,
    agentStreams: createAgentStreams(eventBus),
    consoleStreams: createConsoleStreams(eventBus),
    sessionStreams: createSessionStreams(eventBus),
  };
}

async function createHttpServer({ TLS_CERT_FILE, TLS_KEY_FILE }: Config): Promise<http.Server> {
  const options = { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS };
  if (!TLS_CERT_FILE || !TLS_KEY_FILE) return http.createServer(options);
  return https.createServer({ ...options, cert: await readFile(TLS_CERT_FILE), key: await readFile(TLS_KEY_FILE) });
}

async function drainRequests(httpServer: http.Server, context: Context): Promise<void> {
  context.eventStreams.shutDown();
  const timer = setTimeout(() => httpServer.closeAllConnections(), DRAIN_TIMEOUT_MS);
  // `close` ends only the connections that are idle now; the others would stay open after their response.
  const idleCheck = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await new Promise((resolve) => httpServer.close(resolve));
  clearInterval(idleCheck);
  clearTimeout(timer);
}

/** Applies pending migrations, starts the periodic jobs and listens. */
export async function startServer(config: Config, options: ServerOptions = {}): Promise<RunningServer> {
  const { clock = { now: () => new Date() }, logger = pino({ level: config.LOG_LEVEL }) } = options;
  const httpServer = await createHttpServer(config);
  await applyMigrations(config.DATABASE_URL, logger);
  const context = await createContext(config, clock, logger);
  httpServer.on("request", createApp(context, routes)).listen(config.PORT, config.HOST);
  await once(httpServer, "listening");
  const stopJobs = scheduleJobs(context);

  const { address, family, port } = httpServer.address() as AddressInfo;
  const url = `${config.TLS_CERT_FILE ? "https" : "http"}://${family === "IPv6" ? `[${address}]` : address}:${port}`;
  logger.info({ url }, "Server is listening");

  async function stop(): Promise<void> {
    await Promise.all([drainRequests(httpServer, context), stopJobs()]);
    await Promise.all([context.eventBus.close(), context.adminDatabase.destroy(), context.agentDatabase.destroy()]);
  }
  return { url, context, httpServer, stop };
}
