import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useLiveUpdates } from "../Api/useLiveUpdates.ts";
import { ConsoleTabs } from "./ConsoleTabs.tsx";
import type { ConsoleStackParams } from "./types.ts";

const Stack = createNativeStackNavigator<ConsoleStackParams>();

export function ConsoleStack(): ReactNode {
  useLiveUpdates();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={ConsoleTabs} />
    </Stack.Navigator>
  );
}
