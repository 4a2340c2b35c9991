import { ApiError } from "../../src/Api/errors.ts";
import { connectEventStream } from "../../src/Api/Connection/eventStream.ts";
import type { Clock } from "../../src/Services/Clock.ts";
import type { Network } from "../../src/Services/Network.ts";
import type { AgentCredential, PushChannel } from "../../src/Services/PushChannel.ts";
import { createFakePushChannel } from "./fakePushChannel.ts";

const POLL_INTERVAL_MS = 15 * 60_000;

/** Does in TypeScript what the foreground service does on a phone: holds the event stream and polls. */
export function createStreamPushChannel(services: { clock: Clock; network: Network }): PushChannel {
  const { onMessage, deliverMessage } = createFakePushChannel();
  let closeStream = (): void => undefined;
  let cancelPoll = (): void => undefined;

  function schedulePoll(): void {
    cancelPoll = services.clock.schedule(POLL_INTERVAL_MS, () => {
      schedulePoll();
      void deliverMessage();
    });
  }

  function openStream({ serverUrl, deviceSecret }: AgentCredential): void {
    let refusalCode: string | null = null;
    closeStream = connectEventStream({
      url: `${serverUrl}/agent/events`,
      token: deviceSecret,
      services,
      onConnect() {
        refusalCode = null;
        void deliverMessage();
      },
      onEvent: deliverMessage,
      // A check-in is how the agent learns that it is retired or unknown; one for each kind of refusal is enough.
      onDisconnect(error) {
        if (!(error instanceof ApiError) || error.problem.code === refusalCode) return;
        refusalCode = error.problem.code;
        void deliverMessage();
      },
    });
  }

  function stopDelivery(): void {
    closeStream();
    cancelPoll();
  }

  return {
    async register(credential) {
      stopDelivery();
      openStream(credential);
      schedulePoll();
      return "event-stream";
    },
    unregister: async () => stopDelivery(),
    onMessage,
  };
}
