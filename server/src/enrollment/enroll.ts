import { randomUUID } from "node:crypto";
import { recordAudit } from "../audit/record.ts";
import { hashSecret } from "../auth/secrets.ts";
import type { Scope } from "../database/scope.ts";
import { runWithUniqueName } from "../devices/names.ts";
import { isCredentialRetired } from "../devices/retirement.ts";
import { Problem } from "../http/problem.ts";
import type { Enrollment, EnrollmentRequest } from "./schemas.ts";
import { supersedeDevices } from "./supersession.ts";
import { buildOpenTokenCondition } from "./tokenState.ts";

type KnownToken = { orgId: string; organizationName: string; isOpen: boolean };

/** Uses up the token and returns the new device's ID, or null if another request closed the token first. */
async function createDevice(transaction: Scope, request: EnrollmentRequest): Promise<string | null> {
  const { database, now } = transaction;
  const { code, deviceSecret, hardwareId, name, model, osVersion, formFactor = "phone" } = request;
  const deviceId = randomUUID();
  const secretHash = hashSecret(deviceSecret);

  // The row lock lets exactly one of several concurrent requests find the token open.
  const token = await database
    .updateTable("enrollmentTokens")
    .set({ usedAt: now, deviceId })
    .where("codeHash", "=", hashSecret(code))
    .where(buildOpenTokenCondition(now))
    .returning(["orgId", "groupId", "policyId"])
    .executeTakeFirst();
  if (!token) return null;
  if (await isCredentialRetired(transaction, secretHash)) throw new Problem("device_secret_in_use");

  const { orgId } = token;
  await supersedeDevices(transaction, orgId, hardwareId);
  await database
    .insertInto("devices")
    .values({ ...token, id: deviceId, secretHash, hardwareId, name, model, osVersion, formFactor, enrolledAt: now })
    .onConflict((conflict) => conflict.column("secretHash").doNothing())
    .returning("id")
    .executeTakeFirstOrThrow(() => new Problem("device_secret_in_use"));
  await recordAudit(transaction, { orgId, actor: "device", action: "device.enrolled", deviceId, detail: model });
  for (const topic of ["devices", "enrollmentTokens", "groups", "policies"] as const) {
    transaction.publish({ kind: "change", orgId, topic });
  }
  return deviceId;
}

async function enrollWithOpenToken(
  scope: Scope,
  { orgId, organizationName }: KnownToken,
  request: EnrollmentRequest,
): Promise<Enrollment | undefined> {
  const nameRequest = { orgId, name: request.name, replacedHardwareId: request.hardwareId };
  return runWithUniqueName(scope, nameRequest, async (transaction, name) => {
    const deviceId = await createDevice(transaction, { ...request, name });
    return deviceId ? { deviceId, deviceName: name, organizationName } : undefined;
  });
}

/** Finds the device that an earlier request with the same `code` and `deviceSecret` created. */
function findEnrollment({ database }: Scope, request: EnrollmentRequest): Promise<Enrollment | undefined> {
  return database
    .selectFrom("enrollmentTokens")
    .innerJoin("devices", "devices.id", "enrollmentTokens.deviceId")
    .innerJoin("organizations", "organizations.id", "devices.orgId")
    .select(["devices.id as deviceId", "devices.name as deviceName", "organizations.name as organizationName"])
    .where("codeHash", "=", hashSecret(request.code))
    .where("secretHash", "=", hashSecret(request.deviceSecret))
    .executeTakeFirst();
}

export function findToken({ database, now }: Scope, code: string): Promise<KnownToken | undefined> {
  return database
    .selectFrom("enrollmentTokens")
    .innerJoin("organizations", "organizations.id", "enrollmentTokens.orgId")
    .select(["orgId", "organizations.name as organizationName", buildOpenTokenCondition(now).as("isOpen")])
    .where("codeHash", "=", hashSecret(code))
    .executeTakeFirst();
}

/** Returns undefined if `token` is revoked, expired or was used with another `deviceSecret`. */
export async function enrollDevice(
  scope: Scope,
  token: KnownToken,
  request: EnrollmentRequest,
): Promise<Enrollment | undefined> {
  const enrollment = token.isOpen ? await enrollWithOpenToken(scope, token, request) : undefined;
  return enrollment ?? findEnrollment(scope, request);
}
