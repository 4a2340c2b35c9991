import { describe, expect, test } from "vitest";
import { openEventStream } from "../support/eventStream.ts";
import { createAdmin, getCommand, listAuditEntries, requestCommand, updatePolicy } from "../support/factories.ts";
import {
  createControllableDevice,
  createFrame,
  postSessionRequest,
  requestSession,
  startSession,
  TAP,
  viewSession,
} from "../support/sessions.ts";
import { useTestServer } from "../support/testServer.ts";

const server = useTestServer();

const showPrompt = (device, session) => openEventStream(device, `/agent/sessions/${session.id}/events`);

async function listSessionAudit(owner) {
  const entries = (await listAuditEntries(owner)).filter(({ category }) => category === "remote");
  return entries.map(({ action, actorType, detail }) => [action, actorType, detail]);
}

describe("requesting a session", () => {
  test("is refused while the organization's switch is off", async () => {
    const { owner, device } = await createControllableDevice(server);
    await owner.patch("/organization", { remoteControlAllowed: false });

    expect((await postSessionRequest(owner, device)).body.code).toBe("remote_control_off_for_organization");
  });

  test("is refused while the policy's flag is off", async () => {
    const { owner, device, policyId } = await createControllableDevice(server);
    await updatePolicy(owner, { remoteControl: false }, policyId);

    expect((await postSessionRequest(owner, device)).body.code).toBe("remote_control_off_in_policy");
  });

  test("is refused without the accessibility capability", async () => {
    const { owner, device } = await createControllableDevice(server);
    await device.checkIn({ capabilities: ["deviceAdmin"] });

    expect((await postSessionRequest(owner, device)).body.code).toBe("needs_accessibility");
  });

  test("is impossible through the command route", async () => {
    const { owner, device } = await createControllableDevice(server);

    expect((await requestCommand(owner, device, "startSession")).body.code).toBe("invalid_request");
  });

  test("sends the device a command that names the administrator", async () => {
    const { owner, device } = await createControllableDevice(server);

    const { id } = await requestSession(owner, device);

    expect((await device.checkIn()).commands).toMatchObject([
      { id, type: "startSession", payload: { adminEmail: owner.email } },
    ]);
  });

  test("admits one of two concurrent requests for a device", async () => {
    const { owner, device } = await createControllableDevice(server);
    const admin = await createAdmin(owner);

    const responses = await Promise.all([postSessionRequest(owner, device), postSessionRequest(admin, device)]);

    expect(responses.map(({ body }) => body.code ?? body.state).sort()).toEqual(["requested", "session_in_progress"]);
  });

  test("returns the same session for a repeated request", async () => {
    const { owner, device } = await createControllableDevice(server);
    const session = await requestSession(owner, device);

    expect((await postSessionRequest(owner, device, session.id)).body).toEqual(session);
  });

  test("succeeds again after the previous session was abandoned", async () => {
    const { owner, device } = await createControllableDevice(server);
    await startSession(owner, device);
    server.advanceClock({ seconds: 20 });

    expect((await requestSession(owner, device)).state).toBe("requested");
  });
});

describe("before consent", () => {
  test("refuses a frame", async () => {
    const { owner, device } = await createControllableDevice(server);
    const { id } = await requestSession(owner, device);

    expect((await device.post(`/sessions/${id}/frame`, createFrame())).body.code).toBe("session_not_active");
  });

  test("refuses input", async () => {
    const { owner, device } = await createControllableDevice(server);
    const { id } = await requestSession(owner, device);

    expect((await owner.post(`/sessions/${id}/events`, TAP)).body.code).toBe("session_not_active");
  });

  test("counts the 60 s from the moment that the prompt appears", async () => {
    const { owner, device } = await createControllableDevice(server);
    const session = await requestSession(owner, device);
    server.advanceClock({ seconds: 15 });

    await showPrompt(device, session);

    expect((await viewSession(owner, session)).remainingMs).toBe(60_000);
  });

  test("times out after 60 s without an answer", async () => {
    const { owner, device } = await createControllableDevice(server);
    const session = await requestSession(owner, device);
    await showPrompt(device, session);

    server.advanceClock({ seconds: 60 });

    expect(await viewSession(owner, session)).toMatchObject({ state: "timedOut", endReason: "noAnswer" });
  });

  test("refuses consent that comes after the deadline", async () => {
    const { owner, device } = await createControllableDevice(server);
    const { id } = await requestSession(owner, device);
    server.advanceClock({ seconds: 60 });

    expect((await device.post(`/agent/sessions/${id}/consent`)).body.code).toBe("session_not_active");
  });

  test("cancels the command of a device that misses the deadline", async () => {
    const { owner, device } = await createControllableDevice(server);
    const session = await requestSession(owner, device);
    server.advanceClock({ seconds: 60 });

    await server.runJobs();

    expect((await getCommand(owner, session)).state).toBe("cancelled");
  });

  test("ends the request when its command is cancelled", async () => {
    const { owner, device } = await createControllableDevice(server);
    const session = await requestSession(owner, device);

    await owner.post(`/commands/${session.id}/cancel`).expect(200);

    expect(await viewSession(owner, session)).toMatchObject({ state: "ended", endReason: "endedByAdmin" });
  });

  test("ends the request when its command fails", async () => {
    const { owner, device } = await createControllableDevice(server);
    const session = await requestSession(owner, device);

    await device.report(session, "failed", { errorCode: "interrupted" });

    expect(await viewSession(owner, session)).toMatchObject({ state: "ended", endReason: "deviceFailed" });
  });
});

describe("the audit log", () => {
  test("records a denial", async () => {
    const { owner, device } = await createControllableDevice(server);
    const { id } = await requestSession(owner, device);

    await device.post(`/agent/sessions/${id}/end`, { reason: "denied" }).expect(204);

    expect(await listSessionAudit(owner)).toEqual([
      ["session.requested", "admin", ""],
      ["session.denied", "device", ""],
    ]);
  });

  test("records a request that never reached the device", async () => {
    const { owner, device } = await createControllableDevice(server);
    await requestSession(owner, device);
    server.advanceClock({ seconds: 60 });

    await server.runJobs();

    expect((await listSessionAudit(owner)).at(-1)).toEqual(["session.timedOut", "system", "deviceUnreachable"]);
  });

  test("records the request, the consent and one end with its duration", async () => {
    const { owner, device } = await createControllableDevice(server);
    const session = await startSession(owner, device);
    await device.report(session, "succeeded");
    server.advanceClock({ seconds: 12 });

    await Promise.all([owner.post(`/sessions/${session.id}/end`), owner.post(`/sessions/${session.id}/end`)]);

    expect(await listSessionAudit(owner)).toEqual([
      ["session.requested", "admin", ""],
      ["session.allowed", "device", ""],
      ["session.ended", "admin", "endedByAdmin,12"],
    ]);
  });
});
