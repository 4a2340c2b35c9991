import { randomUUID } from "node:crypto";
import { recordAudit } from "../audit/record.ts";
import { hashSecret } from "../auth/secrets.ts";
import { runTransaction, type Scope } from "../database/scope.ts";
import { reserveUniqueName } from "../devices/names.ts";
import { isCredentialRetired } from "../devices/retirement.ts";
import { Problem } from "../http/problem.ts";
import type { Enrollment, EnrollmentRequest } from "./schemas.ts";
import { supersedeDevices } from "./supersession.ts";

/** Returns null if the token is unknown, revoked, expired or was used with another `deviceSecret`. */
export function enrollDevice(scope: Scope, request: EnrollmentRequest): Promise<Enrollment | null> {
  const { code, deviceSecret, hardwareId, model, osVersion, formFactor = "phone" } = request;
  const secretHash = hashSecret(deviceSecret);

  return runTransaction(scope, async (transaction) => {
    const { database, now } = transaction;
    // The row lock lets exactly one of several concurrent requests find the token unused.
    const token = await database
      .selectFrom("enrollmentTokens")
      .innerJoin("organizations", "organizations.id", "enrollmentTokens.orgId")
      .selectAll("enrollmentTokens")
      .select("organizations.name as organizationName")
      .where("codeHash", "=", hashSecret(code))
      .forUpdate("enrollmentTokens")
      .executeTakeFirst();
    if (!token) return null;
    const { orgId, groupId, policyId, organizationName } = token;

    if (token.usedAt) {
      const device = await database
        .selectFrom("devices")
        .select(["id as deviceId", "name as deviceName"])
        .where("id", "=", token.deviceId)
        .where("secretHash", "=", secretHash)
        .executeTakeFirst();
      return device ? { ...device, organizationName } : null;
    }
    if (token.revoked || token.expiresAt <= now) return null;
    if (await isCredentialRetired(transaction, secretHash)) throw new Problem("device_secret_in_use");

    await supersedeDevices(transaction, orgId, hardwareId);
    const deviceId = randomUUID();
    await database.updateTable("enrollmentTokens").set({ usedAt: now, deviceId }).where("id", "=", token.id).execute();
    // Identical phones wait for each other from here to the commit, so as little as possible follows.
    const name = await reserveUniqueName(transaction, orgId, request.name);
    await database
      .insertInto("devices")
      .values({
        id: deviceId,
        orgId,
        groupId,
        policyId,
        secretHash,
        hardwareId,
        name,
        model,
        osVersion,
        formFactor,
        enrolledAt: now,
      })
      .onConflict((conflict) => conflict.column("secretHash").doNothing())
      .returning("id")
      .executeTakeFirstOrThrow(() => new Problem("device_secret_in_use"));
    await recordAudit(transaction, { orgId, actor: "device", action: "device.enrolled", deviceId, detail: model });
    for (const topic of ["devices", "enrollmentTokens", "groups", "policies"] as const) {
      transaction.publish({ kind: "change", orgId, topic });
    }
    return { deviceId, deviceName: name, organizationName };
  });
}
