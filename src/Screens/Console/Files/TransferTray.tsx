import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useFileOperationRunner, useFileOperations } from "../../../Api/Files/fileOperations.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { Divider } from "../../../Components/Card.tsx";
import { useTheme } from "../../../Components/useTheme.ts";
import {
  canCancelOperation,
  isInProgress,
  isTransfer,
  type FileOperation,
} from "../../../Model/Files/fileOperation.ts";
import { formatCount, formatNumber, joinDetails } from "../../../Model/Text/formatText.ts";
import { spacing, TOUCH_TARGET_SIZE } from "../../../Model/theme.ts";
import { TransferRow } from "./TransferRow.tsx";
import { useDownloadExport } from "./useDownloadExport.ts";

/** Leaves half of a small screen to the directory. */
const MAX_HEIGHT_RATIO = 0.3;
/** The rows are not virtualized; the rest appear as these finish. */
const MAX_ROW_COUNT = 20;

type Props = { deviceId: string; onRetry: (operation: FileOperation) => void };

/** The device's uploads and downloads, whichever directory is open. */
export function TransferTray({ deviceId, onRetry }: Props): ReactNode {
  const theme = useTheme();
  const { height } = useWindowDimensions();
  const transfers = useFileOperations((operation) => operation.deviceId === deviceId && isTransfer(operation));
  if (transfers.length === 0) return null;
  return (
    <View style={[styles.tray, { backgroundColor: theme.surface, borderColor: theme.outlineVariant }]}>
      {transfers.length > 1 && <TraySummary transfers={transfers} />}
      <ScrollView style={{ maxHeight: height * MAX_HEIGHT_RATIO }} persistentScrollbar>
        {transfers.slice(0, MAX_ROW_COUNT).map((operation) => (
          <View key={operation.id}>
            {transfers.length > 1 && <Divider />}
            <TransferRow operation={operation} onRetry={onRetry} />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

function TraySummary({ transfers }: { transfers: FileOperation[] }): ReactNode {
  const runner = useFileOperationRunner();
  const downloadExport = useDownloadExport();
  const openTransfers = transfers.filter(isInProgress);
  const downloads = transfers.filter(({ phase }) => phase === "ready");
  const failures = transfers.filter(({ phase }) => phase === "failed");
  const counts = [
    openTransfers.length > 0 && `${formatCount(openTransfers.length, "transfer")} left`,
    downloads.length > 0 && `${formatNumber(downloads.length)} downloaded`,
    failures.length > 0 && `${formatNumber(failures.length)} failed`,
  ];
  // A transfer that the server refuses to cancel keeps its row, which shows how it ends.
  const cancelAll = () =>
    void Promise.allSettled(openTransfers.filter(canCancelOperation).map((other) => runner.cancelOperation(other)));

  return (
    <View style={styles.summary}>
      <AppText variant="label" style={styles.counts}>
        {joinDetails(...counts)}
      </AppText>
      {openTransfers.length > 0 && <Button variant="text" label="Cancel all" onPress={cancelAll} />}
      {openTransfers.length === 0 && downloads.length > 1 && (
        <Button
          variant="text"
          label="Save all"
          onPress={() => downloadExport.saveFiles(downloads)}
          pending={downloadExport.isSaving}
        />
      )}
      {failures.length === transfers.length && (
        <Button
          variant="text"
          label="Dismiss all"
          onPress={() => failures.forEach((failure) => runner.dismissOperation(failure))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { paddingHorizontal: spacing.xs, borderTopWidth: 1 },
  summary: { minHeight: TOUCH_TARGET_SIZE, flexDirection: "row", alignItems: "center", paddingLeft: 14 },
  counts: { flex: 1 },
});
