import type { Network } from "../../src/Services/Network.ts";
import type { DeviceStore } from "./deviceState.ts";

export function createSimulatedNetwork(store: DeviceStore, sendRequest: typeof fetch): Network {
  function assertOnline(): void {
    if (!store.getState().isOnline) throw new TypeError("Network request failed");
  }

  return {
    async fetch(input, init) {
      assertOnline();
      const response = await sendRequest(input, init);
      assertOnline();
      return response;
    },
    onConnectivityChange: (listener) =>
      store.subscribe(({ isOnline }, previous) => {
        if (isOnline !== previous.isOnline) listener(isOnline);
      }),
  };
}
