import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useMembership } from "../../../Api/account.ts";
import { useAuditLog } from "../../../Api/audit.ts";
import { DaySegment } from "../../../Components/DaySegment.tsx";
import { loadNextPage, PagingFooter } from "../../../Components/PagingFooter.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { useRefreshControl } from "../../../Components/useRefreshControl.tsx";
import { formatDay } from "../../../Model/Text/formatTime.ts";
import { spacing } from "../../../Model/theme.ts";
import type { ConsoleScreenProps } from "../../../Navigation/types.ts";
import { StaleDataNotice } from "../QueryStates.tsx";
import { AuditEntryRow } from "./AuditEntryRow.tsx";
import { AuditFilters, type AuditSelection } from "./AuditFilters.tsx";
import { AuditPlaceholder } from "./AuditPlaceholder.tsx";

export function AuditLogScreen({ navigation, route }: ConsoleScreenProps<"AuditLog">): ReactNode {
  const now = useNow();
  const { adminId: ownId, organization } = useMembership();
  const [selection, setSelection] = useState<AuditSelection>({ device: route.params?.device });
  const filter = { deviceId: selection.device?.id, adminId: selection.adminId, category: selection.category };
  const log = useAuditLog(filter);
  const refreshControl = useRefreshControl(() => log.refetch());
  const entries = log.data ?? [];
  const days = entries.map((entry) => formatDay(entry.at, now));
  const header = (
    <ScreenHeader title="Audit log" subtitle={organization.name} onBack={navigation.goBack}>
      <View style={styles.filters}>
        <AuditFilters selection={selection} onChange={setSelection} entries={entries} />
      </View>
    </ScreenHeader>
  );

  if (entries.length === 0) {
    return (
      <Screen scroll header={header} onRefresh={log.refetch}>
        <AuditPlaceholder log={log} onClearFilters={() => setSelection({})} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <FlashList
        // Another filter starts at the newest entry.
        key={Object.values(filter).join()}
        data={entries}
        keyExtractor={(entry) => String(entry.id)}
        renderItem={({ item, index }) => (
          <DaySegment days={days} index={index}>
            <AuditEntryRow entry={item} ownId={ownId} />
          </DaySegment>
        )}
        ListHeaderComponent={<StaleDataNotice query={log} spaced />}
        ListFooterComponent={<PagingFooter query={log} />}
        onEndReached={() => loadNextPage(log)}
        // New entries scroll into view only near the top, so they never move what is being read further down.
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing.xl }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.md, marginTop: -spacing.sm },
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.xl },
});
