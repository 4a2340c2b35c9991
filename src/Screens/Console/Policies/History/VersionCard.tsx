import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { PolicyVersion } from "../../../../Api/policies.ts";
import { AppText } from "../../../../Components/AppText.tsx";
import { Button } from "../../../../Components/Button.tsx";
import { Card } from "../../../../Components/Card.tsx";
import { StatusChip } from "../../../../Components/StatusChip.tsx";
import { useNow } from "../../../../Components/useNow.ts";
import { joinDetails } from "../../../../Model/Text/formatText.ts";
import { formatDateTime } from "../../../../Model/Text/formatTime.ts";
import { listChangedFields, toComparedInput, toPolicyInput } from "../../../../Model/Policies/policyDraft.ts";
import { spacing } from "../../../../Model/theme.ts";
import { ChangeList } from "../ChangeList.tsx";
import { PolicyHighlights } from "../PolicyHighlights.tsx";

type Props = {
  version: PolicyVersion;
  /** Undefined for the first version. */
  previous: PolicyVersion | undefined;
  isCurrent: boolean;
  onLoad: (version: PolicyVersion) => void;
};

export function VersionCard({ version, previous, isCurrent, onLoad }: Props): ReactNode {
  const now = useNow();
  return (
    <Card divided style={styles.card}>
      <View style={styles.block}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" role="heading">{`Version ${version.version}`}</AppText>
          {isCurrent && <StatusChip label="Current" tone="success" icon="check" />}
        </View>
        <AppText variant="secondary">
          {joinDetails(formatDateTime(version.createdAt, now), version.authorEmail)}
        </AppText>
      </View>
      <View style={styles.block}>
        <VersionChanges version={version} previous={previous} />
      </View>
      {!isCurrent && (
        <Button
          variant="text"
          icon="restore"
          label="Load as draft"
          accessibilityLabel={`Load version ${version.version} as draft`}
          onPress={() => onLoad(version)}
        />
      )}
    </Card>
  );
}

function VersionChanges({ version, previous }: Pick<Props, "version" | "previous">): ReactNode {
  const after = toComparedInput(version);
  if (previous === undefined) {
    return (
      <>
        <AppText>Created with these settings</AppText>
        <PolicyHighlights policy={after} />
      </>
    );
  }
  const before = toPolicyInput(previous.settings);
  if (listChangedFields(before, after).length > 0) return <ChangeList before={before} after={after} />;
  return (
    <AppText color="onSurfaceVariant">
      Sent again with the same settings, as happens when one of its geofences changes.
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm },
  block: { gap: 2, paddingHorizontal: 14, paddingVertical: spacing.md },
  titleLine: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
