import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { PolicyInput } from "../../../Api/policies.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Icon } from "../../../Components/Icon.tsx";
import { listPolicyHighlights, POLICY_FIELDS } from "../../../Model/Policies/policyFields.ts";
import { spacing } from "../../../Model/theme.ts";

/** The settings that restrict or enable something, each with the icon of its row in the editor. */
export function PolicyHighlights({ policy }: { policy: PolicyInput }): ReactNode {
  return (
    <View style={styles.list}>
      {listPolicyHighlights(policy).map(({ name, text }) => (
        <View key={name} style={styles.item}>
          <Icon name={POLICY_FIELDS[name].icon} size={16} />
          <AppText variant="secondary" color="onSurface" style={styles.text}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.md, rowGap: spacing.xs },
  item: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  text: { flexShrink: 1 },
});
