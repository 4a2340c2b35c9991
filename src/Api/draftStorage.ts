import type { KeyValueStorage } from "../Services/KeyValueStorage.ts";
import { createStoredRecord } from "./storedRecord.ts";

/** A key of the secure storage, because a draft can hold a managed configuration or the hash of a short exit PIN. */
export const DRAFTS_KEY = "console.drafts";

/** The route that reopens an editor with its unsaved edits. */
export type Draft = { name: string; params: object | undefined };

/** By administrator ID. */
const storedDrafts = createStoredRecord<Draft[]>(DRAFTS_KEY);

export const removeAllDrafts = storedDrafts.remove;

export async function storeDraft(secureStorage: KeyValueStorage, adminId: string, draft: Draft): Promise<void> {
  await storedDrafts.update(secureStorage, (drafts) => ({ ...drafts, [adminId]: [...(drafts[adminId] ?? []), draft] }));
}

/** Removes the drafts of `adminId` from `secureStorage` and returns them, oldest first. */
export async function takeDrafts(secureStorage: KeyValueStorage, adminId: string): Promise<Draft[]> {
  const previousDrafts = await storedDrafts.update(secureStorage, (drafts) => {
    const { [adminId]: ownDrafts, ...otherDrafts } = drafts;
    return ownDrafts ? otherDrafts : drafts;
  });
  return previousDrafts[adminId] ?? [];
}
