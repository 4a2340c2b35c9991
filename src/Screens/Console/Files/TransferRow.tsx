import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../Components/IconButton.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { ProgressBar } from "../../../Components/ProgressBar.tsx";
import { COMMAND_TYPES } from "../../../Model/Commands/commandText.ts";
import { isInProgress, getRequestTarget, type FileOperation } from "../../../Model/Files/fileOperation.ts";
import { describeOperation } from "../../../Model/Files/fileOperationText.ts";
import type { IconName } from "../../../Model/iconName.ts";
import { spacing, type Tone } from "../../../Model/theme.ts";
import { OperationControls } from "./OperationControls.tsx";
import { useDownloadExport } from "./useDownloadExport.ts";

const PHASE_STATUSES: Partial<Record<FileOperation["phase"], { icon: IconName; tone: Tone }>> = {
  waiting: { icon: "clock-outline", tone: "warning" },
  ready: { icon: "check-circle", tone: "success" },
  failed: { icon: "alert-circle-outline", tone: "error" },
};

type Props = { operation: FileOperation; onRetry: (operation: FileOperation) => void };

export function TransferRow({ operation, onRetry }: Props): ReactNode {
  const downloadExport = useDownloadExport();
  const { request, phase, transferredBytes, totalBytes } = operation;
  const { name } = getRequestTarget(request);
  const status = PHASE_STATUSES[phase];
  const hasProgress = isInProgress(operation) && phase !== "pending" && phase !== "waiting";
  return (
    <View>
      <ListRow
        icon={status?.icon ?? COMMAND_TYPES[request.type].icon}
        iconColor={status?.tone ?? "primary"}
        title={name}
        titleLineCount={1}
        description={describeOperation(operation)}
        descriptionColor={phase === "ready" ? undefined : status?.tone}
        action={
          <>
            {phase === "ready" && (
              <>
                <IconButton
                  icon="share-variant-outline"
                  color="primary"
                  label={`Share ${name}`}
                  onPress={() => downloadExport.shareFile(operation)}
                />
                <IconButton
                  icon="tray-arrow-down"
                  color="primary"
                  label={`Save ${name}`}
                  onPress={() => downloadExport.saveFiles([operation])}
                  pending={downloadExport.isSaving}
                />
              </>
            )}
            <OperationControls operation={operation} onRetry={onRetry} />
          </>
        }
      />
      {hasProgress && (
        <View style={styles.progress}>
          <ProgressBar label={`Progress of ${name}`} progress={totalBytes === 0 ? 0 : transferredBytes / totalBytes} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: 14, paddingBottom: spacing.md } });
