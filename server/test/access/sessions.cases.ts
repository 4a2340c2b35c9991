import { randomUUID } from "node:crypto";
import { updatePolicy } from "../support/factories.ts";
import { createFrame, requestSession, startSession, TAP } from "../support/sessions.ts";

async function allowRemoteControl(owner) {
  await owner.patch("/organization", { remoteControlAllowed: true }).expect(200);
  await updatePolicy(owner, { remoteControl: true });
}

function createCase(createSession, body?) {
  return async ({ owner, device }) => {
    await allowRemoteControl(owner);
    return { params: await createSession(owner, device), body };
  };
}

/** The stream of a session stays open until the session ends, so its isolation is tested in sessions/relay.test.ts. */
export const unscopedOperations = ["streamSessionEvents"];

export const cases = {
  async requestSession({ owner, device }) {
    await allowRemoteControl(owner);
    return { params: device, body: { id: randomUUID() } };
  },
  viewSession: createCase(startSession),
  sendControlInput: createCase(startSession, TAP),
  endSession: createCase(startSession),
  allowSession: createCase(requestSession),
  storeFrame: createCase(startSession, createFrame()),
  reportSessionEnd: createCase(requestSession, { reason: "denied" }),
};
