import { FlashList } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { describeError } from "../../../Api/describeError.ts";
import type { LocationPoint } from "../../../Api/locations.ts";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { useStyles } from "../../../Components/useTheme.ts";
import { formatAccuracy, formatCoordinate, formatDistance } from "../../../Model/Location/formatLocation.ts";
import { formatCount, joinDetails } from "../../../Model/Text/formatText.ts";
import { formatClockTime } from "../../../Model/Text/formatTime.ts";
import { groupPointsByDay, type HistoryItem } from "../../../Model/Location/locationHistory.ts";
import { spacing, type Theme } from "../../../Model/theme.ts";

export type HistoryListProps = {
  history: UseQueryResult<LocationPoint[]>;
  selectedPointId: string | undefined;
  onSelectPoint: (point: LocationPoint) => void;
};

export function HistoryList({ history, selectedPointId, onSelectPoint }: HistoryListProps): ReactNode {
  const styles = useStyles(createStyles);
  const now = useNow();
  if (history.isPending) return <SkeletonRows rowCount={3} label="Loading history" />;
  if (!history.data?.length) {
    return (
      <ScrollView contentContainerStyle={styles.message}>
        <HistoryNotice history={history} />
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={groupPointsByDay(history.data, now)}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) =>
        item.kind === "day" ? (
          <View style={styles.day}>
            <AppText variant="label" color="primary" role="heading">
              {item.title}
            </AppText>
            <AppText variant="secondary">{formatCount(item.pointCount, "location")}</AppText>
          </View>
        ) : (
          <PointRow item={item} isSelected={item.key === selectedPointId} onPress={() => onSelectPoint(item.point)} />
        )
      }
    />
  );
}

/** Says why there are no points to list. */
function HistoryNotice({ history }: Pick<HistoryListProps, "history">): ReactNode {
  const isOffline = useIsOffline();
  if (!history.isError) {
    return (
      <Notice
        tone="neutral"
        icon="history"
        title="Nothing in the last 7 days"
        message="The pin is its last known location."
      />
    );
  }
  if (isOffline) {
    return (
      <Notice
        tone="neutral"
        icon="cloud-off-outline"
        message="This history isn’t saved on your phone. Connect to load it."
      />
    );
  }
  return (
    <Notice
      tone="error"
      title="Couldn’t load the history"
      message={describeError(history.error)}
      action={{ label: "Retry", onPress: () => void history.refetch(), pending: history.isFetching }}
    />
  );
}

type PointRowProps = { item: Extract<HistoryItem, { kind: "point" }>; isSelected: boolean; onPress: () => void };

function PointRow({ item: { point, movedM }, isSelected, onPress }: PointRowProps): ReactNode {
  const styles = useStyles(createStyles);
  const time = formatClockTime(point.recordedAt);
  const title = joinDetails(describeMovement(movedM), formatAccuracy(point.accuracyM));
  return (
    <View style={isSelected && styles.selectedPoint}>
      <ListRow
        leading={
          <AppText variant="label" style={styles.time}>
            {time}
          </AppText>
        }
        title={title}
        description={formatCoordinate(point)}
        accessibilityLabel={`${time}, ${title}`}
        role="checkbox"
        checked={isSelected}
        onPress={onPress}
      />
    </View>
  );
}

function describeMovement(movedM: number | null): string {
  if (movedM === null) return "First location";
  return movedM === 0 ? "Same place" : `Moved ${formatDistance(movedM)}`;
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    message: { padding: spacing.md },
    day: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.md,
      paddingBottom: 2,
    },
    selectedPoint: { backgroundColor: theme.primaryContainer },
    time: { minWidth: 42, paddingLeft: 2, fontVariant: ["tabular-nums"] },
  });
