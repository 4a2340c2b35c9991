import { createSerialExecutor } from "../Model/serialExecutor.ts";
import type { KeyValueStorage } from "../Services/KeyValueStorage.ts";

/** A JSON object under one storage key. Its changes run in call order, because each reads the value that it replaces. */
export type StoredRecord<Value> = {
  read(storage: KeyValueStorage): Promise<Record<string, Value>>;
  /** Stores the result of `change`, unless that is the same object, and returns the previous record. */
  update(
    storage: KeyValueStorage,
    change: (record: Record<string, Value>) => Record<string, Value>,
  ): Promise<Record<string, Value>>;
  remove(storage: KeyValueStorage): Promise<void>;
};

export function createStoredRecord<Value>(key: string): StoredRecord<Value> {
  const runSerially = createSerialExecutor();

  async function read(storage: KeyValueStorage): Promise<Record<string, Value>> {
    return JSON.parse((await storage.getItem(key)) ?? "{}") as Record<string, Value>;
  }

  return {
    read,
    update: (storage, change) =>
      runSerially(async () => {
        const previousRecord = await read(storage);
        const record = change(previousRecord);
        if (record !== previousRecord) await storage.setItem(key, JSON.stringify(record));
        return previousRecord;
      }),
    remove: (storage) => runSerially(() => storage.removeItem(key)),
  };
}
