import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useGeofences } from "../../../Api/geofences.ts";
import { useAppLabels } from "../../../Api/kiosk.ts";
import type { PolicyInput } from "../../../Api/policies.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Icon } from "../../../Components/Icon.tsx";
import { listChangedFields } from "../../../Model/Policies/policyDraft.ts";
import { formatPolicyField, POLICY_FIELDS } from "../../../Model/Policies/policyFields.ts";
import { spacing } from "../../../Model/theme.ts";

type Props = { before: PolicyInput; after: PolicyInput };

/** One before-and-after row for each field of `POLICY_FIELDS` that differs. */
export function ChangeList({ before, after }: Props): ReactNode {
  const appLabels = useAppLabels([...before.kioskPackages, ...after.kioskPackages]);
  const geofenceNames = Object.fromEntries((useGeofences().data ?? []).map(({ id, name }) => [id, name]));
  const itemNames = { ...appLabels, ...geofenceNames };
  return (
    <View style={styles.list}>
      {listChangedFields(before, after).map((name) => {
        const { label, icon } = POLICY_FIELDS[name];
        const oldText = formatPolicyField(name, before[name], itemNames);
        const newText = formatPolicyField(name, after[name], itemNames);
        const description = oldText ? `${label}: from ${oldText} to ${newText}` : `${label}: ${newText}`;
        return (
          <View key={name} accessible role="group" aria-label={description} style={styles.row}>
            <Icon name={icon} />
            <View style={styles.texts}>
              <AppText>{label}</AppText>
              <AppText variant="secondary">
                {oldText !== "" && `${oldText} → `}
                <AppText variant="label" color="primary">
                  {newText}
                </AppText>
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: "row", alignItems: "center", gap: 14 },
  texts: { flex: 1 },
});
