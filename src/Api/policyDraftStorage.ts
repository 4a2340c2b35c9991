import { createSerialExecutor } from "../Model/serialExecutor.ts";
import type { KeyValueStorage } from "../Services/KeyValueStorage.ts";
import type { Schemas } from "./types.ts";

/** A key of the secure storage, because a draft can hold the hash of a short exit PIN. */
export const POLICY_DRAFTS_KEY = "console.policyDrafts";

/** The content of a policy editor at the moment that the server rejected the session. */
export type InterruptedDraft<Base = Schemas["PolicyDetail"] | null> = {
  /** The saved version that the draft started from; null for a new policy. */
  base: Base;
  values: Schemas["PolicyInput"];
};

/** An interrupted draft of a saved policy. */
export type RestoredDraft = InterruptedDraft<Schemas["PolicyDetail"]>;

type DraftsByAdminId = Record<string, InterruptedDraft[]>;

/** Each update reads the value that it replaces, and several open editors store their drafts at once. */
const runSerially = createSerialExecutor();

async function readDrafts(secureStorage: KeyValueStorage): Promise<DraftsByAdminId> {
  return JSON.parse((await secureStorage.getItem(POLICY_DRAFTS_KEY)) ?? "{}") as DraftsByAdminId;
}

export function storeDraft(secureStorage: KeyValueStorage, adminId: string, draft: InterruptedDraft): Promise<void> {
  return runSerially(async () => {
    const drafts = await readDrafts(secureStorage);
    drafts[adminId] = [...(drafts[adminId] ?? []), draft];
    await secureStorage.setItem(POLICY_DRAFTS_KEY, JSON.stringify(drafts));
  });
}

/** Removes the drafts of `adminId` from `secureStorage` and returns them, oldest first. */
export function takeDrafts(secureStorage: KeyValueStorage, adminId: string): Promise<InterruptedDraft[]> {
  return runSerially(async () => {
    const { [adminId]: ownDrafts = [], ...otherDrafts } = await readDrafts(secureStorage);
    if (ownDrafts.length > 0) await secureStorage.setItem(POLICY_DRAFTS_KEY, JSON.stringify(otherDrafts));
    return ownDrafts;
  });
}
