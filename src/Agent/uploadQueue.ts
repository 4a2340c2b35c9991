import { createSerialExecutor } from "../Model/serialExecutor.ts";
import type { FeatureContext } from "./AgentFeature.ts";
import { isPermanentRefusal, logFailure } from "./errors.ts";

export type UploadQueueOptions<Item> = {
  /** Names the queue's store. */
  name: string;
  /** Bounds the storage that a long time offline can take; the oldest items are dropped first. */
  maxLength: number;
  batchSize: number;
  /** A batch is sent again when its response is lost, so the server must tolerate duplicates. */
  sendBatch(items: Item[]): Promise<unknown>;
};

export type UploadQueue<Item> = {
  /** Resolves when `item` is stored, and sends it in the background. */
  addItem(item: Item): Promise<void>;
  /** Sends the stored items in order. A feature calls this from `onSync`. */
  flushItems(): Promise<void>;
};

/** Holds what a feature records while offline, across restarts, until the server has it. */
export function createUploadQueue<Item extends object>(
  context: Pick<FeatureContext, "createStore" | "runInBackground">,
  { name, maxLength, batchSize, sendBatch }: UploadQueueOptions<Item>,
): UploadQueue<Item> {
  const store = context.createStore<{ items: Item[] }>(name, { items: [] });
  const runSerially = createSerialExecutor();

  async function sendAllBatches(): Promise<void> {
    while (store.getState().items.length > 0) {
      const batch = store.getState().items.slice(0, batchSize);
      await sendBatch(batch).catch((error: unknown) => {
        if (!isPermanentRefusal(error)) throw error;
        logFailure(error);
      });
      await store.save({ items: store.getState().items.filter((item) => !batch.includes(item)) });
    }
  }

  const flushItems = (): Promise<void> => runSerially(sendAllBatches);

  return {
    async addItem(item) {
      await store.save({ items: [...store.getState().items, item].slice(-maxLength) });
      context.runInBackground(flushItems);
    },
    flushItems,
  };
}
