import type { StoreApi } from "zustand/vanilla";
import { CONSENT_TIMEOUT_MS } from "../../Model/Sessions/sessionText.ts";
import type { AgentServices } from "../../Services/AgentServices.ts";
import { logFailure } from "../errors.ts";

const NOTICE_ID = "remoteSession";

export type ConsentPrompt = {
  adminEmail: string;
  /** On the device's clock, for the countdown. */
  deadline: number;
  answer(decision: "allowed" | "denied"): void;
};

export type PromptStore = StoreApi<{ prompt: ConsentPrompt | null }>;

type ConsentRequest = { adminEmail: string; services: AgentServices; store: PromptStore; signal: AbortSignal };

/** Shows the prompt until the device user answers, the time is over or `signal` aborts. */
export async function requestConsent(request: ConsentRequest): Promise<"allowed" | "denied" | "noAnswer"> {
  const { adminEmail, services, store, signal } = request;
  const { clock, notifications, screenSharing } = services;
  await screenSharing.bringAppToFront();
  // The prompt stays behind the lock screen, so that only someone who can unlock the device can allow a session.
  const body = `${adminEmail} wants to see and control this screen. Open Tetherline to answer.`;
  const showingNotice = notifications.show({ id: NOTICE_ID, title: "Remote session request", body }).catch(logFailure);

  let cancelTimeout = (): void => undefined;
  const decision = await new Promise<"allowed" | "denied" | "noAnswer">((resolve) => {
    if (signal.aborted) return resolve("noAnswer");
    signal.addEventListener("abort", () => resolve("noAnswer"));
    cancelTimeout = clock.schedule(CONSENT_TIMEOUT_MS, () => resolve("noAnswer"));
    store.setState({ prompt: { adminEmail, deadline: clock.now() + CONSENT_TIMEOUT_MS, answer: resolve } });
  });

  cancelTimeout();
  store.setState({ prompt: null });
  showingNotice.then(() => notifications.dismiss(NOTICE_ID)).catch(logFailure);
  await screenSharing.restorePreviousApp().catch(logFailure);
  return decision;
}
