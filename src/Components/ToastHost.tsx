import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AlertNotificationRoot } from "react-native-alert-notification";

// `useToast` styles the text as the whole toast, so the library's square frame around it stays invisible.
const FRAME_COLORS = {
  label: "transparent",
  card: "transparent",
  overlay: "transparent",
  success: "transparent",
  danger: "transparent",
  warning: "transparent",
  info: "transparent",
};

/** A toast takes every touch across its width. This leaves a header's outer icons free and still covers its title. */
const HORIZONTAL_INSET = 40;

/** Shows the toasts of `useToast` above the siblings that precede it. It has no height of its own. */
export function ToastHost(): ReactNode {
  return (
    <View style={styles.anchor}>
      <AlertNotificationRoot colors={[FRAME_COLORS, FRAME_COLORS]}>{[]}</AlertNotificationRoot>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute", top: 0, left: HORIZONTAL_INSET, right: HORIZONTAL_INSET },
});
