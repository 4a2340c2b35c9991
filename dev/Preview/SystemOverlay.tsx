import { useEffect, useState, type ComponentProps, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { EmptyState } from "../../src/Components/EmptyState.tsx";
import { darkTheme } from "../../src/Model/theme.ts";
import type { SimulatedDevice } from "../Simulator/simulatedDevice.ts";

/** The simulated device restarts at once; this is only long enough to be seen. */
const BOOT_SCREEN_DURATION_MS = 1500;

function useIsBooting({ store, services }: SimulatedDevice): boolean {
  const [isBooting, setIsBooting] = useState(false);
  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (state.rebootCount === previous.rebootCount) return;
        setIsBooting(true);
        services.clock.schedule(BOOT_SCREEN_DURATION_MS, () => setIsBooting(false));
      }),
    [store, services],
  );
  return isBooting;
}

/** Covers the app as Android does while the phone is wiped, restarting or locked. */
export function SystemOverlay({ device }: { device: SimulatedDevice }): ReactNode {
  const { store } = device;
  const { isWiped, isLocked, isRinging } = useStore(store);
  const isBooting = useIsBooting(device);

  if (isWiped) {
    return (
      <SystemScreen
        icon="cellphone-remove"
        title="Factory reset"
        message="Everything on this phone was erased."
        action={{ label: "Set up phone", onPress: () => store.setState({ isWiped: false }) }}
      />
    );
  }
  if (isBooting) return <SystemScreen icon="restart" title="Restarting" message="Android is starting." />;
  if (!isLocked) return null;
  return (
    <SystemScreen
      icon={isRinging ? "bell-ring-outline" : "lock-outline"}
      title="Locked"
      message={isRinging ? "This phone is ringing." : "This is the phone’s lock screen."}
      action={{ label: "Unlock", onPress: () => store.setState({ isLocked: false }) }}
    />
  );
}

function SystemScreen(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <View style={[StyleSheet.absoluteFill, styles.screen]}>
      <EmptyState {...props} tone="neutral" />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { backgroundColor: darkTheme.background } });
