import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AlertNotificationRoot } from "react-native-alert-notification";
import { useToastInsets } from "./toastInsets.ts";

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

/** Shows the toasts of `useToast` above the siblings that precede it. It has no height of its own. */
export function ToastHost(): ReactNode {
  const insets = useToastInsets();
  return (
    <View style={[styles.anchor, insets]}>
      <AlertNotificationRoot colors={[FRAME_COLORS, FRAME_COLORS]}>{[]}</AlertNotificationRoot>
    </View>
  );
}

const styles = StyleSheet.create({
  // The margins take back those of the library's frame on Android, which would expose the edge of the title.
  anchor: { position: "absolute", top: 0, marginTop: -6, marginHorizontal: -6 },
});
