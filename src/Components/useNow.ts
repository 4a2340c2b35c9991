import { useEffect, useState } from "react";
import { useServices } from "../Services/ServicesContext.ts";

/** Keeps times that are shown in minutes at most half a minute behind. */
const DEFAULT_INTERVAL_MS = 30_000;

/** Returns the current time in epoch milliseconds and renders again every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    function handleTick() {
      setNow(clock.now());
      cancelTick = clock.schedule(intervalMs, handleTick);
    }
    let cancelTick = clock.schedule(intervalMs, handleTick);
    return () => cancelTick();
  }, [clock, intervalMs]);
  return now;
}
