import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { describeError } from "../../../Api/describeError.ts";
import type { DirectoryQuery } from "../../../Api/Files/directories.ts";
import { useIsOffline } from "../../../Api/useApi.ts";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { ErrorState } from "../../../Components/ErrorState.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { OfflineBanner } from "../../../Components/OfflineBanner.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import { describeCommandFailure } from "../../../Model/commandErrors.ts";
import { formatNumber } from "../../../Model/formatText.ts";
import { toEpochMs } from "../../../Model/formatTime.ts";
import { spacing } from "../../../Model/theme.ts";

type Props = {
  directory: DirectoryQuery;
  deviceName: string;
  /** The device has not answered the request for a listing in the time that a connected one takes. */
  isWaiting: boolean;
};

/** An earlier failure is no longer news while the next request is under way. */
function describeProblem({ data, error }: DirectoryQuery): string | null {
  if (error) return describeError(error);
  return data?.failure && !data.isRefreshing ? describeCommandFailure(data.failure) : null;
}

/** Says why the listing below it may not be what the device holds now. */
export function DirectoryNotice(props: Props): ReactNode {
  const notice = renderNotice(props, useIsOffline());
  return notice && <View style={styles.notice}>{notice}</View>;
}

function renderNotice({ directory, deviceName, isWaiting }: Props, isOffline: boolean): ReactNode {
  const { data, isRequesting, refresh } = directory;
  if (!data?.listing) return null;
  const { entries, totalCount } = data.listing;
  const problem = describeProblem(directory);

  if (isOffline) {
    return <OfflineBanner updatedAt={toEpochMs(data.listedAt ?? 0)} onRetry={refresh} isRetrying={isRequesting} />;
  }
  if (problem !== null) {
    const action = { label: "Retry", onPress: refresh, pending: isRequesting };
    return <Notice tone="error" title="This may be out of date" message={problem} action={action} />;
  }
  if (isWaiting) {
    const message = `${deviceName} isn’t answering. This is its last listing; changes wait until it connects.`;
    return <Notice tone="warning" icon="clock-outline" message={message} />;
  }
  if (totalCount > entries.length) {
    const message = `Only ${formatNumber(entries.length)} of this folder’s ${formatNumber(totalCount)} items are shown.`;
    return <Notice tone="warning" message={message} />;
  }
  return null;
}

type PlaceholderProps = Props & { filterText: string; onClearFilter: () => void; onGoUp: () => void };

/** Fills the list while it has no rows. */
export function DirectoryPlaceholder(props: PlaceholderProps): ReactNode {
  const { directory, deviceName, isWaiting, filterText, onClearFilter, onGoUp } = props;
  const isOffline = useIsOffline();
  const { data, isRequesting, refresh } = directory;
  const problem = describeProblem(directory);
  const errorCode = problem === null ? null : data?.failure?.errorCode;
  const goBackAction = { label: "Go back", icon: "arrow-left", onPress: onGoUp } as const;

  if (data?.listing && data.listing.entries.length > 0) {
    const message = `No name in this folder contains “${filterText.trim()}”.`;
    const action = { label: "Clear filter", onPress: onClearFilter };
    return <EmptyState compact icon="magnify" tone="neutral" title="No results" message={message} action={action} />;
  }
  if (data?.listing) {
    const message = "Upload files or create a folder here.";
    return <EmptyState compact icon="folder-open-outline" title="This folder is empty" message={message} />;
  }
  if (isOffline) {
    const message = "This folder hasn’t been saved on your phone. Connect to the server to load it.";
    return <ErrorState compact isOffline message={message} onRetry={refresh} isRetrying={isRequesting} />;
  }
  if (errorCode === "path_not_accessible") {
    const message = "Android keeps other apps’ private files, and anything outside shared storage, out of reach.";
    return (
      <EmptyState
        compact
        icon="folder-lock-outline"
        tone="neutral"
        title="Path not accessible"
        message={message}
        action={goBackAction}
      />
    );
  }
  if (errorCode === "path_not_found") {
    const message = "Someone moved or deleted it on the device.";
    return (
      <EmptyState
        compact
        icon="folder-remove-outline"
        tone="neutral"
        title="This folder is gone"
        message={message}
        action={goBackAction}
      />
    );
  }
  if (problem !== null) {
    return (
      <ErrorState
        compact
        title="Couldn’t open this folder"
        message={problem}
        onRetry={refresh}
        isRetrying={isRequesting}
      />
    );
  }
  if (isWaiting) {
    const message = "This folder hasn’t been opened before. It appears here as soon as the device connects.";
    return (
      <EmptyState compact icon="clock-outline" tone="warning" title={`Waiting for ${deviceName}`} message={message} />
    );
  }
  return <SkeletonRows rowCount={6} label="Loading folder" />;
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm } });
