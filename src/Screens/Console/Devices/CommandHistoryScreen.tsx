import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useAccount } from "../../../Api/account.ts";
import { useCommandHistory } from "../../../Api/commands.ts";
import { useDevice } from "../../../Api/devices.ts";
import { DaySegment } from "../../../Components/DaySegment.tsx";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { loadNextPage, PagingFooter } from "../../../Components/PagingFooter.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { useRefreshControl } from "../../../Components/useRefreshControl.tsx";
import { formatDay } from "../../../Model/Text/formatTime.ts";
import { spacing } from "../../../Model/theme.ts";
import type { ConsoleScreenProps } from "../../../Navigation/types.ts";
import { QueryErrorState, StaleDataNotice } from "../QueryStates.tsx";
import { CommandRow } from "./Commands/CommandRow.tsx";
import { CommandSheet } from "./Commands/CommandSheet.tsx";

export function CommandHistoryScreen({ navigation, route }: ConsoleScreenProps<"CommandHistory">): ReactNode {
  const { deviceId } = route.params;
  const now = useNow();
  const ownEmail = useAccount().data?.email;
  const device = useDevice(deviceId).data;
  const history = useCommandHistory(deviceId);
  const refreshControl = useRefreshControl(() => history.refetch());
  const [openCommandId, setOpenCommandId] = useState<string | null>(null);
  const header = <ScreenHeader title="Commands" subtitle={device?.name} onBack={navigation.goBack} />;
  const commands = history.data;

  if (!commands?.length) {
    return (
      <Screen scroll header={header}>
        {commands && (
          <EmptyState icon="history" title="No commands yet" message="What you send appears here for 90 days." />
        )}
        {!commands &&
          (history.isError ? (
            <QueryErrorState query={history} />
          ) : (
            <SkeletonRows rowCount={8} label="Loading commands" />
          ))}
      </Screen>
    );
  }
  const days = commands.map((command) => formatDay(command.createdAt, now));
  const openCommand = commands.find((command) => command.id === openCommandId);
  return (
    <Screen header={header}>
      <FlashList
        data={commands}
        keyExtractor={(command) => command.id}
        renderItem={({ item, index }) => (
          <DaySegment days={days} index={index}>
            <CommandRow command={item} ownEmail={ownEmail} now={now} onOpen={setOpenCommandId} />
          </DaySegment>
        )}
        ListHeaderComponent={<StaleDataNotice query={history} spaced />}
        ListFooterComponent={<PagingFooter query={history} />}
        onEndReached={() => loadNextPage(history)}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      {device && openCommand && (
        <CommandSheet
          device={device}
          command={openCommand}
          ownEmail={ownEmail}
          onClose={() => setOpenCommandId(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: spacing.md, paddingBottom: spacing.xl } });
