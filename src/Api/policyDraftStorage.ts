import type { KeyValueStorage } from "../Services/KeyValueStorage.ts";
import { createStoredRecord } from "./storedRecord.ts";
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

/** By administrator ID. */
const storedDrafts = createStoredRecord<InterruptedDraft[]>(POLICY_DRAFTS_KEY);

export const removeAllDrafts = storedDrafts.remove;

export async function storeDraft(
  secureStorage: KeyValueStorage,
  adminId: string,
  draft: InterruptedDraft,
): Promise<void> {
  await storedDrafts.update(secureStorage, (drafts) => ({ ...drafts, [adminId]: [...(drafts[adminId] ?? []), draft] }));
}

/** Removes the drafts of `adminId` from `secureStorage` and returns them, oldest first. */
export async function takeDrafts(secureStorage: KeyValueStorage, adminId: string): Promise<InterruptedDraft[]> {
  const previousDrafts = await storedDrafts.update(secureStorage, (drafts) => {
    const { [adminId]: ownDrafts, ...otherDrafts } = drafts;
    return ownDrafts ? otherDrafts : drafts;
  });
  return previousDrafts[adminId] ?? [];
}
