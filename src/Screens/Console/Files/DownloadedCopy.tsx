import type { ReactNode } from "react";
import { useFileOperationRunner, useFileOperations } from "../../../Api/Files/fileOperations.ts";
import type { CommandOfType } from "../../../Api/types.ts";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { Card } from "../../../Components/Card.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { useTheme } from "../../../Components/useTheme.ts";
import { OFFLINE_REASON } from "../../../Model/Commands/commandBlockers.ts";
import { formatByteSize, joinDetails } from "../../../Model/Text/formatText.ts";
import { formatTimeLeft, toEpochMs } from "../../../Model/Text/formatTime.ts";
import { TransferRow } from "./TransferRow.tsx";

/** Opens a finished download again from the server's copy, without the device. */
export function DownloadedCopy({ command }: { command: CommandOfType<"download"> }): ReactNode {
  const theme = useTheme();
  const now = useNow();
  const isOffline = useIsOffline();
  const runner = useFileOperationRunner();
  const [operation] = useFileOperations(({ id }) => id === command.id);
  if (command.result === null) return null;
  const { sizeBytes, expiresAt } = command.result;

  if (operation) {
    return (
      <Card style={{ backgroundColor: theme.background }}>
        <TransferRow operation={operation} onRetry={(failedOperation) => runner.retryOperation(failedOperation)} />
      </Card>
    );
  }
  if (toEpochMs(expiresAt) <= now) {
    return <Notice tone="neutral" message="The server’s copy has expired. Download the file again in Files." />;
  }
  const availability = joinDetails(formatByteSize(sizeBytes), `available for ${formatTimeLeft(expiresAt, now)}`);
  return (
    <>
      <Button
        icon="download-outline"
        label="Open download"
        onPress={() => runner.resumeCommand(command)}
        disabled={isOffline}
      />
      <AppText variant="secondary" centered>
        {isOffline ? OFFLINE_REASON : availability}
      </AppText>
    </>
  );
}
