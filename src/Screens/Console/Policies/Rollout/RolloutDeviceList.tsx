import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useRolloutDevices, type RolloutDevice, type RolloutState } from "../../../../Api/policies.ts";
import { AppText } from "../../../../Components/AppText.tsx";
import { CardSegment } from "../../../../Components/Card.tsx";
import { EmptyState } from "../../../../Components/EmptyState.tsx";
import { IconTile } from "../../../../Components/IconTile.tsx";
import { ListRow } from "../../../../Components/ListRow.tsx";
import { loadNextPage, PagingFooter } from "../../../../Components/PagingFooter.tsx";
import { SkeletonRows } from "../../../../Components/Skeleton.tsx";
import { useNow } from "../../../../Components/useNow.ts";
import { useRefreshControl } from "../../../../Components/useRefreshControl.tsx";
import { describeCommandError } from "../../../../Model/Commands/commandErrors.ts";
import { describeLastSeen, FORM_FACTOR_ICONS } from "../../../../Model/Devices/deviceStatus.ts";
import { joinDetails } from "../../../../Model/Text/formatText.ts";
import type { IconName } from "../../../../Model/iconName.ts";
import { ROLLOUT_STATES } from "../../../../Model/Policies/policyRollout.ts";
import { spacing } from "../../../../Model/theme.ts";
import type { ConsoleNavigation } from "../../../../Navigation/types.ts";
import { QueryErrorState, StaleDataNotice } from "../../QueryStates.tsx";

const EXPLANATIONS: Record<RolloutState, string> = {
  applied: "These devices have confirmed this version.",
  waiting: "These devices get this version when they next connect.",
  failed: "The policy is sent again automatically. Open a device to re-apply it now.",
};

const EMPTY_STATES: Record<RolloutState, { icon: IconName; title: string; message: string }> = {
  applied: {
    icon: "shield-sync-outline",
    title: "Not applied yet",
    message: "A device appears here once it confirms this version.",
  },
  waiting: { icon: "clock-check-outline", title: "Nothing is waiting", message: "Every assigned device has answered." },
  failed: { icon: "shield-check-outline", title: "No failures", message: "No device has refused this version." },
};

type Props = { policyId: string; state: RolloutState; onRefresh: () => Promise<unknown> };

export function RolloutDeviceList({ policyId, state, onRefresh }: Props): ReactNode {
  const query = useRolloutDevices(policyId, state);
  const refreshAll = () => Promise.all([query.refetch(), onRefresh()]);
  const refreshControl = useRefreshControl(refreshAll);
  const devices = query.data ?? [];
  const placeholder = query.isError ? (
    <QueryErrorState query={query} compact />
  ) : (
    <SkeletonRows label="Loading devices" />
  );
  return (
    <FlashList
      data={devices}
      keyExtractor={(device) => device.id}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === devices.length - 1}>
          <RolloutDeviceRow device={item} state={state} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <>
          {query.data && <StaleDataNotice query={query} onRetry={refreshAll} spaced />}
          {devices.length > 0 && (
            <AppText variant="secondary" style={styles.explanation}>
              {EXPLANATIONS[state]}
            </AppText>
          )}
        </>
      }
      ListEmptyComponent={query.data ? <EmptyState {...EMPTY_STATES[state]} compact /> : placeholder}
      ListFooterComponent={<PagingFooter query={query} />}
      onEndReached={() => loadNextPage(query)}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

function describeFailure(device: RolloutDevice): string {
  const hasDetail = device.errorCode === "platform_error" && device.error;
  return hasDetail
    ? `${describeCommandError(device)} The device reported: ${device.error}`
    : describeCommandError(device);
}

function RolloutDeviceRow({ device, state }: { device: RolloutDevice; state: RolloutState }): ReactNode {
  const navigation = useNavigation<ConsoleNavigation>();
  const now = useNow();
  const isFailed = state === "failed";
  return (
    <ListRow
      leading={<IconTile icon={FORM_FACTOR_ICONS[device.formFactor]} tone={ROLLOUT_STATES[state].tone} />}
      title={device.name}
      description={isFailed ? describeFailure(device) : joinDetails(device.model, describeLastSeen(device, now))}
      descriptionColor={isFailed ? "error" : undefined}
      chevron
      onPress={() => navigation.push("DeviceDetail", { deviceId: device.id })}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.xl },
  explanation: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
