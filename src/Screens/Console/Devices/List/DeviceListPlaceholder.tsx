import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useIsOffline } from "../../../../Api/Connection/useApi.ts";
import { EmptyState } from "../../../../Components/EmptyState.tsx";
import { SkeletonCards } from "../../../../Components/Skeleton.tsx";
import { OFFLINE_REASON } from "../../../../Model/Commands/commandBlockers.ts";
import { QueryErrorState } from "../../QueryStates.tsx";

type Props = {
  devices: UseInfiniteQueryResult;
  isFiltered: boolean;
  onRetry: () => Promise<unknown>;
  onClearFilters: () => void;
  onEnroll: () => void;
};

/** The states of the list that have no rows. */
export function DeviceListPlaceholder({ devices, isFiltered, onRetry, onClearFilters, onEnroll }: Props): ReactNode {
  const isOffline = useIsOffline();
  if (devices.data === undefined && devices.isError)
    return <QueryErrorState query={devices} onRetry={onRetry} compact={isFiltered} />;
  if (devices.isPending || devices.isPlaceholderData) return <SkeletonCards cardCount={5} label="Loading devices" />;
  if (isFiltered) {
    return (
      <EmptyState
        compact
        icon="magnify"
        tone="neutral"
        title="No results"
        message="No device matches your search and filters."
        action={{ label: "Clear filters", onPress: onClearFilters }}
      />
    );
  }
  return (
    <EmptyState
      icon="cellphone-link"
      title="No devices yet"
      message="Enroll a phone or tablet to set its policy, send it files and help the person using it."
      action={{ label: isOffline ? OFFLINE_REASON : "Enroll", icon: "plus", onPress: onEnroll, disabled: isOffline }}
    />
  );
}
