import type { Scope } from "../database/scope.ts";
import { MAX_DEVICES_PER_TOPIC } from "../events/changeCoalescer.ts";
import type { Topic } from "../events/messages.ts";

/** Tells the organization's consoles that `topic` changed for these devices. */
export function publishDeviceChanges(scope: Scope, orgId: string, topic: Topic, deviceIds: string[]): void {
  if (deviceIds.length > MAX_DEVICES_PER_TOPIC) scope.publish({ kind: "change", orgId, topic });
  else for (const deviceId of deviceIds) scope.publish({ kind: "change", orgId, topic, deviceId });
}
