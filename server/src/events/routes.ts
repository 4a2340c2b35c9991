import { isTokenRevoked } from "../auth/authTokens.ts";
import { defineRoute } from "../http/route.ts";

const streamAgentEvents = defineRoute({
  method: "get",
  path: "/agent/events",
  operationId: "streamAgentEvents",
  summary: 'Sends a "sync" event whenever the agent should check in',
  access: "device",
  rawResultType: "text/event-stream",
  async handle({ context, device, response }) {
    context.agentStreams.add(device.id, context.eventStreams.open(response));
  },
});

const streamConsoleEvents = defineRoute({
  method: "get",
  path: "/events",
  operationId: "streamConsoleEvents",
  summary: 'Sends "change" (ChangeEvent) and "command" (CommandEvent) events to a console',
  access: "admin",
  rawResultType: "text/event-stream",
  async handle({ context, scope, admin, response }) {
    const stream = context.eventStreams.open(response);
    context.consoleStreams.add(admin, stream);
    // A revocation between the authentication and the line above found no stream to close.
    if (await isTokenRevoked(scope, admin.tokenHash)) stream.close();
  },
});

export const eventRoutes = [streamAgentEvents, streamConsoleEvents];
