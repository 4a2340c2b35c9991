import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useDevice } from "../../../Api/devices.ts";
import { useLatestLocation } from "../../../Api/locations.ts";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { spacing } from "../../../Model/theme.ts";
import type { ConsoleScreenProps } from "../../../Navigation/types.ts";
import { QueryErrorState, StaleDataNotice } from "../QueryStates.tsx";
import { FleetMap } from "./FleetMap.tsx";
import { MapSkeleton } from "./MapSkeleton.tsx";

/** One device's track, opened from its detail screen, which has loaded the device and its latest point. */
export function DeviceLocationScreen({ navigation, route }: ConsoleScreenProps<"DeviceLocation">): ReactNode {
  const { deviceId } = route.params;
  const device = useDevice(deviceId).data;
  const query = useLatestLocation(deviceId);
  const header = <ScreenHeader title="Location" subtitle="Last 7 days" onBack={navigation.goBack} />;

  if (query.data === null) {
    return (
      <Screen scroll header={header}>
        <EmptyState
          icon="map-marker-off-outline"
          title="No recent location"
          message="This device has reported none in the last 7 days."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (!device || !query.data) {
    return (
      <Screen scroll={query.isError} header={header}>
        {query.isError ? <QueryErrorState query={query} /> : <MapSkeleton />}
      </Screen>
    );
  }
  const location = { ...query.data, ...device };
  return (
    <Screen header={header}>
      <View style={styles.notice}>
        <StaleDataNotice query={query} spaced />
      </View>
      <FleetMap locations={[location]} selected={location} />
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: spacing.md } });
