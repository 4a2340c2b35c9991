import { sql } from "kysely";
import { insertCommands, type Sender } from "../commands/queue.ts";
import { closeCommands } from "../commands/closing.ts";
import type { Scope } from "../database/scope.ts";
import type { PolicyRow } from "./queries.ts";

const FIRST_RETRY_DELAY_MS = 60_000;
const MAX_RETRY_DELAY_MS = 6 * 60 * 60_000;

export function describePolicyVersion(policy: PolicyRow): string {
  return `${policy.name}, version ${policy.version}`;
}

/** Cancels the devices' `applyPolicy` commands that have not started. A newer one replaces them, so it is not audited. */
export async function supersedePolicyCommands(transaction: Scope, deviceIds: string[]): Promise<void> {
  await closeCommands(transaction, "cancelled", null, (where) =>
    where.and([
      sql<boolean>`device_id = ANY(${deviceIds})`,
      where("type", "=", "applyPolicy"),
      where("state", "<>", "running"),
    ]),
  );
}

/** Queues `applyPolicy` for each device. `sender` is null when the server does so by itself. */
export async function queuePolicy(
  transaction: Scope,
  policy: PolicyRow,
  sender: Sender | null,
  deviceIds: string[],
): Promise<void> {
  if (deviceIds.length === 0) return;
  await supersedePolicyCommands(transaction, deviceIds);
  await insertCommands(transaction, deviceIds, {
    orgId: policy.orgId,
    sender,
    type: "applyPolicy",
    subject: describePolicyVersion(policy),
    payload: { policyId: policy.id, version: policy.version },
  });
  transaction.publish({ kind: "change", orgId: policy.orgId, topic: "policies" });
}

/** Whether an out-of-date device should get `policy` again. The delay doubles with each attempt at this version. */
export async function isPolicyRetryDue(
  { database, now }: Scope,
  policy: PolicyRow,
  deviceId: string,
): Promise<boolean> {
  const { attemptCount, lastAttemptAt } = await database
    .selectFrom("commands")
    .select(({ fn }) => [
      fn.countAll<number>().as("attemptCount"),
      fn.max<Date | null>("createdAt").as("lastAttemptAt"),
    ])
    .where("deviceId", "=", deviceId)
    .where("type", "=", "applyPolicy")
    .where("payload", "@>", { policyId: policy.id, version: policy.version })
    .executeTakeFirstOrThrow();
  if (lastAttemptAt === null) return true;
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
  return now.getTime() - lastAttemptAt.getTime() >= delayMs;
}
