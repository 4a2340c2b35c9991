import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { IconName } from "../Model/iconName.ts";
import { getContainerColor, radii, spacing, TOUCH_TARGET_SIZE, type Tone } from "../Model/theme.ts";
import { AppText } from "./AppText.tsx";
import { Icon } from "./Icon.tsx";
import { Spinner } from "./Spinner.tsx";
import { Touchable } from "./Touchable.tsx";
import { useTheme } from "./useTheme.ts";

const DEFAULT_ICONS: Record<Tone, IconName> = {
  primary: "information-outline",
  neutral: "information-outline",
  success: "check-circle-outline",
  warning: "alert-outline",
  error: "alert-circle-outline",
};

type Props = {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Replaces the icon with a spinner. */
  pending?: boolean;
  action?: { label: string; onPress: () => void; pending?: boolean; disabled?: boolean; accessibilityLabel?: string };
};

/** A tinted banner within the content. */
export function Notice({ tone = "primary", icon, title, message, pending, action }: Props): ReactNode {
  const theme = useTheme();
  // A grey action would look disabled.
  const actionColor = tone === "neutral" ? "primary" : tone;
  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      // Android announces a live region, but not the alert role.
      aria-live={tone === "error" ? "polite" : undefined}
      style={[
        styles.notice,
        { backgroundColor: getContainerColor(theme, tone) },
        // The neutral tint alone barely differs from the page.
        tone === "neutral" && { borderWidth: 1, borderColor: theme.outlineVariant },
      ]}
    >
      <View style={styles.content}>
        <View style={title && !action ? styles.titleIcon : null}>
          {pending ? <Spinner color={tone} /> : <Icon name={icon ?? DEFAULT_ICONS[tone]} color={tone} />}
        </View>
        <View style={styles.texts}>
          {title ? <AppText variant="rowTitle">{title}</AppText> : null}
          {message ? (
            <AppText
              variant="secondary"
              color={title ? "onSurfaceVariant" : "onSurface"}
              style={!title && styles.soleMessage}
            >
              {message}
            </AppText>
          ) : null}
        </View>
      </View>
      {action && (
        <Touchable
          label={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          disabled={action.disabled || action.pending}
          aria-busy={action.pending}
          style={styles.action}
        >
          {action.pending ? (
            <Spinner color={actionColor} />
          ) : (
            <AppText variant="label" color={action.disabled ? "disabled" : actionColor}>
              {action.label}
            </AppText>
          )}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    borderRadius: radii.card,
  },
  // An action that would leave the text less than this basis moves to a line of its own. No `flexShrink`: Yoga
  // ignores the basis of the only child that both grows and shrinks.
  content: {
    flexGrow: 1,
    flexBasis: 240,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 14,
  },
  titleIcon: { alignSelf: "flex-start", marginTop: spacing.md },
  texts: { flex: 1, gap: 1, paddingHorizontal: 14, paddingVertical: 11 },
  soleMessage: { fontSize: 14, lineHeight: 19 },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    marginLeft: -spacing.md,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: radii.card,
  },
});
