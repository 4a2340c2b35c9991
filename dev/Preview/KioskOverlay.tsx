import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { EmptyState } from "../../src/Components/EmptyState.tsx";
import { IconButton } from "../../src/Components/IconButton.tsx";
import { darkTheme } from "../../src/Model/theme.ts";
import type { SimulatedDevice } from "../Simulator/simulatedDevice.ts";
import { pressHome } from "../Simulator/simulatedKiosk.ts";

/** While the phone is in lock task mode: the app that the launcher opened, and Android's Home button below it. */
export function KioskOverlay({ device: { store } }: { device: SimulatedDevice }): ReactNode {
  const { lockTaskPackages, foregroundPackage, packages } = useStore(store);
  if (lockTaskPackages === null) return null;
  const app = packages.find(({ packageName }) => packageName === foregroundPackage);
  return (
    <>
      {app && (
        <View testID="foreground-app" style={[StyleSheet.absoluteFill, styles.app]}>
          <EmptyState icon="application-outline" tone="neutral" title={app.label} message="This app is open." />
        </View>
      )}
      <View style={styles.navigationBar}>
        <IconButton icon="circle-outline" label="Home" onPress={() => pressHome(store)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  app: { backgroundColor: darkTheme.background },
  navigationBar: { alignItems: "center", backgroundColor: darkTheme.surface },
});
