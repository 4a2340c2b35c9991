import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { describeError } from "../../Api/describeError.ts";
import { useIsOffline } from "../../Api/Connection/useApi.ts";
import { ErrorState } from "../../Components/ErrorState.tsx";
import { Notice } from "../../Components/Notice.tsx";
import { OfflineBanner } from "../../Components/OfflineBanner.tsx";
import { usePendingAction } from "../../Components/usePendingAction.ts";
import { spacing } from "../../Model/theme.ts";

type QueryProps = {
  query: Pick<UseQueryResult, "error" | "isFetching" | "dataUpdatedAt"> & { refetch: () => Promise<unknown> };
  /** Defaults to refetching `query`. */
  onRetry?: () => Promise<unknown>;
};

/** Replaces content that could not be loaded. */
export function QueryErrorState({ query, onRetry, compact }: QueryProps & { compact?: boolean }): ReactNode {
  const isOffline = useIsOffline();
  return (
    <ErrorState
      isOffline={isOffline}
      message={
        isOffline
          ? "This hasn’t been saved on your phone. Connect to the server to load it."
          : describeError(query.error)
      }
      onRetry={() => void (onRetry ?? query.refetch)()}
      isRetrying={query.isFetching}
      compact={compact}
    />
  );
}

type StaleDataNoticeProps = QueryProps & {
  /** Defaults to the fetch time of `query`. */
  updatedAt?: number;
  /** Adds a gap below, for a parent that sets none. */
  spaced?: boolean;
};

/** Precedes cached content while the console is offline or after a refresh failed. */
export function StaleDataNotice({ query, onRetry, updatedAt, spaced }: StaleDataNoticeProps): ReactNode {
  const isOffline = useIsOffline();
  const retry = usePendingAction(onRetry ?? query.refetch);
  if (!isOffline && query.error === null) return null;
  return (
    <View style={spaced && styles.spaced}>
      {isOffline ? (
        <OfflineBanner
          updatedAt={updatedAt ?? query.dataUpdatedAt}
          onRetry={retry.runAction}
          isRetrying={retry.isPending}
        />
      ) : (
        <Notice
          tone="error"
          title="This may be out of date"
          message={describeError(query.error)}
          action={{ label: "Retry", onPress: retry.runAction, pending: retry.isPending }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ spaced: { marginBottom: spacing.sm } });
