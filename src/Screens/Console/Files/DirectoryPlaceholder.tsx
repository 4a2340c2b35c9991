import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { ErrorState } from "../../../Components/ErrorState.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import { describeDirectoryProblem, type DirectoryState } from "./directoryState.ts";

type Props = DirectoryState & { filterText: string; onClearFilter: () => void; onGoUp: () => void };

/** Fills the list while it has no rows. */
export function DirectoryPlaceholder(props: Props): ReactNode {
  const { directory, deviceName, isWaiting, filterText, onClearFilter, onGoUp } = props;
  const isOffline = useIsOffline();
  const { data, isRequesting, refreshListing } = directory;
  const problem = describeDirectoryProblem(directory);
  const errorCode = problem === null ? null : data?.failure?.errorCode;
  const goBackAction = { label: "Go back", icon: "arrow-left", onPress: onGoUp } as const;

  if (data?.listing && data.listing.entries.length > 0) {
    const message = `No name in this folder contains “${filterText.trim()}”.`;
    const action = { label: "Clear filters", onPress: onClearFilter };
    // The wrapper keeps it at the top, because the filter's keyboard covers the middle of the list.
    return (
      <View>
        <EmptyState compact icon="magnify" tone="neutral" title="No results" message={message} action={action} />
      </View>
    );
  }
  if (data?.listing) {
    const message = "Upload files or create a folder here.";
    return <EmptyState compact icon="folder-open-outline" title="This folder is empty" message={message} />;
  }
  if (isOffline) {
    const message = "This folder hasn’t been saved on your phone. Connect to the server to load it.";
    return <ErrorState compact isOffline message={message} onRetry={refreshListing} isRetrying={isRequesting} />;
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
        title="Folder not found"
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
        onRetry={refreshListing}
        isRetrying={isRequesting}
      />
    );
  }
  if (isWaiting) {
    const message = `This folder hasn’t been opened before. It appears as soon as ${deviceName} connects.`;
    return <EmptyState compact icon="clock-outline" tone="warning" title="Waiting for the device" message={message} />;
  }
  return <SkeletonRows rowCount={6} label="Loading folder" />;
}
