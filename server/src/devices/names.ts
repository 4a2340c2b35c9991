import { sql } from "kysely";
import type { Scope } from "../database/scope.ts";
import { MAX_DEVICE_NAME_LENGTH } from "./schemas.ts";

async function isNameTaken({ database }: Scope, orgId: string, name: string): Promise<boolean> {
  const device = await database
    .selectFrom("devices")
    .select("id")
    .where("orgId", "=", orgId)
    .where(sql<boolean>`lower(name) = lower(${name} COLLATE natural_order)`)
    .where("supersededAt", "is", null)
    .where("retiredAt", "is", null)
    .executeTakeFirst();
  return device !== undefined;
}

/** Adds `increment` to the counter of `baseName`, whose row stays locked until the transaction ends. */
async function advanceCounter(
  { database }: Scope,
  orgId: string,
  baseName: string,
  increment: number,
): Promise<number> {
  const { lastSuffix } = await database
    .insertInto("deviceNameCounters")
    .values({ orgId, baseName: baseName.toLowerCase(), lastSuffix: 1 + increment })
    .onConflict((conflict) =>
      conflict
        .columns(["orgId", "baseName"])
        .doUpdateSet((expression) => ({ lastSuffix: expression("deviceNameCounters.lastSuffix", "+", increment) })),
    )
    .returning("lastSuffix")
    .executeTakeFirstOrThrow();
  return lastSuffix;
}

function truncateName(name: string, maxLength: number): string {
  // Cutting between the halves of a surrogate pair would leave ill-formed text.
  return name
    .slice(0, maxLength)
    .replace(/\p{Surrogate}$/u, "")
    .trimEnd();
}

/** Returns `reportedName`, or "reportedName (2)" and so on if it is taken. Wipe is confirmed by name. */
export async function reserveUniqueName(transaction: Scope, orgId: string, reportedName: string): Promise<string> {
  const baseName = truncateName(reportedName, MAX_DEVICE_NAME_LENGTH);
  if (!(await isNameTaken(transaction, orgId, baseName))) {
    // Checked again under the counter's lock, or two identical phones enrolling at once would both take the name.
    await advanceCounter(transaction, orgId, baseName, 0);
    if (!(await isNameTaken(transaction, orgId, baseName))) return baseName;
  }
  for (;;) {
    const suffix = ` (${await advanceCounter(transaction, orgId, baseName, 1)})`;
    const name = truncateName(baseName, MAX_DEVICE_NAME_LENGTH - suffix.length) + suffix;
    if (!(await isNameTaken(transaction, orgId, name))) return name;
  }
}
