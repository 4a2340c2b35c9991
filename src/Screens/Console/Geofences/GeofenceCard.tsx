import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Geofence } from "../../../Api/geofences.ts";
import type { Policy } from "../../../Api/types.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { IconTile } from "../../../Components/IconTile.tsx";
import { StatusChip } from "../../../Components/StatusChip.tsx";
import { Touchable } from "../../../Components/Touchable.tsx";
import { useStyles } from "../../../Components/useTheme.ts";
import { joinDetails } from "../../../Model/Text/formatText.ts";
import { describeGeofence, formatPolicyNames, GEOFENCE_ACTIONS } from "../../../Model/Location/geofenceText.ts";
import { radii, spacing, type Theme } from "../../../Model/theme.ts";

/** `usingPolicies` is undefined while the policies are not loaded. */
type Props = { geofence: Geofence; usingPolicies: Policy[] | undefined; onPress: () => void };

export function GeofenceCard({ geofence, usingPolicies, onPress }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const rule = describeGeofence(geofence);
  const isUnused = usingPolicies?.length === 0;
  const usage = usingPolicies && (isUnused ? "Not in any policy yet" : `In ${formatPolicyNames(usingPolicies)}`);
  return (
    <Touchable label={joinDetails(geofence.name, rule, usage)} onPress={onPress} style={styles.card}>
      <IconTile icon={GEOFENCE_ACTIONS[geofence.action].icon} tone={isUnused ? "neutral" : "primary"} />
      <View style={styles.content}>
        <AppText variant="rowTitle" numberOfLines={3}>
          {geofence.name}
        </AppText>
        <AppText variant="secondary">{rule}</AppText>
        {usage && (
          <View style={styles.usage}>
            <StatusChip
              label={usage}
              icon={isUnused ? "alert-outline" : "shield-check-outline"}
              tone={isUnused ? "warning" : "neutral"}
              outlined={!isUnused}
            />
          </View>
        )}
      </View>
    </Touchable>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    card: {
      flexDirection: "row",
      gap: spacing.md,
      paddingHorizontal: 14,
      paddingVertical: spacing.md,
      borderRadius: radii.card,
      backgroundColor: theme.surface,
    },
    content: { flex: 1 },
    usage: { flexDirection: "row", marginTop: 6 },
  });
