import type { Scope } from "../database/scope.ts";
import { publishDeviceChanges } from "../devices/changes.ts";
import type { CommandSummary } from "./queries.ts";

/** Tells consoles that the commands changed. */
export function publishCommandChanges(scope: Scope, commands: CommandSummary[]): void {
  for (const [orgId, organizationCommands] of Map.groupBy(commands, (command) => command.orgId)) {
    publishDeviceChanges(
      scope,
      orgId,
      "commands",
      organizationCommands.map(({ deviceId }) => deviceId),
    );
  }
  for (const { id, orgId, deviceId, adminId, isInteractive, type, state } of commands) {
    if (isInteractive && adminId) {
      scope.publish({ kind: "command", orgId, adminId, event: { id, deviceId, type, state } });
    }
    // A wipe's state is part of the device's detail.
    if (type === "wipe") scope.publish({ kind: "change", orgId, topic: "devices", deviceId });
  }
}
