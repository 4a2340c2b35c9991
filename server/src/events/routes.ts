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
  async handle({ context, admin, response }) {
    context.consoleStreams.add(admin, context.eventStreams.open(response));
  },
});

export const eventRoutes = [streamAgentEvents, streamConsoleEvents];
