import type { Schemas } from "../../Api/types.ts";
import type { PersistedStore } from "../persistedStore.ts";

export type CommandReport = Schemas["CommandReport"];

/**
 * - `received`: has not executed, though the server may already have it as running.
 * - `started`: may have executed, so it must not execute again.
 * - `finished`: its report waits for the server's acknowledgement.
 */
export type JournalEntry = { id: string; type: string } & (
  { phase: "received" | "started" } | { phase: "finished"; report: CommandReport; isTransient: boolean }
);

export type JournalState = { entries: JournalEntry[] };

export type Journal = {
  listEntries(): JournalEntry[];
  findEntry(commandId: string): JournalEntry | undefined;
  /** Adds or replaces a command's entry and resolves when it is stored. */
  saveEntry(entry: JournalEntry): Promise<void>;
  removeEntries(commandIds: string[]): Promise<void>;
};

/** A transient result is not stored, so after a restart its command counts as interrupted. */
export function selectStoredJournal({ entries }: JournalState): JournalState {
  return {
    entries: entries.map((entry) =>
      entry.phase === "finished" && entry.isTransient ? { id: entry.id, type: entry.type, phase: "started" } : entry,
    ),
  };
}

export function createJournal(store: PersistedStore<JournalState>): Journal {
  const listEntries = (): JournalEntry[] => store.getState().entries;
  const listOtherEntries = (commandIds: string[]): JournalEntry[] =>
    listEntries().filter(({ id }) => !commandIds.includes(id));

  return {
    listEntries,
    findEntry: (commandId) => listEntries().find(({ id }) => id === commandId),
    saveEntry: (entry) => store.save({ entries: [...listOtherEntries([entry.id]), entry] }),
    async removeEntries(commandIds) {
      if (commandIds.length > 0) await store.save({ entries: listOtherEntries(commandIds) });
    },
  };
}
