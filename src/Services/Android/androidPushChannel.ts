import type { PushChannelModule } from "../../../modules/device-agent/src/PushChannelModule.ts";
import type { PushChannel } from "../PushChannel.ts";
import { callNative } from "./callNative.ts";

/** The server knows a stream by the device's credential, so the token only names the kind of channel. */
const PUSH_TOKEN = "event-stream";

export type AndroidPushChannel = PushChannel & {
  /** The body of the headless task. Resolves when every handler has finished and never rejects. */
  deliverMessage(): Promise<void>;
};

export function createAndroidPushChannel(native: PushChannelModule): AndroidPushChannel {
  const handlers = new Set<() => Promise<void>>();

  return {
    async register({ serverUrl, deviceSecret }) {
      await callNative(() => native.register(`${serverUrl}/agent/events`, deviceSecret));
      return PUSH_TOKEN;
    },
    unregister: () => callNative(() => native.unregister()),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async deliverMessage() {
      // React Native never finishes a headless task that rejects, so its wake lock would last until the timeout.
      const results = await Promise.allSettled([...handlers].map((handler) => handler()));
      for (const result of results) {
        if (result.status === "rejected") console.error("A push message handler failed.", result.reason);
      }
    },
  };
}
