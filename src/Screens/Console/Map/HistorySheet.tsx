import { FlashList } from "@shopify/flash-list";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { describeError } from "../../../Api/describeError.ts";
import type { DeviceLocation, LocationPoint } from "../../../Api/locations.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Divider } from "../../../Components/Card.tsx";
import { IconButton } from "../../../Components/IconButton.tsx";
import { IconTile } from "../../../Components/IconTile.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { useStyles } from "../../../Components/useTheme.ts";
import { formatAccuracy, formatCoordinate, formatDistance } from "../../../Model/formatLocation.ts";
import { formatCount, joinDetails } from "../../../Model/formatText.ts";
import { formatClockTime, formatRelativeTime } from "../../../Model/formatTime.ts";
import { groupPointsByDay, toPin, type HistoryItem } from "../../../Model/locationHistory.ts";
import { radii, spacing, type Theme } from "../../../Model/theme.ts";

type ListProps = {
  history: UseQueryResult<LocationPoint[]>;
  selectedPointId: string | undefined;
  onSelectPoint: (point: LocationPoint) => void;
};

type Props = ListProps & { location: DeviceLocation; height: number; onOpenDevice?: () => void; onClose?: () => void };

/** Unlike `Sheet` it is not modal, because the map above it stays in use. */
export function HistorySheet({ location, height, onOpenDevice, onClose, ...listProps }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const now = useNow();
  const { icon, tone, statusText } = toPin(location);
  return (
    <View style={[styles.sheet, { height }]}>
      <View style={styles.header}>
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          title={location.name}
          titleLineCount={1}
          description={joinDetails(statusText, `located ${formatRelativeTime(location.recordedAt, now)}`)}
          accessibilityLabel={`Open ${location.name}`}
          trailing={
            onOpenDevice && (
              <AppText variant="label" color="primary">
                Open
              </AppText>
            )
          }
          onPress={onOpenDevice}
          action={onClose && <IconButton icon="close" label="Close history" onPress={onClose} />}
        />
      </View>
      <Divider />
      <HistoryList {...listProps} />
    </View>
  );
}

function HistoryList({ history, selectedPointId, onSelectPoint }: ListProps): ReactNode {
  const styles = useStyles(createStyles);
  const now = useNow();
  if (history.isPending) return <SkeletonRows rowCount={3} label="Loading history" />;
  if (!history.data?.length) {
    return (
      <ScrollView contentContainerStyle={styles.message}>
        {history.isError ? (
          <Notice
            tone="error"
            title="Couldn’t load the history"
            message={describeError(history.error)}
            action={{ label: "Retry", onPress: () => void history.refetch(), pending: history.isFetching }}
          />
        ) : (
          <Notice
            tone="neutral"
            icon="history"
            title="Nothing in the last 7 days"
            message="The pin shows the last position that the device reported."
          />
        )}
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
            <AppText variant="secondary">{formatCount(item.pointCount, "position")}</AppText>
          </View>
        ) : (
          <PointRow item={item} isSelected={item.key === selectedPointId} onPress={() => onSelectPoint(item.point)} />
        )
      }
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
  if (movedM === null) return "Earliest position";
  return movedM === 0 ? "Same place" : `Moved ${formatDistance(movedM)}`;
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    sheet: {
      position: "absolute",
      left: 0,
      right: 0,
      bottom: 0,
      overflow: "hidden",
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: theme.surface,
      boxShadow: `0 0 8px ${theme.shadow}`,
    },
    header: { paddingTop: 6, paddingBottom: 2, paddingHorizontal: 2 },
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
