import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useLiveUpdates } from "../Api/Connection/useLiveUpdates.ts";
import { AdminsScreen } from "../Screens/Console/Admins/AdminsScreen.tsx";
import { CatalogAppEditorScreen } from "../Screens/Console/Apps/Catalog/CatalogAppEditorScreen.tsx";
import { AppConfigScreen } from "../Screens/Console/Apps/Device/AppConfigScreen.tsx";
import { DeviceAppsScreen } from "../Screens/Console/Apps/Device/DeviceAppsScreen.tsx";
import { InstallAppScreen } from "../Screens/Console/Apps/Device/InstallAppScreen.tsx";
import { AuditLogScreen } from "../Screens/Console/Audit/AuditLogScreen.tsx";
import { CommandHistoryScreen } from "../Screens/Console/Devices/CommandHistoryScreen.tsx";
import { DeviceDetailScreen } from "../Screens/Console/Devices/DeviceDetailScreen.tsx";
import { EnrollDeviceScreen } from "../Screens/Console/Enrollment/EnrollDeviceScreen.tsx";
import { EnrollmentTokenScreen } from "../Screens/Console/Enrollment/EnrollmentTokenScreen.tsx";
import { FilesScreen } from "../Screens/Console/Files/FilesScreen.tsx";
import { useFileOperationToasts } from "../Screens/Console/Files/useFileOperationToasts.ts";
import { GroupsScreen } from "../Screens/Console/Groups/GroupsScreen.tsx";
import { NewPolicyScreen } from "../Screens/Console/Policies/NewPolicyScreen.tsx";
import { PolicyEditorScreen } from "../Screens/Console/Policies/PolicyEditorScreen.tsx";
import { PolicyHistoryScreen } from "../Screens/Console/Policies/PolicyHistoryScreen.tsx";
import { PolicyRolloutScreen } from "../Screens/Console/Policies/PolicyRolloutScreen.tsx";
import { GeofenceEditorScreen } from "../Screens/Console/Geofences/GeofenceEditorScreen.tsx";
import { GeofencesScreen } from "../Screens/Console/Geofences/GeofencesScreen.tsx";
import { useGeofenceAlertToasts } from "../Screens/Console/Geofences/useGeofenceAlertToasts.ts";
import { DeviceLocationScreen } from "../Screens/Console/Map/DeviceLocationScreen.tsx";
import { RemoteSessionScreen } from "../Screens/Console/Sessions/RemoteSessionScreen.tsx";
import { ConsoleTabs } from "./ConsoleTabs.tsx";
import type { ConsoleStackParams } from "./types.ts";

const Stack = createNativeStackNavigator<ConsoleStackParams>();

export function ConsoleStack(): ReactNode {
  useLiveUpdates();
  useGeofenceAlertToasts();
  useFileOperationToasts();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={ConsoleTabs} />
      <Stack.Screen name="DeviceDetail" component={DeviceDetailScreen} />
      <Stack.Screen name="CommandHistory" component={CommandHistoryScreen} />
      <Stack.Screen name="Files" component={FilesScreen} />
      <Stack.Screen name="DeviceApps" component={DeviceAppsScreen} />
      <Stack.Screen name="InstallApp" component={InstallAppScreen} />
      <Stack.Screen name="AppConfig" component={AppConfigScreen} />
      <Stack.Screen name="CatalogAppEditor" component={CatalogAppEditorScreen} />
      <Stack.Screen name="NewPolicy" component={NewPolicyScreen} />
      <Stack.Screen name="PolicyEditor" component={PolicyEditorScreen} />
      <Stack.Screen name="PolicyHistory" component={PolicyHistoryScreen} />
      <Stack.Screen name="PolicyRollout" component={PolicyRolloutScreen} />
      <Stack.Screen name="Groups" component={GroupsScreen} />
      <Stack.Screen name="AuditLog" component={AuditLogScreen} />
      <Stack.Screen name="Admins" component={AdminsScreen} />
      <Stack.Screen name="DeviceLocation" component={DeviceLocationScreen} />
      <Stack.Screen name="Geofences" component={GeofencesScreen} />
      <Stack.Screen name="GeofenceEditor" component={GeofenceEditorScreen} />
      <Stack.Screen name="RemoteSession" component={RemoteSessionScreen} />
      <Stack.Screen name="EnrollDevice" component={EnrollDeviceScreen} />
      <Stack.Screen name="EnrollmentToken" component={EnrollmentTokenScreen} />
    </Stack.Navigator>
  );
}
