import { useEffect } from "react";
import { startLiveUpdates } from "./liveUpdates.ts";
import { useConnection } from "./useApi.ts";
import { useIsForeground } from "./useIsForeground.ts";

/**
 * Holds the console's event stream while the app is in the foreground. Each return to the foreground connects again,
 * which refetches every query. The stream requires a member of an organization.
 */
export function useLiveUpdates(): void {
  const connection = useConnection();
  const isForeground = useIsForeground();
  useEffect(() => (isForeground ? startLiveUpdates(connection) : undefined), [connection, isForeground]);
}
