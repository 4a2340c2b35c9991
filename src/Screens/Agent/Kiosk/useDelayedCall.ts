import { useEffect, useEffectEvent } from "react";
import { useServices } from "../../../Services/ServicesContext.ts";

/** Calls `callback` once after `delayMs`. A change of `restartKey` starts the delay again, and null cancels it. */
export function useDelayedCall(restartKey: string | null, delayMs: number, callback: () => void): void {
  const { clock } = useServices();
  const handleTimeout = useEffectEvent(callback);
  useEffect(
    () => (restartKey === null ? undefined : clock.schedule(delayMs, () => handleTimeout())),
    [clock, restartKey, delayMs],
  );
}
