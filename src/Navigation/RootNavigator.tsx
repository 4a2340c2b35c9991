import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useSessionStore } from "../Api/Connection/sessionStore.ts";
import { createNavigationTheme } from "../Components/libraryThemes.ts";
import { useTheme } from "../Components/useTheme.ts";
import { useSettingsStore } from "../Model/settingsStore.ts";
import { useIsAgentModeLocked } from "../Screens/Agent/AgentContext.ts";
import { AgentNavigator } from "../Screens/Agent/AgentNavigator.tsx";
import { SignInCodeScreen } from "../Screens/Console/SignIn/SignInCodeScreen.tsx";
import { SignInScreen } from "../Screens/Console/SignIn/SignInScreen.tsx";
import { ModeChoiceScreen } from "../Screens/Welcome/ModeChoiceScreen.tsx";
import { ConsoleRoot } from "./ConsoleRoot.tsx";
import type { RootStackParams } from "./types.ts";

const Stack = createNativeStackNavigator<RootStackParams>();

/** The state decides which screens exist, so Back never returns to a step that is finished. */
export function RootNavigator(): ReactNode {
  const theme = useTheme();
  const chosenMode = useSettingsStore((settings) => settings.mode);
  const mode = useIsAgentModeLocked() ? "agent" : chosenMode;
  const isSignedIn = useSessionStore((state) => state.session !== null);
  return (
    <NavigationContainer theme={createNavigationTheme(theme)} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {mode === null && <Stack.Screen name="ModeChoice" component={ModeChoiceScreen} />}
        {mode === "agent" && <Stack.Screen name="Agent" component={AgentNavigator} />}
        {mode === "console" && isSignedIn && <Stack.Screen name="Console" component={ConsoleRoot} />}
        {mode === "console" && !isSignedIn && (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
