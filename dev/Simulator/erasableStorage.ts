import { createSerialExecutor } from "../../src/Model/serialExecutor.ts";
import type { KeyValueStorage } from "../../src/Services/KeyValueStorage.ts";

export type ErasableStorage = KeyValueStorage & { erase(): Promise<void> };

/** Keeps its items in `backingStorage` under `prefix`, with an index of their keys so that a wipe can find them. */
export function createErasableStorage(backingStorage: KeyValueStorage, prefix: string): ErasableStorage {
  const indexKey = `${prefix}-index`;
  const runSerially = createSerialExecutor();

  async function readKeys(): Promise<string[]> {
    return JSON.parse((await backingStorage.getItem(indexKey)) ?? "[]") as string[];
  }

  return {
    getItem: (key) => runSerially(() => backingStorage.getItem(`${prefix}.${key}`)),
    setItem: (key, value) =>
      runSerially(async () => {
        const keys = await readKeys();
        if (!keys.includes(key)) await backingStorage.setItem(indexKey, JSON.stringify([...keys, key]));
        await backingStorage.setItem(`${prefix}.${key}`, value);
      }),
    removeItem: (key) => runSerially(() => backingStorage.removeItem(`${prefix}.${key}`)),
    erase: () =>
      runSerially(async () => {
        for (const key of await readKeys()) await backingStorage.removeItem(`${prefix}.${key}`);
        await backingStorage.removeItem(indexKey);
      }),
  };
}
