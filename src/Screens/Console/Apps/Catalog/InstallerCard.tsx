import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { CatalogApp } from "../../../../Api/catalog.ts";
import type { InstallerUpload } from "../../../../Api/installerUpload.ts";
import { useOfflineReason } from "../../../../Api/Connection/useApi.ts";
import { Card } from "../../../../Components/Card.tsx";
import { IconButton } from "../../../../Components/IconButton.tsx";
import { IconTile } from "../../../../Components/IconTile.tsx";
import { ListRow } from "../../../../Components/ListRow.tsx";
import { Notice } from "../../../../Components/Notice.tsx";
import { ProgressBar } from "../../../../Components/ProgressBar.tsx";
import { useNow } from "../../../../Components/useNow.ts";
import { formatAppVersion } from "../../../../Model/Apps/deviceApps.ts";
import { formatByteProgress } from "../../../../Model/Files/fileSize.ts";
import { formatByteSize, joinDetails } from "../../../../Model/Text/formatText.ts";
import { formatRelativeTime } from "../../../../Model/Text/formatTime.ts";
import type { LocalFile } from "../../../../Services/FilePicker.ts";

type Props = {
  upload: InstallerUpload;
  /** The app as the catalog has it; undefined for a new one. */
  app: CatalogApp | undefined;
  /** Why the file that was read cannot be used. */
  refusal: string | null;
  onPick: () => void;
  onRetry: (file: LocalFile) => void;
};

function describeUpload({ installer, isPending, transferredBytes }: InstallerUpload, file: LocalFile): string {
  const size = formatByteSize(file.sizeBytes);
  if (!isPending) return joinDetails(installer && formatAppVersion(installer.apk), size);
  if (transferredBytes >= file.sizeBytes) return "Reading the app’s details…";
  return joinDetails("Sending to server", formatByteProgress(transferredBytes, file.sizeBytes) ?? size);
}

/** The installer file of a catalog app: the current one, and the one that is being uploaded. */
export function InstallerCard({ upload, app, refusal, onPick, onRetry }: Props): ReactNode {
  const now = useNow();
  const offlineReason = useOfflineReason();
  const { file, failure, isPending } = upload;
  const error = failure?.message ?? refusal;
  const pickLabel = app ? "Publish a newer version" : "Choose an installer file";
  return (
    <>
      <Card divided>
        {app && (
          <ListRow
            leading={<IconTile icon="android" tone={file ? "neutral" : "primary"} />}
            title={formatAppVersion(app)}
            description={joinDetails(
              formatByteSize(app.sizeBytes ?? 0),
              `changed ${formatRelativeTime(app.updatedAt, now)}`,
            )}
          />
        )}
        {file && (
          <View>
            <ListRow
              leading={
                <IconTile
                  icon={error ? "file-alert-outline" : "android"}
                  tone={error ? "error" : "primary"}
                  pending={isPending}
                />
              }
              title={file.name}
              description={describeUpload(upload, file)}
              action={
                (isPending || app) && (
                  <IconButton
                    icon="close"
                    label={isPending ? "Cancel upload" : "Discard file"}
                    onPress={upload.cancelUpload}
                  />
                )
              }
            />
            {isPending && (
              <View style={styles.progress}>
                <ProgressBar label="Upload progress" progress={upload.transferredBytes / Math.max(1, file.sizeBytes)} />
              </View>
            )}
          </View>
        )}
        {!isPending && (
          <ListRow
            leading={<IconTile icon="file-upload-outline" disabled={offlineReason !== null} />}
            title={file ? "Choose another file" : pickLabel}
            onPress={onPick}
            disabledReason={offlineReason}
          />
        )}
      </Card>
      {file && error && (
        <Notice
          tone="error"
          message={error}
          action={failure?.isRetryable ? { label: "Retry", onPress: () => onRetry(file) } : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ progress: { paddingHorizontal: 14, paddingBottom: 14 } });
