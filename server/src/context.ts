import type { Transporter } from "nodemailer";
import type { Logger } from "pino";
import type { FleetOperations } from "./agent/fleetOperations.ts";
import type { RateLimits } from "./auth/rateLimits.ts";
import type { Config } from "./config.ts";
import type { Database } from "./database/connection.ts";
import type { ConsoleStreams } from "./events/consoleStreams.ts";
import type { EventBus } from "./events/eventBus.ts";
import type { EventStreams } from "./events/eventStreams.ts";
import type { StreamRegistry } from "./events/streamRegistry.ts";

export type Clock = { now(): Date };

/** What one server process shares between its requests and jobs. */
export type Context = {
  config: Config;
  clock: Clock;
  logger: Logger;
  /** Two pools, so that a fleet checking in at once cannot make an administrator wait for a connection. */
  adminDatabase: Database;
  agentDatabase: Database;
  fleetOperations: FleetOperations;
  mailer: Transporter;
  rateLimits: RateLimits;
  eventBus: EventBus;
  eventStreams: EventStreams;
  agentStreams: StreamRegistry;
  consoleStreams: ConsoleStreams;
  sessionStreams: StreamRegistry;
};
