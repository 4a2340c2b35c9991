import type { ReactNode } from "react";
import { hasProblemCode } from "../../../Api/errors.ts";
import { useListedPolicy, usePolicy } from "../../../Api/policies.ts";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import type { ConsoleScreenProps } from "../../../Navigation/types.ts";
import { QueryErrorState, StaleDataNotice } from "../QueryStates.tsx";
import { DeletedPolicyScreen } from "./DeletedPolicyScreen.tsx";
import { PolicyEditor } from "./Editor/PolicyEditor.tsx";

export function PolicyEditorScreen({ navigation, route }: ConsoleScreenProps<"PolicyEditor">): ReactNode {
  const { policyId, versionToLoad, restoredDraft } = route.params;
  const query = usePolicy(policyId);
  const listed = useListedPolicy(policyId);
  const policy = query.data ?? listed?.policy ?? restoredDraft?.base;
  const isDeleted = hasProblemCode(query.error, "not_found");

  if (policy !== undefined) {
    return (
      <PolicyEditor
        key={policyId}
        policy={policy}
        isDeleted={isDeleted}
        restoredDraft={restoredDraft}
        versionToLoad={versionToLoad}
        staleDataNotice={<StaleDataNotice query={query} updatedAt={query.dataUpdatedAt || listed?.updatedAt} />}
        onRefresh={query.refetch}
      />
    );
  }
  if (isDeleted) return <DeletedPolicyScreen />;
  return (
    <Screen scroll header={<ScreenHeader title="Policy" onBack={navigation.goBack} />}>
      {query.isError ? <QueryErrorState query={query} /> : <SkeletonRows rowCount={6} label="Loading policy" />}
    </Screen>
  );
}
