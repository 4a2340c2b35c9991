import { AccessibilityInfo, StyleSheet, type StyleProp, type TextStyle } from "react-native";
import { Toast } from "react-native-alert-notification";
import { radii, spacing, typeScale, type Theme } from "../Model/theme.ts";
import { useServices } from "../Services/ServicesContext.ts";
import { useStyles } from "./useTheme.ts";

const CONFIRMATION_DURATION_MS = 2500;
/** Longer, because the text is unexpected and has to be read. */
const ALERT_DURATION_MS = 6000;

type Toaster = {
  /** Confirms a finished action, with a light haptic. */
  showSuccess(message: string): void;
  showWarning(message: string): void;
  /** For a failure that has no place on the screen. An open sheet covers toasts, so it shows its own errors. */
  showError(message: string): void;
};

export function useToast(): Toaster {
  const { haptics } = useServices();
  const styles = useStyles(createStyles);
  return {
    showSuccess: (message) => {
      haptics.signalSuccess();
      showToast(message, styles.toast, CONFIRMATION_DURATION_MS);
    },
    showWarning: (message) => showToast(message, [styles.toast, styles.warning], ALERT_DURATION_MS),
    showError: (message) => showToast(message, [styles.toast, styles.error], ALERT_DURATION_MS),
  };
}

function showToast(message: string, style: StyleProp<TextStyle>, durationMs: number): void {
  Toast.show({ textBody: message, textBodyStyle: style, autoClose: durationMs, onPress: Toast.hide });
  AccessibilityInfo.announceForAccessibility(message);
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    toast: {
      ...typeScale.body,
      // One line covers a header's title and subtitle, and two lines of large text stay inside the header.
      minHeight: 53,
      padding: spacing.md,
      alignContent: "center",
      textAlignVertical: "center",
      textAlign: "center",
      borderRadius: radii.card,
      color: theme.surface,
      backgroundColor: theme.onSurface,
    },
    warning: { backgroundColor: theme.warning },
    error: { color: theme.onError, backgroundColor: theme.error },
  });
