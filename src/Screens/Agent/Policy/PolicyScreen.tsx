import type { ReactNode } from "react";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { Section } from "../../../Components/Section.tsx";
import { PERMISSIONS } from "../../../Model/Devices/permissionText.ts";
import { useAgentState, useOrganizationName } from "../AgentContext.ts";
import type { AgentScreenProps } from "../navigationTypes.ts";
import { usePolicyRules } from "./usePolicyRules.ts";

/** More lines than any rule needs, also with large text. */
const RULE_LINE_COUNT = 8;

export function PolicyScreen({ navigation }: AgentScreenProps<"Policy">): ReactNode {
  const { assignedPolicy, violations } = useAgentState();
  const organizationName = useOrganizationName();
  const { policy, rules } = usePolicyRules();
  const enforcedRules = rules.filter((rule) => rule.status !== "notEnforced");
  const unenforcedRules = rules.filter((rule) => rule.status === "notEnforced");

  return (
    <Screen
      scroll
      header={
        <ScreenHeader
          title={policy?.name ?? "Policy"}
          subtitle={policy ? `Version ${policy.version}` : undefined}
          onBack={navigation.goBack}
        />
      }
    >
      {assignedPolicy && violations.includes("policy") && (
        <Notice
          icon="shield-sync-outline"
          message={`${assignedPolicy.name}, version ${assignedPolicy.version}, is assigned but not applied yet.`}
        />
      )}
      {enforcedRules.length > 0 && (
        <Section title="Rules that apply" footnote={`Set by ${organizationName}.`}>
          {enforcedRules.map(({ icon, text, status }) => (
            <ListRow
              key={text}
              icon={icon}
              title={text}
              titleLineCount={RULE_LINE_COUNT}
              description={status === "notMet" ? "Not met on this device" : undefined}
              descriptionColor="error"
              iconColor={status === "notMet" ? "error" : undefined}
            />
          ))}
        </Section>
      )}
      {unenforcedRules.length > 0 && (
        <Section title="Not enforced on this device">
          {unenforcedRules.map(({ icon, text, missingCapability: capability }) => (
            <ListRow
              key={text}
              icon={icon}
              title={text}
              titleLineCount={RULE_LINE_COUNT}
              descriptionColor="warning"
              {...(capability === "deviceOwner"
                ? { description: "Needs a fully managed device" }
                : {
                    description: PERMISSIONS[capability].missingTitle,
                    chevron: true,
                    onPress: () => navigation.navigate("Grant", { permission: capability }),
                  })}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
}
