import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import type { IconName } from "../Model/iconName.ts";
import { spacing, type Tone } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { CountdownRing } from "./CountdownRing.tsx";
import { IconTile } from "./IconTile.tsx";

/** Below this window height, at normal text size, the full-size icon would push `children` under the footer. */
const COMPACT_HEIGHT = 720;

type Props = {
  icon: IconName;
  tone?: Tone;
  /** Replaces the icon with a ring. */
  countdown?: { remainingMs: number; totalMs: number };
  title: string;
  message: ReactNode;
  /** Starts at a fixed height instead of being centred, so that the icon stays in place from step to step. */
  anchored?: boolean;
  children?: ReactNode;
};

/** A large icon, a title and a sentence with `children` below them, centred in a scrolling `Screen`. */
export function Illustration({ icon, tone, countdown, title, message, anchored, children }: Props): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const spareHeight = height / fontScale - COMPACT_HEIGHT;
  const isCompact = spareHeight < 0 && Boolean(children);
  return (
    <View style={[styles.container, anchored ? { paddingTop: Math.max(spareHeight / 2, 0) } : styles.centred]}>
      <View style={[styles.heading, isCompact && styles.compactHeading]}>
        {countdown ? (
          <CountdownRing {...countdown} size={isCompact ? 104 : 120} />
        ) : (
          <IconTile icon={icon} tone={tone} size={isCompact ? 64 : 120} />
        )}
        <AppText
          variant="headline"
          role="heading"
          aria-live="polite"
          centered
          style={isCompact ? styles.compactTitle : styles.title}
        >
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
  // With the page margin, the padding lines the children up with the buttons of the footer.
  container: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.xs },
  centred: { justifyContent: "center" },
  heading: { alignItems: "center", gap: 6, paddingHorizontal: spacing.sm, paddingVertical: spacing.lg },
  compactHeading: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  title: { marginTop: 14 },
  compactTitle: { marginTop: spacing.xs },
});
