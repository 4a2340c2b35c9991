import type { ReactNode } from "react";
import { EmptyState } from "./EmptyState.tsx";

type Props = {
  title?: string;
  /** What happened, in the user's words. */
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
  /** The server is unreachable and nothing is cached. */
  isOffline?: boolean;
  compact?: boolean;
};

export function ErrorState({
  title = "Something went wrong",
  message,
  onRetry,
  isRetrying,
  isOffline,
  compact,
}: Props): ReactNode {
  return (
    <EmptyState
      icon={isOffline ? "cloud-off-outline" : "alert-circle-outline"}
      tone={isOffline ? "warning" : "error"}
      title={isOffline ? "Offline" : title}
      message={message}
      action={{ label: "Retry", icon: "refresh", onPress: onRetry, pending: isRetrying }}
      compact={compact}
    />
  );
}
