import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { AppText } from "../../src/Components/AppText.tsx";
import { Touchable } from "../../src/Components/Touchable.tsx";
import { lightTheme, radii, TOUCH_TARGET_SIZE } from "../../src/Model/theme.ts";
import type { SimulatedScreen } from "../Simulator/Screen/simulatedScreen.ts";

/** Stands in for the overlay window that `SessionBanner.kt` shows above every app. */
export function SessionBanner({ screen }: { screen: SimulatedScreen }): ReactNode {
  const isVisible = useStore(screen.store, (state) => state.isBannerVisible);
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;
  return (
    <View style={[styles.banner, { top: insets.top }]}>
      <AppText style={styles.text}>Screen is being viewed</AppText>
      <Touchable label="Stop" onPress={screen.pressStop} style={styles.button}>
        <AppText style={[styles.text, styles.buttonText]}>Stop</AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: 20,
    borderRadius: radii.pill,
    backgroundColor: lightTheme.error,
  },
  button: {
    width: 72,
    height: TOUCH_TARGET_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
  },
  text: { color: lightTheme.onError },
  buttonText: { fontWeight: "700" },
});
