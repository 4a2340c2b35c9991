import type { ReactNode } from "react";
import { ListRow } from "../../../Components/ListRow.tsx";
import { formatCount, joinDetails } from "../../../Model/Text/formatText.ts";
import { useAgentState } from "../AgentContext.ts";
import { usePolicyRules } from "../Policy/usePolicyRules.ts";

export function PolicyRow({ onPress }: { onPress: () => void }): ReactNode {
  const { assignedPolicy } = useAgentState();
  const { policy, rules } = usePolicyRules();
  if (policy === null) {
    return (
      <ListRow icon="shield-sync-outline" title={assignedPolicy?.name ?? "Policy"} description="Not applied yet" />
    );
  }

  const unenforcedCount = rules.filter((rule) => rule.status === "notEnforced").length;
  const enforcedCount = rules.length - unenforcedCount;
  return (
    <ListRow
      icon="shield-check-outline"
      title={policy.name}
      description={joinDetails(
        `Version ${policy.version}`,
        enforcedCount > 0 && formatCount(enforcedCount, "rule applies", "rules apply"),
        unenforcedCount > 0 &&
          `${enforcedCount > 0 ? unenforcedCount : formatCount(unenforcedCount, "rule")} not enforced`,
      )}
      chevron
      onPress={onPress}
    />
  );
}
