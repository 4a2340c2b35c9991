import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Violation } from "../../../Api/types.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Card } from "../../../Components/Card.tsx";
import { IconTile } from "../../../Components/IconTile.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { formatRelativeTime } from "../../../Model/Text/formatTime.ts";
import type { IconName } from "../../../Model/iconName.ts";
import { spacing, type Tone } from "../../../Model/theme.ts";

type Props = {
  /** Null while the server has not evaluated the device or no longer accepts it. */
  violations: readonly Violation[] | null;
  lastSyncAt: number | null;
};

function describeCompliance(violations: Props["violations"]): { title: string; icon: IconName; tone: Tone } {
  if (violations === null) return { title: "Status unknown", icon: "shield-sync-outline", tone: "neutral" };
  if (violations.length === 0) return { title: "Compliant", icon: "shield-check", tone: "success" };
  return { title: "Non-compliant", icon: "shield-alert", tone: "error" };
}

export function StatusCard({ violations, lastSyncAt }: Props): ReactNode {
  const now = useNow();
  const { title, icon, tone } = describeCompliance(violations);
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText variant="headline" role="heading" aria-live="polite" centered style={styles.title}>
        {title}
      </AppText>
      <AppText variant="secondary" centered>
        {lastSyncAt === null ? "Not synced yet" : `Last sync ${formatRelativeTime(lastSyncAt, now)}`}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", paddingHorizontal: spacing.lg, paddingVertical: 22 },
  title: { marginTop: spacing.sm },
});
