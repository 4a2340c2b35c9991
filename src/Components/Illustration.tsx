import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "./AppText.tsx";
import { IconTile } from "./IconTile.tsx";
import type { IconName } from "../Model/iconName.ts";
import { spacing, type Tone } from "../Model/theme.ts";

/** Below this window height, at normal text size, the full-size icon would push the explanation under the footer. */
const COMPACT_HEIGHT = 720;

type Props = { icon: IconName; tone?: Tone; title: string; message: string; children?: ReactNode };

export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < COMPACT_HEIGHT;
}

/** A large icon, a title and a sentence with `children` below them, centred in a scrolling `Screen`. */
export function Illustration({ icon, tone, title, message, children }: Props): ReactNode {
  const isCompact = useIsCompactHeight();
  return (
    <View style={styles.container}>
      <View style={[styles.heading, isCompact && styles.compactHeading]}>
        <IconTile icon={icon} tone={tone} size={isCompact ? 64 : 120} />
        <AppText variant="headline" role="heading" centered style={isCompact ? styles.compactTitle : styles.title}>
          {title}
        </AppText>
        <AppText color="onSurfaceVariant" centered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: spacing.sm, paddingHorizontal: spacing.md },
  heading: { alignItems: "center", gap: 6, paddingVertical: spacing.lg },
  compactHeading: { paddingVertical: spacing.xs },
  title: { marginTop: 14 },
  compactTitle: { marginTop: spacing.xs },
});
