import { z } from "zod";
import type { Scope } from "../database/scope.ts";
import { fetchPage, type Page, type PageQuery } from "../http/pagination.ts";
import type { PolicyRow } from "./queries.ts";
import { policySettingsSchema, type PolicySettings, type PolicyVersion } from "./schemas.ts";

type Author = { orgId: string; email: string };

/** Restricts nothing that needs `deviceOwner`, so that an ordinary phone starts compliant. */
export const DEFAULT_POLICY_SETTINGS: PolicySettings = {
  name: "Default policy",
  passcodeMinLength: 0,
  cameraAllowed: true,
  usbTransferAllowed: true,
  lockTimeoutSec: 300,
  maxPatchAgeDays: 0,
  kioskMode: "off",
  kioskPackages: [],
  locationIntervalMin: 0,
  remoteControl: false,
  geofenceIds: [],
};

/** Stores a copy of `policy` for its history. Parsing removes the PIN hash. */
export async function recordPolicyVersion(
  { database, now }: Scope,
  author: Author,
  policy: PolicyRow,
  isPinChanged: boolean,
): Promise<void> {
  await database
    .insertInto("policyVersions")
    .values({
      policyId: policy.id,
      version: policy.version,
      settings: policySettingsSchema.parse(policy),
      isPinChanged,
      authorEmail: author.email,
      createdAt: now,
    })
    .execute();
}

export async function insertPolicy(
  transaction: Scope,
  author: Author,
  settings: PolicySettings,
  kioskExitPinHash: string | null,
): Promise<PolicyRow> {
  const { database, now } = transaction;
  const policy = await database
    .insertInto("policies")
    .values({ ...settings, orgId: author.orgId, version: 1, kioskExitPinHash, createdAt: now, updatedAt: now })
    .returningAll()
    .executeTakeFirstOrThrow();
  await recordPolicyVersion(transaction, author, policy, kioskExitPinHash !== null);
  return policy;
}

/** Newest first. */
export function listPolicyVersions(
  { database }: Scope,
  policy: PolicyRow,
  query: PageQuery,
): Promise<Page<PolicyVersion>> {
  const selection = database.selectFrom("policyVersions").selectAll().where("policyId", "=", policy.id);
  return fetchPage(selection, query, { direction: "desc", keySchemas: { version: z.int32() } });
}
