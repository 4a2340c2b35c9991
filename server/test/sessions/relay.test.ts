import { pino } from "pino";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { startServer } from "../../src/server.ts";
import { openEventStream } from "../support/eventStream.ts";
import { createAdmin, createDevice, createPolicy, sendCommand, updatePolicy } from "../support/factories.ts";
import { createControllableDevice, createFrame, startSession, TAP, viewSession } from "../support/sessions.ts";
import { createClient, useTestServer } from "../support/testServer.ts";

const server = useTestServer();
let owner, admin, device, policyId, session;

beforeEach(async () => {
  ({ owner, device, policyId } = await createControllableDevice(server));
  admin = await createAdmin(owner);
  session = await startSession(admin, device);
});

const postFrame = (frame = createFrame()) => device.post(`/sessions/${session.id}/frame`, frame);
const postInput = (input = TAP) => admin.post(`/sessions/${session.id}/events`, input);
const openStream = (url?) => openEventStream(device, `/agent/sessions/${session.id}/events`, url);
const readSessionRow = () =>
  server.database.selectFrom("sessions").selectAll().where("id", "=", session.id).executeTakeFirstOrThrow();

async function startSecondProcess() {
  const options = { clock: server.context.clock, logger: pino({ enabled: false }) };
  const secondProcess = await startServer(server.context.config, options);
  onTestFinished(() => secondProcess.stop());
  return secondProcess;
}

describe("frames", () => {
  test("the console gets the latest one", async () => {
    await postFrame(createFrame("first"));
    server.advanceClock({ seconds: 0.5 });
    await postFrame(createFrame("second"));

    expect((await viewSession(admin, session)).frame).toEqual({ ...createFrame("second"), sequence: 2 });
  });

  test("an unchanged screen is not sent to the console again", async () => {
    await postFrame();
    server.advanceClock({ seconds: 0.5 });
    await postFrame();

    expect((await viewSession(admin, session, 1)).frame).toBeNull();
  });

  test("a frame above the rate limit is dropped", async () => {
    await postFrame(createFrame("first"));
    await postFrame(createFrame("second"));

    expect((await viewSession(admin, session)).frame).toMatchObject(createFrame("first"));
  });

  test("a protected screen replaces the previous image", async () => {
    await postFrame();
    server.advanceClock({ seconds: 0.5 });
    await postFrame({ ...createFrame(), jpegBase64: null });

    expect((await viewSession(admin, session)).frame).toMatchObject({ jpegBase64: null, sequence: 2 });
  });

  test("content that is not a JPEG image is refused", async () => {
    const { body } = await postFrame({ ...createFrame(), jpegBase64: btoa("<svg></svg>") });

    expect(body.detail).toBe("jpegBase64: must be a JPEG image");
  });

  test("an oversized frame is refused", async () => {
    expect((await postFrame(createFrame("x".repeat(800_000)))).body.code).toBe("payload_too_large");
  });

  test("another process can read them", async () => {
    const { url } = await startSecondProcess();
    await postFrame();

    expect((await viewSession(createClient(url, admin.token), session)).frame).toMatchObject(createFrame());
  });

  test("no other administrator can read them, not even the owner", async () => {
    expect((await owner.get(`/sessions/${session.id}`)).body.code).toBe("not_found");
  });

  test("the last one is deleted at the end", async () => {
    await postFrame();

    await admin.post(`/sessions/${session.id}/end`).expect(200);

    const frames = server.database.selectFrom("sessionFrames").selectAll().where("sessionId", "=", session.id);
    expect(await frames.execute()).toEqual([]);
  });
});

describe("control events", () => {
  test("reach an agent that is connected to another process", async () => {
    const stream = await openStream((await startSecondProcess()).url);

    await postInput().expect(204);

    expect(await stream.readEvent("control")).toEqual({ sequence: 1, sentAt: expect.any(Number), input: TAP });
  });

  test("are not replayed to a stream that opens later", async () => {
    await postInput();
    const stream = await openStream();

    await postInput({ type: "key", key: "home" });

    expect(await stream.readEvent("control")).toMatchObject({ sequence: 2, input: { type: "key", key: "home" } });
  });

  test("are accepted 5 s after the view on which they were made", async () => {
    const { viewedAt } = await viewSession(admin, session);
    server.advanceClock({ seconds: 5 });

    expect((await postInput().query({ viewedAt })).status).toBe(204);
  });

  test("are refused 6 s after the view on which they were made, although the console polls", async () => {
    const { viewedAt } = await viewSession(admin, session);
    server.advanceClock({ seconds: 6 });
    await viewSession(admin, session);

    expect((await postInput().query({ viewedAt })).body.code).toBe("input_expired");
  });

  test("cannot be read by another device", async () => {
    const otherDevice = await createDevice(owner);

    expect((await otherDevice.get(`/agent/sessions/${session.id}/events`)).body.code).toBe("not_found");
  });

  test("a point outside the screen is refused", async () => {
    expect((await postInput({ ...TAP, point: { x: 1.2, y: 0 } })).body.code).toBe("invalid_request");
  });

  test("are refused after the device user has stopped the session", async () => {
    await device.post(`/agent/sessions/${session.id}/end`, { reason: "stoppedByUser" }).expect(204);

    expect((await postInput()).body.code).toBe("session_not_active");
  });
});

describe("the end of a session", () => {
  test("is sent on the agent's stream", async () => {
    const stream = await openStream();

    await admin.post(`/sessions/${session.id}/end`);

    expect(await stream.readEvent("end")).toEqual({});
  });

  test.each([
    [
      "the switch is turned off",
      "offForOrganization",
      () => owner.patch("/organization", { remoteControlAllowed: false }),
    ],
    ["the policy's flag is turned off", "offInPolicy", () => updatePolicy(owner, { remoteControl: false }, policyId)],
    [
      "a policy without the flag is assigned",
      "offInPolicy",
      async () => owner.patch(`/devices/${device.id}`, { policyId: (await createPolicy(owner)).id }),
    ],
    ["accessibility is turned off", "accessibilityOff", () => device.checkIn({ capabilities: ["deviceAdmin"] })],
    ["its administrator is removed", "adminRemoved", () => owner.delete(`/admins/${admin.id}`)],
    ["a wipe is sent", "deviceUnmanaged", () => sendCommand(owner, device, "wipe")],
    ["the device is retired", "deviceUnmanaged", () => owner.post(`/devices/${device.id}/retire`)],
  ])("comes when %s", async (_, endReason, withdraw) => {
    await withdraw();

    await server.runJobs();

    expect(await readSessionRow()).toMatchObject({ state: "ended", endReason });
  });

  test("precedes the next input after a withdrawal", async () => {
    await owner.patch("/organization", { remoteControlAllowed: false });

    expect((await postInput()).body.code).toBe("session_not_active");
  });

  test("comes after 20 s without a frame", async () => {
    server.advanceClock({ seconds: 10 });
    await viewSession(admin, session);
    server.advanceClock({ seconds: 10 });

    expect(await viewSession(admin, session)).toMatchObject({ state: "ended", endReason: "deviceUnreachable" });
  });

  test("comes after 20 s without a poll from the console", async () => {
    server.advanceClock({ seconds: 10 });
    await postFrame();
    server.advanceClock({ seconds: 10 });

    await postFrame().expect(409);

    expect((await readSessionRow()).endReason).toBe("consoleUnreachable");
  });

  test("comes after 30 minutes, although both sides are reachable", async () => {
    for (let elapsedSec = 18; elapsedSec < 30 * 60; elapsedSec += 18) {
      server.advanceClock({ seconds: 18 });
      await Promise.all([postFrame().expect(200), viewSession(admin, session)]);
    }
    server.advanceClock({ seconds: 18 });

    expect(await viewSession(admin, session)).toMatchObject({ state: "ended", endReason: "timeLimit" });
  });
});
