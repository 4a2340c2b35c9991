import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants";
import { purgeInvites } from "../admins/invites.ts";
import { rebuildReportedApps } from "../apps/reportedApps.ts";
import { purgeAuthTokens } from "../auth/authTokens.ts";
import { purgeSignInCodes } from "../auth/signInCodes.ts";
import { purgeBulkActions } from "../bulk/bulkActions.ts";
import { expireCommands, purgeCommands } from "../commands/closing.ts";
import type { Context } from "../context.ts";
import type { Scope } from "../database/scope.ts";
import { purgeRetiredDevices } from "../devices/retirement.ts";
import { purgeEnrollmentTokens } from "../enrollment/tokens.ts";
import { purgeFiles } from "../files/store.ts";
import { purgeLocations } from "../locations/retention.ts";
import { expireSessions } from "../sessions/ending.ts";

/** Bounds how long a consent prompt outlives its request. The query reads only open sessions. */
const SESSION_INTERVAL_MS = 2_000;
const PURGE_INTERVAL_MS = 10 * millisecondsInMinute;
/** The rebuild reads every inventory, and an uninstalled app that stays searchable meanwhile is harmless. */
const REBUILD_INTERVAL_MS = 6 * millisecondsInHour;

/** A job is a function of `scope.now`. Every process runs every job, so each must tolerate running concurrently. */
export type Job = { intervalMs: number; run(scope: Scope, context: Context): Promise<void> };

export const jobs: Job[] = [
  { intervalMs: SESSION_INTERVAL_MS, run: expireSessions },
  { intervalMs: millisecondsInMinute, run: expireCommands },
  { intervalMs: millisecondsInMinute, run: purgeFiles },
  { intervalMs: PURGE_INTERVAL_MS, run: purgeCommands },
  { intervalMs: PURGE_INTERVAL_MS, run: purgeRetiredDevices },
  { intervalMs: PURGE_INTERVAL_MS, run: purgeLocations },
  { intervalMs: PURGE_INTERVAL_MS, run: purgeEnrollmentTokens },
  { intervalMs: PURGE_INTERVAL_MS, run: purgeBulkActions },
  { intervalMs: PURGE_INTERVAL_MS, run: purgeInvites },
  { intervalMs: PURGE_INTERVAL_MS, run: purgeSignInCodes },
  { intervalMs: PURGE_INTERVAL_MS, run: purgeAuthTokens },
  { intervalMs: REBUILD_INTERVAL_MS, run: rebuildReportedApps },
];
