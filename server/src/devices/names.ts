import { sql } from "kysely";
import { hasSqlState, SQL_STATE } from "../database/errors.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { MAX_DEVICE_NAME_LENGTH } from "./schemas.ts";

type NameRequest = {
  orgId: string;
  name: string;
  /** The records of this hardware give up their names in the transaction, so those names count as free. */
  replacedHardwareId?: string;
};

async function isNameTaken({ database }: Scope, { orgId, name, replacedHardwareId }: NameRequest): Promise<boolean> {
  const device = await database
    .selectFrom("devices")
    .select("hardwareId")
    .where("orgId", "=", orgId)
    .where(sql<boolean>`lower(name) = lower(${name} COLLATE natural_order)`)
    .where("supersededAt", "is", null)
    .where("retiredAt", "is", null)
    .executeTakeFirst();
  return device !== undefined && device.hardwareId !== replacedHardwareId;
}

function truncateName(name: string, maxLength: number): string {
  // Cutting between the halves of a surrogate pair would leave ill-formed text.
  return name
    .slice(0, maxLength)
    .replace(/\p{Surrogate}$/u, "")
    .trimEnd();
}

/** Returns "baseName (2)", then "baseName (3)" and so on. As with a sequence, a number is never handed out twice. */
async function createSuffixedName({ database }: Scope, orgId: string, baseName: string): Promise<string> {
  const { lastSuffix } = await database
    .insertInto("deviceNameCounters")
    .values({ orgId, baseName: baseName.toLowerCase(), lastSuffix: 2 })
    .onConflict((conflict) =>
      conflict
        .columns(["orgId", "baseName"])
        .doUpdateSet((expression) => ({ lastSuffix: expression("deviceNameCounters.lastSuffix", "+", 1) })),
    )
    .returning("lastSuffix")
    .executeTakeFirstOrThrow();
  const suffix = ` (${lastSuffix})`;
  return truncateName(baseName, MAX_DEVICE_NAME_LENGTH - suffix.length) + suffix;
}

/**
 * Runs `operation` in a transaction with a free device name: `request.name`, or that name with a suffix. Names are
 * unique because Wipe is confirmed by name. `scope` must not be a transaction: the name is chosen before one begins, so
 * that identical phones do not wait for each other's commits, and the unique index settles a race.
 */
export async function runWithUniqueName<T>(
  scope: Scope,
  request: NameRequest,
  operation: (transaction: Scope, name: string) => Promise<T>,
): Promise<T> {
  const baseName = truncateName(request.name, MAX_DEVICE_NAME_LENGTH);
  for (let name = baseName; ; name = await createSuffixedName(scope, request.orgId, baseName)) {
    if (await isNameTaken(scope, { ...request, name })) continue;
    try {
      return await runTransaction(scope, (transaction) => operation(transaction, name));
    } catch (error) {
      if (!hasSqlState(error, SQL_STATE.uniqueViolation) || error.constraint !== "devices_name_key") throw error;
    }
  }
}
