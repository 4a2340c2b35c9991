import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { DeviceLocation } from "../../../Api/locations.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Divider } from "../../../Components/Card.tsx";
import { IconButton } from "../../../Components/IconButton.tsx";
import { IconTile } from "../../../Components/IconTile.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { useStyles } from "../../../Components/useTheme.ts";
import { joinDetails } from "../../../Model/Text/formatText.ts";
import { formatRelativeTime } from "../../../Model/Text/formatTime.ts";
import { toPin } from "../../../Model/Location/locationHistory.ts";
import { getMapColors } from "../../../Model/Map/mapTheme.ts";
import { radii, type Theme } from "../../../Model/theme.ts";
import { HistoryList, type HistoryListProps } from "./HistoryList.tsx";

const COLUMN_WIDTH = 340;

type Props = HistoryListProps & {
  location: DeviceLocation;
  /** Null makes it a column beside the map. */
  height: number | null;
  onOpenDevice?: () => void;
  onClose?: () => void;
};

/** Unlike `Sheet` it is not modal, because the map above it stays in use. */
export function HistorySheet({ location, height, onOpenDevice, onClose, ...listProps }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const now = useNow();
  const { icon, tone, statusText } = toPin(location);
  return (
    <View style={height === null ? styles.column : [styles.sheet, { height }]}>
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

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    sheet: {
      position: "absolute",
      // Puts the side borders outside the frame.
      left: -1,
      right: -1,
      bottom: 0,
      overflow: "hidden",
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: getMapColors(theme).controlOutline,
      backgroundColor: theme.surface,
      boxShadow: `0 0 8px ${theme.shadow}`,
    },
    column: { width: COLUMN_WIDTH, backgroundColor: theme.surface },
    header: { paddingTop: 6, paddingBottom: 2, paddingHorizontal: 2 },
  });
