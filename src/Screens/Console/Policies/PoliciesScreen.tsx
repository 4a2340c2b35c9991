import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useMembership } from "../../../Api/account.ts";
import { usePolicies } from "../../../Api/policies.ts";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { Fab, FAB_CLEARANCE } from "../../../Components/Fab.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { SkeletonCards } from "../../../Components/Skeleton.tsx";
import { TabHeader } from "../../../Components/TabHeader.tsx";
import { useRefreshControl } from "../../../Components/useRefreshControl.tsx";
import { OFFLINE_REASON } from "../../../Model/Commands/commandBlockers.ts";
import { formatCount, joinDetails } from "../../../Model/Text/formatText.ts";
import { spacing } from "../../../Model/theme.ts";
import type { ConsoleTabProps } from "../../../Navigation/types.ts";
import { QueryErrorState, StaleDataNotice } from "../QueryStates.tsx";
import { PolicyCard } from "./PolicyCard.tsx";

/** It has no empty state, because an organization's last policy cannot be deleted. */
export function PoliciesScreen({ navigation }: ConsoleTabProps<"Policies">): ReactNode {
  const { organization } = useMembership();
  const isOffline = useIsOffline();
  const query = usePolicies();
  const policies = query.data;
  const refreshControl = useRefreshControl(query.refetch);
  const subtitle = joinDetails(organization.name, policies && formatCount(policies.length, "policy", "policies"));
  const header = <TabHeader title="Policies" subtitle={subtitle} />;

  if (policies === undefined) {
    return (
      <Screen header={header}>
        <ScrollView contentContainerStyle={styles.placeholder}>
          {query.isError ? <QueryErrorState query={query} /> : <SkeletonCards cardCount={3} label="Loading policies" />}
        </ScrollView>
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      fab={
        <Fab
          icon="plus"
          label={isOffline ? OFFLINE_REASON : "New policy"}
          onPress={() => navigation.navigate("NewPolicy")}
          disabled={isOffline}
        />
      }
    >
      <View style={styles.notice}>
        <StaleDataNotice query={query} spaced />
      </View>
      <FlashList
        data={policies}
        keyExtractor={(policy) => policy.id}
        renderItem={({ item }) => (
          <PolicyCard policy={item} onPress={() => navigation.navigate("PolicyEditor", { policyId: item.id })} />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, paddingHorizontal: spacing.md },
  notice: { paddingHorizontal: spacing.md },
  content: { paddingHorizontal: spacing.md, paddingBottom: FAB_CLEARANCE },
});
