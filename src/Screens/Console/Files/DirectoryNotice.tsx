import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { Notice } from "../../../Components/Notice.tsx";
import { OfflineBanner } from "../../../Components/OfflineBanner.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { formatNumber } from "../../../Model/Text/formatText.ts";
import { formatRelativeTime, toEpochMs } from "../../../Model/Text/formatTime.ts";
import { spacing } from "../../../Model/theme.ts";
import { describeDirectoryProblem, type DirectoryState } from "./directoryState.ts";

/** Says why the listing below it may not be what the device holds now. */
export function DirectoryNotice(props: DirectoryState): ReactNode {
  const notice = renderNotice(props, useIsOffline(), useNow());
  return notice && <View style={styles.notice}>{notice}</View>;
}

function renderNotice(
  { directory, deviceName, isWaiting }: DirectoryState,
  isOffline: boolean,
  now: number,
): ReactNode {
  const { data, isRequesting, refreshListing } = directory;
  if (!data?.listing) return null;
  const { entries, totalCount } = data.listing;
  const listedAt = toEpochMs(data.listedAt ?? 0);
  const problem = describeDirectoryProblem(directory);

  if (isOffline) {
    return <OfflineBanner updatedAt={listedAt} onRetry={refreshListing} isRetrying={isRequesting} />;
  }
  if (problem !== null) {
    const action = { label: "Retry", onPress: refreshListing, pending: isRequesting };
    return <Notice tone="error" title="This may be out of date" message={problem} action={action} />;
  }
  if (isWaiting) {
    const message = `${deviceName} isn’t answering. Changes wait until it connects. Listed ${formatRelativeTime(listedAt, now)}.`;
    return <Notice tone="warning" icon="clock-outline" message={message} />;
  }
  if (totalCount > entries.length) {
    const message = `Only ${formatNumber(entries.length)} of this folder’s ${formatNumber(totalCount)} items are shown.`;
    return <Notice tone="warning" message={message} />;
  }
  return null;
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm } });
