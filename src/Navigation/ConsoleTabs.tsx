import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactNode } from "react";
import { CatalogScreen } from "../Screens/Console/Apps/Catalog/CatalogScreen.tsx";
import { DevicesScreen } from "../Screens/Console/Devices/DevicesScreen.tsx";
import { useDraftRestoration } from "../Screens/Console/interruptedDrafts.ts";
import { PoliciesScreen } from "../Screens/Console/Policies/PoliciesScreen.tsx";
import { MapScreen } from "../Screens/Console/Map/MapScreen.tsx";
import { SettingsScreen } from "../Screens/Console/Settings/SettingsScreen.tsx";
import { createTabOptions, TabBar } from "./TabBar.tsx";
import type { ConsoleTabParams } from "./types.ts";

const Tabs = createBottomTabNavigator<ConsoleTabParams>();

export function ConsoleTabs(): ReactNode {
  useDraftRestoration();
  return (
    <Tabs.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="Devices" component={DevicesScreen} options={createTabOptions("cellphone")} />
      <Tabs.Screen name="Policies" component={PoliciesScreen} options={createTabOptions("shield-check-outline")} />
      <Tabs.Screen name="Apps" component={CatalogScreen} options={createTabOptions("apps")} />
      <Tabs.Screen name="Map" component={MapScreen} options={createTabOptions("map-outline")} />
      <Tabs.Screen name="Settings" component={SettingsScreen} options={createTabOptions("cog-outline")} />
    </Tabs.Navigator>
  );
}
