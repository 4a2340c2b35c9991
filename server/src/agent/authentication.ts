import { hashSecret } from "../auth/secrets.ts";
import type { Scope } from "../database/scope.ts";
import type { DeviceRow } from "../devices/queries.ts";
import { isCredentialRetired, recordRetirementDelivery } from "../devices/retirement.ts";
import { Problem } from "../http/problem.ts";

/** Only `device_retired` makes an agent give up management, so an unknown secret must never produce it. */
export async function authenticateDevice(scope: Scope, deviceSecret: string): Promise<DeviceRow> {
  const secretHash = hashSecret(deviceSecret);
  const device = await scope.database
    .selectFrom("devices")
    .selectAll()
    .where("secretHash", "=", secretHash)
    .executeTakeFirst();
  if (!device) throw new Problem((await isCredentialRetired(scope, secretHash)) ? "device_retired" : "unauthorized");
  if (device.managementState === "retired") {
    await recordRetirementDelivery(scope, device);
    throw new Problem("device_retired");
  }
  return device;
}
