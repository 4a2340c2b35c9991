import { FlashList } from "@shopify/flash-list";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { hasProblemCode } from "../../../Api/errors.ts";
import { usePolicyVersions, type PolicyVersion } from "../../../Api/policies.ts";
import { ConfirmSheet } from "../../../Components/ConfirmSheet.tsx";
import { loadNextPage, PagingFooter } from "../../../Components/PagingFooter.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { SkeletonCards } from "../../../Components/Skeleton.tsx";
import { useRefreshControl } from "../../../Components/useRefreshControl.tsx";
import { spacing } from "../../../Model/theme.ts";
import type { ConsoleScreenProps } from "../../../Navigation/types.ts";
import { QueryErrorState, StaleDataNotice } from "../QueryStates.tsx";
import { DeletedPolicyScreen } from "./DeletedPolicyScreen.tsx";
import { VersionCard } from "./History/VersionCard.tsx";

export function PolicyHistoryScreen({ navigation, route }: ConsoleScreenProps<"PolicyHistory">): ReactNode {
  const { policyId, hasDraft } = route.params;
  const query = usePolicyVersions(policyId);
  const refreshControl = useRefreshControl(query.refetch);
  const [versionToConfirm, setVersionToConfirm] = useState<PolicyVersion | null>(null);
  const versions = query.data;
  const header = (
    <ScreenHeader title="Version history" subtitle={versions?.[0]?.settings.name} onBack={navigation.goBack} />
  );

  const loadVersion = (versionToLoad: PolicyVersion) => {
    setVersionToConfirm(null);
    navigation.popTo("PolicyEditor", { policyId, versionToLoad });
  };

  if (hasProblemCode(query.error, "not_found")) return <DeletedPolicyScreen />;
  if (versions === undefined) {
    return (
      <Screen scroll header={header}>
        {query.isError ? <QueryErrorState query={query} /> : <SkeletonCards cardCount={3} label="Loading versions" />}
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <FlashList
        // A version's changes need the one before it, so the last loaded version waits for the next page.
        data={query.hasNextPage ? versions.slice(0, -1) : versions}
        keyExtractor={({ version }) => String(version)}
        renderItem={({ item, index }) => (
          <VersionCard
            version={item}
            previous={versions[index + 1]}
            isCurrent={index === 0}
            onLoad={hasDraft ? setVersionToConfirm : loadVersion}
          />
        )}
        ListHeaderComponent={<StaleDataNotice query={query} spaced />}
        ListFooterComponent={<PagingFooter query={query} />}
        onEndReached={() => loadNextPage(query)}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      {versionToConfirm && (
        <ConfirmSheet
          visible
          onClose={() => setVersionToConfirm(null)}
          icon="history"
          title="Replace your draft?"
          message={`The settings of version ${versionToConfirm.version} replace your unsaved changes.`}
          confirmLabel="Replace draft"
          onConfirm={() => loadVersion(versionToConfirm)}
          destructive
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xl },
});
