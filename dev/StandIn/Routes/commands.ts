import type { Command, CommandState } from "../../../src/Api/types.ts";
import { createCommand } from "../fixtures.ts";
import { createPage, defineRoute, findById } from "../route.ts";
import type { StandIn } from "../standIn.ts";

const TIMESTAMP_FIELDS = {
  queued: "createdAt",
  delivered: "deliveredAt",
  running: "startedAt",
  succeeded: "finishedAt",
  failed: "finishedAt",
  expired: "finishedAt",
  cancelled: "finishedAt",
} as const satisfies Record<CommandState, keyof Command>;

/** Moves a command to `update.state`, as a report from its device would, and sends the events. */
export function stepCommand(
  standIn: StandIn,
  commandId: string,
  update: Partial<Command> & Pick<Command, "state">,
): Command {
  const now = standIn.getTimestamp();
  const command = findById(standIn.state.commands, commandId);
  Object.assign(command, { updatedAt: now, [TIMESTAMP_FIELDS[update.state]]: now }, update);
  const { id, deviceId, type, state } = command;
  standIn.publishEvent({ name: "command", id, deviceId, type, state });
  standIn.publishChange("commands", deviceId);
  return command;
}

/** As on the server, an install takes its subject and its package name from the catalog. */
function resolveRequest(standIn: StandIn, request: Partial<Command>): Partial<Command> {
  if (request.type !== "installApp" || !request.payload) return request;
  const { label, packageName } = findById(standIn.state.apps.catalog, request.payload.catalogAppId);
  return { ...request, subject: label, payload: { ...request.payload, packageName } };
}

export const commandRoutes = [
  defineRoute("post", "/devices/{id}/commands", ({ standIn, params, body }) => {
    const { commands } = standIn.state;
    const repeatedCommand = commands.find((command) => command.id === body.id);
    if (repeatedCommand) return repeatedCommand;
    commands.unshift(createCommand({ ...resolveRequest(standIn, body as Partial<Command>), deviceId: params.id }));
    return stepCommand(standIn, body.id, { state: "queued" });
  }),
  defineRoute("get", "/devices/{id}/commands", ({ standIn, params, query }) => {
    const commands = standIn.state.commands.filter((command) => command.deviceId === params.id);
    return createPage(commands, query);
  }),
  defineRoute("get", "/commands/{id}", ({ standIn, params }) => findById(standIn.state.commands, params.id)),
  defineRoute("post", "/commands/{id}/cancel", ({ standIn, params }) =>
    stepCommand(standIn, params.id, { state: "cancelled" }),
  ),
];
