import type { ReactNode } from "react";
import { hasProblemCode } from "../../../Api/errors.ts";
import { useListedPolicy, usePolicy } from "../../../Api/policies.ts";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import type { ConsoleScreenProps } from "../../../Navigation/types.ts";
import { QueryErrorState, StaleDataNotice } from "../QueryStates.tsx";
import { PolicyEditor } from "./Editor/PolicyEditor.tsx";

export function PolicyEditorScreen({ navigation, route }: ConsoleScreenProps<"PolicyEditor">): ReactNode {
  const { policyId, versionToLoad } = route.params;
  const query = usePolicy(policyId);
  const listed = useListedPolicy(policyId);
  const policy = query.data ?? listed?.policy;
  const isDeleted = hasProblemCode(query.error, "not_found");

  if (policy !== undefined && !isDeleted) {
    return (
      <PolicyEditor
        key={policyId}
        policy={policy}
        versionToLoad={versionToLoad}
        staleDataNotice={<StaleDataNotice query={query} updatedAt={query.dataUpdatedAt || listed?.updatedAt} />}
        onRefresh={query.refetch}
      />
    );
  }
  return (
    <Screen scroll header={<ScreenHeader title="Policy" onBack={navigation.goBack} />}>
      {isDeleted && (
        <EmptyState
          icon="shield-off-outline"
          tone="neutral"
          title="Policy not found"
          message="It has been deleted."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      )}
      {!isDeleted &&
        (query.isError ? <QueryErrorState query={query} /> : <SkeletonRows rowCount={6} label="Loading policy" />)}
    </Screen>
  );
}
