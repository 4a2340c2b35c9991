import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { enableFreeze } from "react-native-screens";
import { createQueryClient } from "./Api/queryClient.ts";
import { loadSession } from "./Api/sessionStore.ts";
import { ThemeProvider } from "./Components/ThemeProvider.tsx";
import { loadSettings } from "./Model/settingsStore.ts";
import { RootNavigator } from "./Navigation/RootNavigator.tsx";
import { ErrorBoundary } from "./Screens/ErrorBoundary.tsx";
import type { Services } from "./Services/Services.ts";
import { ServicesContext } from "./Services/ServicesContext.ts";

// During a rollout, every event would otherwise also render the screens that are out of sight.
enableFreeze();

type Props = { services: Services };

export function App({ services }: Props): ReactNode {
  // For requests outside a console session; each session has a client of its own.
  const [queryClient] = useState(createQueryClient);
  const [isLoaded, setIsLoaded] = useState(false);
  useEffect(() => {
    // A store that cannot be read keeps its defaults.
    const loads = [loadSettings(services.storage), loadSession(services.secureStorage)];
    void Promise.allSettled(loads).then(() => setIsLoaded(true));
  }, [services]);

  // Rendering earlier would flash the wrong theme and the first-start screen.
  if (!isLoaded) return null;
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <ThemeProvider>
              <QueryClientProvider client={queryClient}>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </QueryClientProvider>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
