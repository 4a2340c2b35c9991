import { ADMIN_ID } from "../fixtures.ts";
import { defineRoute, findById } from "../route.ts";

export const sessionRoutes = [
  defineRoute("post", "/devices/{id}/sessions", ({ standIn, params, body }) => {
    standIn.state.sessions.unshift({
      id: body.id,
      deviceId: params.id,
      adminId: ADMIN_ID,
      state: "requested",
      endReason: null,
      promptedAt: null,
      startedAt: null,
      endedAt: null,
      viewedAt: Date.parse(standIn.getTimestamp()),
      remainingMs: 60_000,
      frame: null,
    });
    return findById(standIn.state.sessions, body.id);
  }),
  defineRoute("get", "/sessions/{id}", ({ standIn, params, query }) => {
    const session = findById(standIn.state.sessions, params.id);
    const hasNewerFrame = session.frame !== null && session.frame.sequence > Number(query.afterSequence ?? 0);
    return { ...session, frame: hasNewerFrame ? session.frame : null };
  }),
  defineRoute("post", "/sessions/{id}/events", () => undefined),
  defineRoute("post", "/sessions/{id}/end", ({ standIn, params }) => {
    const end = { state: "ended", endReason: "endedByAdmin", endedAt: standIn.getTimestamp(), frame: null } as const;
    return Object.assign(findById(standIn.state.sessions, params.id), end);
  }),
];
