import { sql } from "kysely";
import { hashSecret } from "../auth/secrets.ts";
import type { Context } from "../context.ts";
import type { Scope } from "../database/scope.ts";
import type { DeviceRow } from "../devices/queries.ts";
import { isCredentialRetired, recordRetirementDelivery } from "../devices/retirement.ts";
import { Problem } from "../http/problem.ts";

export async function findDevicesBySecretHash(
  { database }: Scope,
  secretHashes: string[],
): Promise<(DeviceRow | null)[]> {
  const devices = await database
    .selectFrom("devices")
    .selectAll()
    .where(sql<boolean>`secret_hash = ANY(${secretHashes})`)
    .execute();
  const devicesByHash = new Map(devices.map((device) => [device.secretHash, device]));
  return secretHashes.map((secretHash) => devicesByHash.get(secretHash) ?? null);
}

/** Only `device_retired` makes an agent give up management, so an unknown secret must never produce it. */
export async function authenticateDevice(context: Context, scope: Scope, deviceSecret: string): Promise<DeviceRow> {
  const secretHash = hashSecret(deviceSecret);
  const device = await context.fleetOperations.findDevice(secretHash);
  if (!device) throw new Problem((await isCredentialRetired(scope, secretHash)) ? "device_retired" : "unauthorized");
  if (device.managementState === "retired") {
    await recordRetirementDelivery(scope, device);
    throw new Problem("device_retired");
  }
  return device;
}
