import type { Clock } from "../../src/Services/Clock.ts";
import { DeviceError } from "../../src/Services/DeviceError.ts";
import type { LocationProvider, MeasuredFix } from "../../src/Services/LocationProvider.ts";
import { listCapabilities, type DeviceStore } from "./deviceState.ts";
import { admitPlatformCall } from "./platformCall.ts";

/** Like Android, it delivers a fix when updates start, and none without the capability or a signal. */
export function createSimulatedLocationProvider(store: DeviceStore, clock: Clock): LocationProvider {
  const listeners = new Set<(fix: MeasuredFix) => void>();
  let cancelNextFix: (() => void) | undefined;

  function deliverFixes(intervalMs: number): void {
    cancelNextFix?.();
    // A timer without a listener would only keep a Node process alive.
    if (listeners.size === 0) return;
    cancelNextFix = clock.schedule(intervalMs, () => deliverFixes(intervalMs));
    const state = store.getState();
    if (!state.position || !listCapabilities(state).includes("location")) return;
    for (const listener of listeners) listener({ ...state.position, measuredAtMs: clock.now() });
  }

  return {
    async startUpdates(intervalMs) {
      await admitPlatformCall(store, "startUpdates", "location");
      store.setState({ locationIntervalMs: intervalMs });
      deliverFixes(intervalMs);
    },
    async stopUpdates() {
      store.setState({ locationIntervalMs: 0 });
      cancelNextFix?.();
    },
    onFix(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) cancelNextFix?.();
      };
    },
    async getCurrentFix() {
      await admitPlatformCall(store, "getCurrentFix", "location");
      const { position } = store.getState();
      if (!position) throw new DeviceError("location_unavailable", "The device has no signal.");
      return { ...position, measuredAtMs: clock.now() };
    },
  };
}
