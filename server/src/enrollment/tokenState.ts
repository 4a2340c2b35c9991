import { sql, type RawBuilder } from "kysely";
import type { EnrollmentToken } from "./schemas.ts";

/** True for a token that can still enroll a device. */
export function buildOpenTokenCondition(now: Date): RawBuilder<boolean> {
  return sql`(used_at IS NULL AND NOT revoked AND expires_at > ${now})`;
}

export function buildTokenStateExpression(now: Date): RawBuilder<EnrollmentToken["state"]> {
  return sql`CASE
    WHEN ${buildOpenTokenCondition(now)} THEN 'open'
    WHEN used_at IS NOT NULL THEN 'used'
    WHEN revoked THEN 'revoked'
    ELSE 'expired'
  END`;
}
