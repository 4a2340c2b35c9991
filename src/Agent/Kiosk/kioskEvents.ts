import { constraints } from "../../Api/constraints.ts";
import type { Schemas } from "../../Api/types.ts";
import type { FeatureContext } from "../AgentFeature.ts";
import { createUploadQueue } from "../uploadQueue.ts";

const MAX_QUEUED_EVENT_COUNT = 1000;

type KioskEventType = Schemas["KioskEvent"]["type"];

/** `occurredAt` is on the device's clock. */
type StoredEvent = { id: string; type: KioskEventType; occurredAt: number };

export type KioskEventLog = { recordEvent(type: KioskEventType): Promise<void>; flushEvents(): Promise<void> };

/** Keeps exits and re-entries until the server has audited them. */
export function createKioskEventLog(context: FeatureContext): KioskEventLog {
  const { clock, cryptography } = context.services;
  const queue = createUploadQueue<StoredEvent>(context, {
    name: "kioskEvents",
    maxLength: MAX_QUEUED_EVENT_COUNT,
    batchSize: constraints.KioskReport.events.maxItems,
    sendBatch(items) {
      const events = items.map(({ id, type, occurredAt }) => ({
        id,
        type,
        ageMs: Math.max(0, clock.now() - occurredAt),
      }));
      return context.getApi().POST("/agent/kiosk-events", { body: { events } });
    },
  });
  return {
    recordEvent: (type) => queue.addItem({ id: cryptography.createUuid(), type, occurredAt: clock.now() }),
    flushEvents: queue.flushItems,
  };
}
