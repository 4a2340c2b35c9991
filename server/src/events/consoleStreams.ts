import type { Admin } from "../auth/principals.ts";
import { createChangeCoalescer } from "./changeCoalescer.ts";
import type { EventBus } from "./eventBus.ts";
import type { EventStream } from "./eventStreams.ts";
import type { BusMessage, Change } from "./messages.ts";

type Subscriber = { admin: Admin; stream: EventStream; addChange(change: Change): void };

export type ConsoleStreams = { add(admin: Admin, stream: EventStream): void };

function forwardMessage(message: BusMessage, { admin, stream, addChange }: Subscriber): void {
  if (message.kind === "change" && message.orgId === admin.orgId) addChange(message);
  if (message.kind === "command" && message.adminId === admin.id) stream.send("command", message.event);
  if (message.kind === "geofenceAlert" && message.orgId === admin.orgId) stream.send("geofenceAlert", message.event);
  if (message.kind === "disconnectToken" && message.tokenHash === admin.tokenHash) stream.close();
}

/** Holds the streams of the consoles that are connected to this process. */
export function createConsoleStreams(eventBus: EventBus): ConsoleStreams {
  const subscribers = new Set<Subscriber>();

  eventBus.onMessage((message) => {
    for (const subscriber of subscribers) forwardMessage(message, subscriber);
  });

  return {
    add(admin, stream) {
      const addChange = createChangeCoalescer((changes) => stream.send("change", { changes }));
      const subscriber = { admin, stream, addChange };
      subscribers.add(subscriber);
      stream.onClose(() => subscribers.delete(subscriber));
    },
  };
}
