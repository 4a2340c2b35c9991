import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ThemeProvider as PaperThemeProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { App } from "../../src/App.tsx";
import { createPaperTheme } from "../../src/Components/libraryThemes.ts";
import { ThemeContext } from "../../src/Components/useTheme.ts";
import { darkTheme } from "../../src/Model/theme.ts";
import type { Services } from "../../src/Services/Services.ts";
import type { AgentRunner } from "../Simulator/agentRunner.ts";
import type { SimulatedDevice } from "../Simulator/simulatedDevice.ts";
import { KioskOverlay } from "./KioskOverlay.tsx";
import { PackagePromptDialog } from "./PackagePromptDialog.tsx";
import { ControlPanel } from "./Panel/ControlPanel.tsx";
import { SessionBanner } from "./SessionBanner.tsx";
import { SystemOverlay } from "./SystemOverlay.tsx";

const paperTheme = createPaperTheme(darkTheme);

type Props = { device: SimulatedDevice; services: Services; booting: Promise<AgentRunner> };

/** The app on a simulated phone. What belongs to the phone is always dark, which sets it apart from the app. */
export function Preview({ device, services, booting }: Props): ReactNode {
  const [runner, setRunner] = useState<AgentRunner | null>(null);
  useEffect(() => {
    void booting.then(setRunner);
  }, [booting]);

  return (
    <SafeAreaProvider>
      <View style={styles.app}>{runner && <AppProcess runner={runner} services={services} />}</View>
      <ThemeContext value={darkTheme}>
        <PaperThemeProvider theme={paperTheme}>
          <KioskOverlay device={device} />
          <SystemOverlay device={device} />
          <SessionBanner screen={device.screen} />
          <PackagePromptDialog store={device.store} />
          <ControlPanel device={device} />
        </PaperThemeProvider>
      </ThemeContext>
    </SafeAreaProvider>
  );
}

/** A reboot or a wipe starts a new agent, and the app with it. */
function AppProcess({ runner, services }: { runner: AgentRunner; services: Services }): ReactNode {
  const { agent, processId } = useStore(runner.store);
  return <App key={processId} services={services} agent={agent} />;
}

const styles = StyleSheet.create({ app: { flex: 1 } });
