import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { hasProblemCode } from "../../../Api/errors.ts";
import { usePolicy, type PolicyDetail } from "../../../Api/policies.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Card } from "../../../Components/Card.tsx";
import { CountTile } from "../../../Components/CountTile.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { joinDetails } from "../../../Model/Text/formatText.ts";
import {
  describeRolloutProgress,
  ROLLOUT_STATE_NAMES,
  ROLLOUT_STATES,
  selectUrgentState,
} from "../../../Model/Policies/policyRollout.ts";
import { spacing } from "../../../Model/theme.ts";
import type { ConsoleScreenProps } from "../../../Navigation/types.ts";
import { QueryErrorState } from "../QueryStates.tsx";
import { DeletedPolicyScreen } from "./DeletedPolicyScreen.tsx";
import { RolloutBar } from "./Rollout/RolloutBar.tsx";
import { RolloutDeviceList } from "./Rollout/RolloutDeviceList.tsx";
import { RolloutSkeleton } from "./Rollout/RolloutSkeleton.tsx";

export function PolicyRolloutScreen({ navigation, route }: ConsoleScreenProps<"PolicyRollout">): ReactNode {
  const query = usePolicy(route.params.policyId);
  const policy = query.data;
  const subtitle = policy && joinDetails(`Version ${policy.version}`, policy.name);
  const header = <ScreenHeader title="Rollout" subtitle={subtitle} onBack={navigation.goBack} />;
  if (hasProblemCode(query.error, "not_found")) return <DeletedPolicyScreen />;
  if (policy === undefined) {
    return (
      <Screen scroll header={header}>
        {query.isError ? <QueryErrorState query={query} /> : <RolloutSkeleton />}
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <RolloutContent policy={policy} onRefresh={query.refetch} />
    </Screen>
  );
}

function RolloutContent({ policy, onRefresh }: { policy: PolicyDetail; onRefresh: () => Promise<unknown> }): ReactNode {
  const { rollout } = policy;
  const [selectedState, setSelectedState] = useState(() => selectUrgentState(rollout));
  return (
    <>
      <View style={styles.summary}>
        <Card padded>
          <AppText variant="rowTitle">{describeRolloutProgress(rollout)}</AppText>
          <RolloutBar rollout={rollout} />
        </Card>
        <View role="radiogroup" aria-label="Rollout state" style={styles.tiles}>
          {ROLLOUT_STATE_NAMES.map((state) => (
            <CountTile
              key={state}
              {...ROLLOUT_STATES[state]}
              role="radio"
              count={rollout[state]}
              selected={state === selectedState}
              onPress={() => setSelectedState(state)}
            />
          ))}
        </View>
      </View>
      <RolloutDeviceList key={selectedState} policyId={policy.id} state={selectedState} onRefresh={onRefresh} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  tiles: { flexDirection: "row", gap: spacing.sm },
});
