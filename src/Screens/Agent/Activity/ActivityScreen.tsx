import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { describeError } from "../../../Api/describeError.ts";
import { NetworkError } from "../../../Api/errors.ts";
import { CardSegment } from "../../../Components/Card.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { OfflineBanner } from "../../../Components/OfflineBanner.tsx";
import { loadNextPage, PagingFooter } from "../../../Components/PagingFooter.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { usePendingAction } from "../../../Components/usePendingAction.ts";
import { useRefreshControl } from "../../../Components/useRefreshControl.tsx";
import { spacing } from "../../../Model/theme.ts";
import type { AgentScreenProps } from "../navigationTypes.ts";
import { AuditRow } from "./AuditRow.tsx";
import { useOwnAudit, type OwnAuditQuery } from "./useOwnAudit.ts";

/** Opened from the managed home, which has loaded the first page. */
export function ActivityScreen({ navigation }: AgentScreenProps<"Activity">): ReactNode {
  const now = useNow();
  const audit = useOwnAudit();
  const refreshControl = useRefreshControl(() => audit.refetch());
  const entries = audit.data ?? [];

  return (
    <Screen header={<ScreenHeader title="Actions on this device" onBack={navigation.goBack} />}>
      {audit.isError && (
        <View style={styles.banner}>
          <RefreshFailure audit={audit} />
        </View>
      )}
      <FlashList
        data={entries}
        keyExtractor={(entry) => String(entry.id)}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === entries.length - 1}>
            <AuditRow entry={item} now={now} />
          </CardSegment>
        )}
        onEndReached={() => loadNextPage(audit)}
        ListFooterComponent={<PagingFooter query={audit} />}
        // By default Android would insert a new entry above the visible area.
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xl }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function RefreshFailure({ audit }: { audit: OwnAuditQuery }): ReactNode {
  const retry = usePendingAction(audit.refetch);
  if (audit.error instanceof NetworkError) {
    return <OfflineBanner updatedAt={audit.dataUpdatedAt} onRetry={retry.runAction} isRetrying={retry.isPending} />;
  }
  return (
    <Notice
      tone="error"
      title="This may be out of date"
      message={describeError(audit.error)}
      action={{ label: "Retry", onPress: retry.runAction, pending: retry.isPending }}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  list: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
