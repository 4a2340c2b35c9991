import type { ReactNode } from "react";
import { joinDetails } from "../Model/Text/formatText.ts";
import { formatShortDateTime } from "../Model/Text/formatTime.ts";
import { Notice } from "./Notice.tsx";
import { useNow } from "./useNow.ts";

type Props = {
  /** When the content below was fetched, in epoch milliseconds; 0 or absent if it never was. */
  updatedAt?: number;
  onRetry: () => void;
  isRetrying?: boolean;
};

export function OfflineBanner({ updatedAt, onRetry, isRetrying }: Props): ReactNode {
  const now = useNow();
  return (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      message={joinDetails("Offline", updatedAt ? `Last updated ${formatShortDateTime(updatedAt, now)}` : null)}
      action={{ label: "Retry", onPress: onRetry, pending: isRetrying }}
    />
  );
}
