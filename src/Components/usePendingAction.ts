import { useState } from "react";

type PendingAction = { isPending: boolean; runAction: () => void };

/**
 * Tracks `action` from a call of `runAction` until it settles. A query's `isFetching` also covers background refetches,
 * which can last until the request's timeout and would replace a control that nobody pressed with a spinner.
 */
export function usePendingAction(action: (() => Promise<unknown>) | undefined): PendingAction {
  const [isPending, setIsPending] = useState(false);
  const runAction = () => {
    if (action === undefined) return;
    setIsPending(true);
    void action().finally(() => setIsPending(false));
  };
  return { isPending, runAction };
}
