import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../../../Components/AppText.tsx";
import { useStyles } from "../../../Components/useTheme.ts";
import { radii, spacing, type Theme } from "../../../Model/theme.ts";

type Props = { stepIndex: number; stepCount: number; label?: string };

export function StepProgress({ stepIndex, stepCount, label }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: insets.top }]}>
      <View aria-hidden style={styles.bar}>
        {Array.from({ length: stepCount }, (_, index) => (
          <View
            key={index}
            style={[styles.segment, index <= stepIndex && styles.reached, index === stepIndex && styles.current]}
          />
        ))}
      </View>
      <AppText variant="secondary" aria-live="polite">
        {label ?? `Step ${stepIndex + 1} of ${stepCount}`}
      </AppText>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    header: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: 20, paddingBottom: spacing.xs },
    bar: { flexDirection: "row", gap: spacing.xs },
    segment: { flex: 1, height: 6, borderRadius: radii.pill, backgroundColor: theme.outlineVariant },
    reached: { backgroundColor: theme.primary },
    current: { opacity: 0.45 },
  });
