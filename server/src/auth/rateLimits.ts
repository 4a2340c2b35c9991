import type pg from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { Problem } from "../http/problem.ts";

const MINUTE_SEC = 60;
const DAY_SEC = 86_400;

type RateLimit = {
  /** Counts one use and throws `rate_limited` if it exceeds the limit. */
  consume(key: string): Promise<void>;
  /** Throws `rate_limited` if the limit is used up, without counting a use. */
  assertAvailable(key: string): Promise<void>;
};

export type RateLimits = Record<
  | "codesPerEmail"
  | "dailyCodesPerEmail"
  | "codesPerIpAddress"
  | "invitesPerOrganization"
  | "failedEnrollmentsPerIpAddress",
  RateLimit
>;

function createRateLimitedProblem(usage: RateLimiterRes): Problem {
  return new Problem("rate_limited", { retryAfterSec: Math.ceil(usage.msBeforeNext / 1000) });
}

function createRateLimit(pool: pg.Pool, keyPrefix: string, points: number, durationSec: number): RateLimit {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    keyPrefix,
    points,
    duration: durationSec,
  });
  return {
    async consume(key) {
      await limiter.consume(key).catch((rejection: unknown) => {
        throw rejection instanceof RateLimiterRes ? createRateLimitedProblem(rejection) : rejection;
      });
    },
    async assertAvailable(key) {
      const usage = await limiter.get(key);
      if (usage?.remainingPoints === 0) throw createRateLimitedProblem(usage);
    },
  };
}

/** The counters are in PostgreSQL, so the limits hold across processes. */
export function createRateLimits(adminPool: pg.Pool, agentPool: pg.Pool): RateLimits {
  return {
    codesPerEmail: createRateLimit(adminPool, "code-email", 5, 15 * MINUTE_SEC),
    // With five attempts a code, this allows 100 guesses a day among a million codes.
    dailyCodesPerEmail: createRateLimit(adminPool, "code-email-daily", 20, DAY_SEC),
    // Generous, because one office shares one network address.
    codesPerIpAddress: createRateLimit(adminPool, "code-address", 100, 15 * MINUTE_SEC),
    // Keeps the server from being used to send unsolicited mail.
    invitesPerOrganization: createRateLimit(adminPool, "invite-organization", 50, DAY_SEC),
    failedEnrollmentsPerIpAddress: createRateLimit(agentPool, "enrollment-address", 30, 10 * MINUTE_SEC),
  };
}
