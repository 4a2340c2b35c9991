import { defineRoute } from "../http/route.ts";
import { idParamsSchema } from "../http/validation.ts";
import { recordConsent, recordPrompt, requestSession } from "./consent.ts";
import { endSession } from "./ending.ts";
import { getSession, convertToSessionView } from "./queries.ts";
import { sendControlInput, storeFrame, viewSession } from "./relay.ts";
import {
  controlInputSchema,
  controlQuerySchema,
  frameReceiptSchema,
  frameSchema,
  MAX_FRAME_BODY_BYTES,
  sessionEndReportSchema,
  sessionQuerySchema,
  sessionRequestSchema,
  sessionSchema,
} from "./schemas.ts";

const postSession = defineRoute({
  method: "post",
  path: "/devices/:id/sessions",
  operationId: "requestSession",
  summary: "Asks the device user for a remote session",
  access: "admin",
  params: idParamsSchema,
  body: sessionRequestSchema,
  result: sessionSchema,
  handle: async ({ scope, admin, params, body }) =>
    convertToSessionView(await requestSession(scope, admin, params.id, body.id), scope.now),
});

const getSessionView = defineRoute({
  method: "get",
  path: "/sessions/:id",
  operationId: "viewSession",
  summary: "Returns the caller's session with its latest frame; a session that is not polled ends",
  access: "admin",
  params: idParamsSchema,
  query: sessionQuerySchema,
  result: sessionSchema,
  handle: ({ scope, admin, params, query }) =>
    viewSession(scope, { id: params.id, adminId: admin.id }, query.afterSequence),
});

const postControlInput = defineRoute({
  method: "post",
  path: "/sessions/:id/events",
  operationId: "sendControlInput",
  summary: "Forwards a tap, a swipe or a navigation key to the device",
  access: "admin",
  params: idParamsSchema,
  query: controlQuerySchema,
  body: controlInputSchema,
  handle: ({ scope, admin, params, query, body }) =>
    sendControlInput(scope, { id: params.id, adminId: admin.id }, body, query.viewedAt),
});

const postEnd = defineRoute({
  method: "post",
  path: "/sessions/:id/end",
  operationId: "endSession",
  summary: "Ends the caller's session or withdraws its request",
  access: "admin",
  params: idParamsSchema,
  result: sessionSchema,
  async handle({ scope, admin, params }) {
    const key = { id: params.id, adminId: admin.id };
    const { id } = await getSession(scope, key);
    await endSession(scope, id, "endedByAdmin", admin);
    return convertToSessionView(await getSession(scope, key), scope.now);
  },
});

const streamSessionEvents = defineRoute({
  method: "get",
  path: "/agent/sessions/:id/events",
  operationId: "streamSessionEvents",
  summary: 'Starts the consent countdown, then sends "control" (ControlEvent) events and a final "end"',
  access: "device",
  params: idParamsSchema,
  rawResultType: "text/event-stream",
  async handle({ context, scope, device, params, response }) {
    await recordPrompt(scope, { id: params.id, deviceId: device.id });
    context.sessionStreams.add(params.id, context.eventStreams.open(response));
  },
});

const postConsent = defineRoute({
  method: "post",
  path: "/agent/sessions/:id/consent",
  operationId: "allowSession",
  summary: "Reports that the device user has allowed the session",
  access: "device",
  params: idParamsSchema,
  handle: ({ scope, device, params }) => recordConsent(scope, { id: params.id, deviceId: device.id }),
});

const postFrame = defineRoute({
  method: "post",
  path: "/sessions/:id/frame",
  operationId: "storeFrame",
  summary: "Replaces the latest frame of the calling device's active session",
  access: "device",
  params: idParamsSchema,
  body: frameSchema,
  maxBodyBytes: MAX_FRAME_BODY_BYTES,
  result: frameReceiptSchema,
  async handle({ scope, device, params, body }) {
    await storeFrame(scope, { id: params.id, deviceId: device.id }, body);
    return { receivedAt: scope.now.getTime() };
  },
});

const postEndReport = defineRoute({
  method: "post",
  path: "/agent/sessions/:id/end",
  operationId: "reportSessionEnd",
  summary: "Reports that the session was denied or has ended on the device",
  access: "device",
  params: idParamsSchema,
  body: sessionEndReportSchema,
  async handle({ scope, device, params, body }) {
    const { id } = await getSession(scope, { id: params.id, deviceId: device.id });
    await endSession(scope, id, body.reason, "device");
  },
});

export const sessionRoutes = [
  postSession,
  getSessionView,
  postControlInput,
  postEnd,
  streamSessionEvents,
  postConsent,
  postFrame,
  postEndReport,
];
