import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { readData } from "../../src/Api/client.ts";
import { setCapability } from "../Simulator/deviceState.ts";
import { dropRequests, server, startEnrolledPhone, waitForState } from "./fixtures.ts";

async function requestSession() {
  const phone = await startEnrolledPhone();
  const { admin } = phone;
  await admin.api.PATCH("/organization", { body: { remoteControlAllowed: true } });
  await admin.updateDefaultPolicy({ remoteControl: true });
  await phone.synchronize();
  const params = { path: { id: randomUUID() } };
  await admin.api.POST("/devices/{id}/sessions", { params: { path: { id: phone.deviceId } }, body: params.path });
  return {
    ...phone,
    params,
    promptStore: phone.getAgent().features.remoteSessions.promptStore,
    viewSession: () => readData(admin.api.GET("/sessions/{id}", { params })),
  };
}

async function showPrompt() {
  const phone = await requestSession();
  await phone.getAgent().synchronize();
  await waitForState(phone.promptStore, ({ prompt }) => prompt !== null);
  return phone;
}

/** Resolves when the server has the first frame. */
async function startSession() {
  const phone = await showPrompt();
  await new Promise<void>((resolve) => {
    phone.intercept(({ summary, send }) => send().finally(() => summary === "frame" && resolve()));
    phone.promptStore.getState().prompt?.answer("allowed");
  });
  return phone;
}

/** Resolves when the next frame is sent. Its request never settles. */
function stallFrameUpload(phone) {
  return new Promise<void>((resolve) => {
    phone.intercept(({ summary, send }) => (summary === "frame" ? new Promise(() => resolve()) : send()));
    phone.clock.advance(500);
  });
}

describe("the consent prompt", () => {
  test("comes to the front and names the administrator", async () => {
    const phone = await showPrompt();

    assert.equal(phone.screen.store.getState().isAppBroughtToFront, true);
    assert.equal(phone.promptStore.getState().prompt?.adminEmail, phone.admin.email);
  });

  test("captures nothing when it is denied", async () => {
    const phone = await showPrompt();

    phone.promptStore.getState().prompt?.answer("denied");
    await phone.waitUntilIdle();

    assert.equal((await phone.viewSession()).state, "denied");
    assert.equal(phone.screen.store.getState().captureCount, 0);
  });

  test("times out after 60 s on the device's own timer", async () => {
    const phone = await showPrompt();

    phone.clock.advance(60_000);
    await phone.waitUntilIdle();

    assert.equal((await phone.viewSession()).state, "timedOut");
    assert.equal(phone.promptStore.getState().prompt, null);
  });

  test("closes and returns to the previous app when the administrator cancels", async () => {
    const phone = await showPrompt();

    await phone.admin.api.POST("/sessions/{id}/end", { params: phone.params });
    await phone.waitUntilIdle();

    assert.equal(phone.promptStore.getState().prompt, null);
    assert.equal(phone.screen.store.getState().isAppBroughtToFront, false);
  });

  test("never appears on a device that connects after the deadline", async (context) => {
    const phone = await requestSession();
    const onPromptChange = context.mock.fn();
    phone.promptStore.subscribe(onPromptChange);
    server.clock.advance(60_000);

    await phone.synchronize();

    assert.equal(onPromptChange.mock.callCount(), 0);
  });
});

describe("an allowed session", () => {
  test("uploads a frame under the banner", async () => {
    const phone = await startSession();

    assert.match(String((await phone.viewSession()).frame?.jpegBase64), /^\/9j\//);
    assert.equal(phone.screen.store.getState().isBannerVisible, true);
  });

  test("waits 500 ms before the next frame", async () => {
    const phone = await startSession();

    phone.clock.advance(499);
    await phone.viewSession();
    assert.equal(phone.screen.store.getState().captureCount, 1);

    phone.clock.advance(1);
    await waitForState(phone.screen.store, ({ captureCount }) => captureCount === 2);
  });

  test("presses the key that the administrator sends", async () => {
    const phone = await startSession();

    const body = { type: "key", key: "recents" } as const;
    await phone.admin.api.POST("/sessions/{id}/events", { params: phone.params, body });
    await waitForState(phone.screen.store, ({ desktop }) => desktop.view !== "home");

    assert.equal(phone.screen.store.getState().desktop.view, "recents");
  });

  test("drops input that reaches the device 6 s after the server sent it", async (context) => {
    const phone = await startSession();
    const pressKey = context.mock.method(phone.services.screenSharing, "pressKey");
    const sendKey = (key) =>
      phone.admin.api.POST("/sessions/{id}/events", { params: phone.params, body: { type: "key", key } });
    await stallFrameUpload(phone);

    phone.clock.advance(6_000);
    await sendKey("back");
    server.clock.advance(6_000);
    await sendKey("recents");
    await waitForState(phone.screen.store, ({ desktop }) => desktop.view === "recents");

    assert.deepEqual(
      pressKey.mock.calls.map((call) => call.arguments[0]),
      ["recents"],
    );
  });

  test("ends when the device user presses Stop", async () => {
    const phone = await startSession();

    phone.screen.pressStop();
    await phone.waitUntilIdle();

    assert.equal((await phone.viewSession()).endReason, "stoppedByUser");
  });

  test("ends when a frame cannot be delivered", async () => {
    const phone = await startSession();
    phone.intercept(dropRequests("frame"));

    phone.clock.advance(500);
    await phone.waitUntilIdle();

    assert.equal((await phone.viewSession()).endReason, "deviceUnreachable");
  });

  test("removes the banner when the device goes offline", async () => {
    const phone = await startSession();

    phone.store.setState({ isOnline: false });
    await phone.waitUntilIdle();

    assert.equal(phone.screen.store.getState().isBannerVisible, false);
  });

  test("ends when the accessibility service is turned off", async () => {
    const phone = await startSession();

    setCapability(phone.store, "accessibility", false);
    await phone.waitUntilIdle();

    assert.equal((await phone.viewSession()).endReason, "accessibilityOff");
  });
});

test("the agent asks for the accessibility service once the policy allows remote control", async () => {
  const phone = await startEnrolledPhone({ state: { capabilities: ["notifications", "deviceAdmin"] } });
  await phone.getAgent().finishSetup();

  await phone.admin.updateDefaultPolicy({ remoteControl: true });
  await phone.synchronize();

  assert.deepEqual(phone.getAgent().store.getState().violations, ["capability:accessibility"]);
  assert.ok(phone.store.getState().notices.some(({ id }) => id === "compliance"));
});
