import { secondsInDay, secondsInMinute } from "date-fns/constants";
import ipaddr from "ipaddr.js";
import type pg from "pg";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { Problem } from "../http/problem.ts";

/** The 16-bit parts of a /64 prefix. */
const IPV6_NETWORK_PART_COUNT = 4;

type RateLimit = {
  /** Counts one use and throws `rate_limited` if it exceeds the limit. */
  consume(key: string): Promise<void>;
  /** Takes back one use. */
  refund(key: string): Promise<void>;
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

/** One IPv6 client can choose any address of its /64 network, so the network is counted as a whole. */
function getNetworkKey(ipAddress: string): string {
  if (!ipaddr.IPv6.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.IPv6.parse(ipAddress);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return address.toNormalizedString().split(":", IPV6_NETWORK_PART_COUNT).join(":");
}

function createRateLimit(
  pool: pg.Pool,
  keyPrefix: string,
  points: number,
  durationSec: number,
  normalizeKey = (key: string): string => key,
): RateLimit {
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
      await limiter.consume(normalizeKey(key)).catch((rejection: unknown) => {
        throw rejection instanceof RateLimiterRes ? createRateLimitedProblem(rejection) : rejection;
      });
    },
    async refund(key) {
      await limiter.reward(normalizeKey(key));
    },
    async assertAvailable(key) {
      const usage = await limiter.get(normalizeKey(key));
      if (usage?.remainingPoints === 0) throw createRateLimitedProblem(usage);
    },
  };
}

/** The counters are in PostgreSQL, so the limits hold across processes. */
export function createRateLimits(adminPool: pg.Pool, agentPool: pg.Pool): RateLimits {
  return {
    codesPerEmail: createRateLimit(adminPool, "code-email", 5, 15 * secondsInMinute),
    // With five attempts a code, this allows 100 guesses a day among a million codes.
    dailyCodesPerEmail: createRateLimit(adminPool, "code-email-daily", 20, secondsInDay),
    // Generous, because one office shares one network address.
    codesPerIpAddress: createRateLimit(adminPool, "code-address", 100, 15 * secondsInMinute, getNetworkKey),
    // Keeps the server from being used to send unsolicited mail.
    invitesPerOrganization: createRateLimit(adminPool, "invite-organization", 50, secondsInDay),
    failedEnrollmentsPerIpAddress: createRateLimit(
      agentPool,
      "enrollment-address",
      30,
      10 * secondsInMinute,
      getNetworkKey,
    ),
  };
}
