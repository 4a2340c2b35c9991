import type { ReactNode } from "react";
import { describeError } from "../../../Api/describeError.ts";
import { NetworkError } from "../../../Api/errors.ts";
import { Notice } from "../../../Components/Notice.tsx";
import { OfflineBanner } from "../../../Components/OfflineBanner.tsx";
import { useAgentState } from "../AgentContext.ts";

type Props = { onRetry: () => void; isRetrying: boolean };

/** Says why the last check-in failed, if it did. */
export function ConnectionNotice({ onRetry, isRetrying }: Props): ReactNode {
  const { isCredentialRejected, isRetiring, syncError, lastSyncAt } = useAgentState();
  const retryAction = { label: "Retry", onPress: onRetry, pending: isRetrying };

  if (isRetiring) {
    return <Notice pending title="Ending management" message="This device was retired. Its rules are being lifted." />;
  }
  if (isCredentialRejected) {
    return (
      <Notice
        tone="error"
        icon="cellphone-link-off"
        title="The server doesn’t recognize this device"
        message="The policy stays in force. Ask your administrator for a new token."
      />
    );
  }
  if (syncError instanceof NetworkError) {
    return <OfflineBanner updatedAt={lastSyncAt ?? undefined} onRetry={onRetry} isRetrying={isRetrying} />;
  }
  return (
    syncError && <Notice tone="warning" title="Couldn’t sync" message={describeError(syncError)} action={retryAction} />
  );
}
