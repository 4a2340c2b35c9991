import { readData } from "../../Api/client.ts";
import { ApiError, NetworkError } from "../../Api/errors.ts";
import { connectEventStream } from "../../Api/Connection/eventStream.ts";
import type { Schemas } from "../../Api/types.ts";
import type { Clock } from "../../Services/Clock.ts";
import { DeviceError } from "../../Services/DeviceError.ts";
import type { FeatureContext } from "../AgentFeature.ts";
import { logFailure } from "../errors.ts";
import { requestConsent, type PromptStore } from "./consentPrompt.ts";
import { createControlEventHandler } from "./controlInput.ts";
import { createFrameCapture } from "./frameCapture.ts";

const FRAME_INTERVAL_MS = 500;

/** Null when the server has ended the session or will notice by itself, so that there is nothing to report. */
type EndReason = Schemas["SessionEndReport"]["reason"] | null;

export type RemoteSessionOptions = {
  id: string;
  adminEmail: string;
  context: FeatureContext;
  promptStore: PromptStore;
  /** Called once the server has recorded the consent. */
  onStart(): void;
};

export type RemoteSession = {
  /** Resolves when the prompt and the banner are gone and the end is reported. Never rejects. */
  finished: Promise<void>;
  stop(): void;
};

function getEndReason(error: unknown): EndReason {
  if (error instanceof NetworkError) return "deviceUnreachable";
  if (error instanceof ApiError && error.problem.code === "session_not_active") return null;
  return error instanceof DeviceError && error.code === "needs_accessibility" ? "accessibilityOff" : "deviceFailed";
}

function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => void clock.schedule(delayMs, resolve));
}

/** Runs one session on the device, from the consent prompt to the last frame. */
export function openRemoteSession(options: RemoteSessionOptions): RemoteSession {
  const { id, adminEmail, context, promptStore, onStart } = options;
  const { services } = context;
  const { clock, screenSharing } = services;
  const { serverUrl, deviceSecret } = context.getCredential();
  const api = context.getApi();
  const params = { path: { id } };
  const controller = new AbortController();
  const { signal } = controller;
  /** The server's clock minus the device's. Every frame measures it again, since the device's clock can be set. */
  let clockOffsetMs: number | null = null;
  const estimateServerTime = (): number | null => (clockOffsetMs === null ? null : clock.now() + clockOffsetMs);
  const handleControlEvent = createControlEventHandler(screenSharing, signal, estimateServerTime);
  let endReason: EndReason = null;

  function endSession(reason: EndReason): void {
    if (signal.aborted) return;
    endReason = reason;
    controller.abort();
  }

  /** The server refuses the stream of a session that has ended, so a late command shows no prompt. */
  function connectStream(): Promise<void> {
    return new Promise((resolve) => {
      const closeStream = connectEventStream({
        url: `${serverUrl}/agent/sessions/${id}/events`,
        token: deviceSecret,
        services,
        onConnect: resolve,
        onEvent({ name, data }) {
          if (name === "control") void handleControlEvent(data as Schemas["ControlEvent"]);
          if (name === "end") endSession(null);
        },
        onDisconnect: (error) => endSession(error ? getEndReason(error) : "deviceUnreachable"),
      });
      signal.addEventListener("abort", closeStream);
    });
  }

  /** Measures from the request, so that a response which a stall has delayed cannot make old input look recent. */
  async function uploadFrame(frame: Schemas["Frame"]): Promise<void> {
    const sentAt = clock.now();
    const { receivedAt } = await readData(api.POST("/sessions/{id}/frame", { params, body: frame }));
    clockOffsetMs = receivedAt - sentAt;
  }

  async function uploadFrames(): Promise<void> {
    const captureFrame = createFrameCapture(screenSharing);
    while (!signal.aborted) {
      const interval = waitForDelay(clock, FRAME_INTERVAL_MS);
      const frame = await captureFrame();
      if (frame && !signal.aborted) await uploadFrame(frame);
      await interval;
    }
  }

  async function shareScreen(): Promise<void> {
    await connectStream();
    const decision = await requestConsent({ adminEmail, services, store: promptStore, signal });
    if (decision !== "allowed") return endSession(decision);
    if (signal.aborted) return;
    await screenSharing.showBanner();
    if (signal.aborted) return;
    await api.POST("/agent/sessions/{id}/consent", { params });
    onStart();
    await uploadFrames();
  }

  /** Does not wait for a request in flight, so the banner goes as soon as the session ends. */
  async function runSession(): Promise<void> {
    const unsubscribe = screenSharing.onStopRequest(() => endSession("stoppedByUser"));
    await new Promise((resolve) => {
      signal.addEventListener("abort", resolve);
      shareScreen().catch((error: unknown) => endSession(getEndReason(error)));
    });
    unsubscribe();
    await screenSharing.hideBanner().catch(logFailure);
    // If the report is lost, the server ends the session when its frames or its deadline run out.
    if (endReason)
      await Promise.allSettled([api.POST("/agent/sessions/{id}/end", { params, body: { reason: endReason } })]);
  }

  return { finished: runSession(), stop: () => endSession(null) };
}
