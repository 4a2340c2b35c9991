import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "../Model/iconName.ts";
import { spacing, type Tone } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { Button } from "./Button.tsx";
import { IconTile } from "./IconTile.tsx";

type Props = {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void; icon?: IconName; pending?: boolean; disabled?: boolean };
  /** A smaller illustration and a tonal button, for a state that shares the screen with other content. */
  compact?: boolean;
};

/** Fills the free space of its parent and centres itself there. */
export function EmptyState({ icon, tone, title, message, action, compact }: Props): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={compact ? 72 : 120} />
      <AppText variant={compact ? "screenTitle" : "headline"} role="heading" centered style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" centered style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Button
          {...action}
          icon={action.disabled ? undefined : action.icon}
          variant={compact ? "tonal" : "filled"}
          style={styles.action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xl,
  },
  title: { marginTop: 20 },
  message: { maxWidth: 340, marginTop: 6 },
  action: { marginTop: spacing.xl },
});
