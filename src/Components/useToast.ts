import { AccessibilityInfo } from "react-native";
import { ALERT_TYPE, Toast } from "react-native-alert-notification";
import { useServices } from "../Services/ServicesContext.ts";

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
  return {
    showSuccess: (message) => {
      haptics.signalSuccess();
      showToast(ALERT_TYPE.SUCCESS, message, CONFIRMATION_DURATION_MS);
    },
    showWarning: (message) => showToast(ALERT_TYPE.WARNING, message, ALERT_DURATION_MS),
    showError: (message) => showToast(ALERT_TYPE.DANGER, message, ALERT_DURATION_MS),
  };
}

function showToast(type: ALERT_TYPE, message: string, durationMs: number): void {
  Toast.show({ type, textBody: message, autoClose: durationMs, onPress: Toast.hide });
  AccessibilityInfo.announceForAccessibility(message);
}
