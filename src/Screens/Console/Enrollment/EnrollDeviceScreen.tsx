import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { describeError } from "../../../Api/describeError.ts";
import { useCreateEnrollmentToken, useOpenEnrollmentTokens } from "../../../Api/enrollmentTokens.ts";
import { useGroups } from "../../../Api/groups.ts";
import { usePolicies } from "../../../Api/policies.ts";
import type { Policy } from "../../../Api/types.ts";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { Card } from "../../../Components/Card.tsx";
import { IconTile } from "../../../Components/IconTile.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { OfflineBanner } from "../../../Components/OfflineBanner.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { Section } from "../../../Components/Section.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import { usePendingAction } from "../../../Components/usePendingAction.ts";
import { OFFLINE_REASON } from "../../../Model/Commands/commandBlockers.ts";
import type { ConsoleScreenProps } from "../../../Navigation/types.ts";
import { QueryErrorState } from "../QueryStates.tsx";
import { GroupPickerRow } from "./GroupPickerRow.tsx";
import { OpenTokensSection } from "./OpenTokensSection.tsx";
import { PolicyPickerRow } from "./PolicyPickerRow.tsx";

/** The oldest policy is the default one that came with the organization, whatever its name is now. */
function findOldestPolicy(policies: Policy[]): Policy | undefined {
  return [...policies].sort((first, second) => first.createdAt.localeCompare(second.createdAt))[0];
}

export function EnrollDeviceScreen({ navigation }: ConsoleScreenProps<"EnrollDevice">): ReactNode {
  const isOffline = useIsOffline();
  const groups = useGroups();
  const policies = usePolicies();
  const openTokens = useOpenEnrollmentTokens();
  const createToken = useCreateEnrollmentToken();
  const [groupId, setGroupId] = useState<string | null>(null);
  const [policyId, setPolicyId] = useState<string | null>(null);

  // Looked up on each render, because another administrator can delete the chosen group or policy.
  const group = groups.data?.find(({ id }) => id === groupId);
  const policy = policies.data?.find(({ id }) => id === policyId) ?? findOldestPolicy(policies.data ?? []);
  const failedQuery = [groups, policies].find((query) => query.isError);
  const refetchAll = () => Promise.all([groups.refetch(), policies.refetch(), openTokens.refetch()]);
  const retry = usePendingAction(refetchAll);
  const openToken = (tokenId: string) => navigation.navigate("EnrollmentToken", { tokenId });
  const header = <ScreenHeader title="Enroll device" onBack={navigation.goBack} />;

  if (!groups.data || !policies.data || !policy) {
    return (
      <Screen scroll header={header}>
        {failedQuery ? (
          <QueryErrorState query={failedQuery} onRetry={refetchAll} />
        ) : (
          <SkeletonRows rowCount={3} label="Loading groups and policies" />
        )}
      </Screen>
    );
  }

  const submitChoices = () =>
    createToken.mutate({ policyId: policy.id, groupId: group?.id ?? null }, { onSuccess: ({ id }) => openToken(id) });
  const footer = (
    <>
      {createToken.error && !isOffline && <Notice tone="error" message={describeError(createToken.error)} />}
      <Button
        icon={isOffline ? undefined : "qrcode"}
        label={isOffline ? OFFLINE_REASON : "Create token"}
        onPress={submitChoices}
        pending={createToken.isPending}
        disabled={isOffline}
      />
    </>
  );
  return (
    <Screen scroll header={header} footer={footer} onRefresh={refetchAll}>
      {isOffline && (
        <OfflineBanner updatedAt={openTokens.dataUpdatedAt} onRetry={retry.runAction} isRetrying={retry.isPending} />
      )}
      <Card padded style={styles.introduction}>
        <IconTile icon="qrcode-scan" size={56} />
        <View style={styles.texts}>
          <AppText variant="rowTitle">One token, one device</AppText>
          <AppText variant="secondary">The device scans or types it within 24 hours, and appears in Devices.</AppText>
        </View>
      </Card>
      <Section title="Assign the device to">
        <GroupPickerRow group={group} onSelect={setGroupId} />
        <PolicyPickerRow policy={policy} onSelect={setPolicyId} />
      </Section>
      <OpenTokensSection onOpenToken={openToken} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: "row", alignItems: "center", gap: 14 },
  texts: { flex: 1, gap: 2 },
});
