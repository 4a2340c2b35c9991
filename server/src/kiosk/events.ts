import { describeDelay } from "../audit/delay.ts";
import { recordAudit } from "../audit/record.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import type { DeviceRow } from "../devices/queries.ts";
import type { KioskEvent, KioskStatus } from "./schemas.ts";

/** Stores and audits the events that were not reported before. */
export function recordKioskEvents(scope: Scope, device: DeviceRow, events: KioskEvent[]): Promise<void> {
  const { id: deviceId, orgId } = device;
  return runTransaction(scope, async (transaction) => {
    const { database, now } = transaction;
    const rows = events.map(({ id, type, ageMs }) => ({
      deviceId,
      id,
      type,
      // A clock that was set between the event and the report can give an age that precedes the enrollment.
      occurredAt: new Date(Math.max(now.getTime() - ageMs, device.enrolledAt.getTime())),
    }));
    const newEvents = await database
      .insertInto("kioskEvents")
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .returning(["type", "occurredAt"])
      .execute();
    await recordAudit(
      transaction,
      newEvents.map(({ type, occurredAt }) => ({
        orgId,
        deviceId,
        actor: "device",
        action: `kiosk.${type}`,
        detail: describeDelay(occurredAt, now),
      })),
    );
    transaction.publish({ kind: "change", orgId, topic: "devices", deviceId });
  });
}

/** The agent ends an exit whenever it applies a policy, and reports that as the command's result. */
export async function getKioskStatus({ database }: Scope, deviceId: string): Promise<KioskStatus> {
  const latestEvent = await database
    .selectFrom("kioskEvents")
    .select(["type", "occurredAt"])
    .where("deviceId", "=", deviceId)
    .orderBy("sequence", "desc")
    .limit(1)
    .executeTakeFirst();
  if (latestEvent?.type !== "exited") return { exitedAt: null };
  const laterPolicy = await database
    .selectFrom("commands")
    .select("id")
    .where(({ and }) => and({ deviceId, type: "applyPolicy", state: "succeeded" }))
    .where("startedAt", ">", latestEvent.occurredAt)
    .limit(1)
    .executeTakeFirst();
  return { exitedAt: laterPolicy ? null : latestEvent.occurredAt };
}
