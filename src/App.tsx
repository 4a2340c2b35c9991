import { QueryClientProvider } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { enableFreeze } from "react-native-screens";
import type { Agent } from "./Agent/agent.ts";
import { createQueryClient } from "./Api/Connection/queryClient.ts";
import { ThemeProvider } from "./Components/ThemeProvider.tsx";
import { RootNavigator } from "./Navigation/RootNavigator.tsx";
import { StartupGate } from "./Navigation/StartupGate.tsx";
import { AgentContext } from "./Screens/Agent/AgentContext.ts";
import { ErrorBoundary } from "./Screens/ErrorBoundary.tsx";
import type { Services } from "./Services/Services.ts";
import { ServicesContext } from "./Services/ServicesContext.ts";

// During a rollout, every event would otherwise also render the screens that are out of sight.
enableFreeze();

type Props = { services: Services; agent: Agent };

export function App({ services, agent }: Props): ReactNode {
  // For requests outside a console session; each session has a client of its own.
  const [queryClient] = useState(createQueryClient);
  return (
    <ServicesContext value={services}>
      <AgentContext value={agent}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <ThemeProvider>
                <QueryClientProvider client={queryClient}>
                  <ErrorBoundary>
                    <StartupGate>
                      <RootNavigator />
                    </StartupGate>
                  </ErrorBoundary>
                </QueryClientProvider>
              </ThemeProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </AgentContext>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
