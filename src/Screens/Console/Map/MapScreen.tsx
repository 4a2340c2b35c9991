import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useGeofences } from "../../../Api/geofences.ts";
import { useDeviceLocations } from "../../../Api/locations.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { TabHeader } from "../../../Components/TabHeader.tsx";
import { useBackHandler } from "../../../Components/useBackHandler.ts";
import { formatCount, formatNumber } from "../../../Model/Text/formatText.ts";
import { spacing } from "../../../Model/theme.ts";
import type { ConsoleTabProps } from "../../../Navigation/types.ts";
import { QueryErrorState, StaleDataNotice } from "../QueryStates.tsx";
import { FleetMap } from "./FleetMap.tsx";
import { MapSkeleton } from "./MapSkeleton.tsx";

export function MapScreen({ navigation }: ConsoleTabProps<"Map">): ReactNode {
  const query = useDeviceLocations(useIsFocused());
  const geofences = useGeofences();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const locations = query.data?.items;
  const totalCount = query.data?.totalCount ?? 0;
  const selected = locations?.find(({ id }) => id === selectedId);
  useBackHandler(selected !== undefined, () => setSelectedId(null));
  const refreshAll = () => Promise.all([query.refetch(), geofences.refetch()]);

  const header = (
    <TabHeader
      title="Map"
      subtitle={totalCount > 0 ? `${formatCount(totalCount, "device")} located` : undefined}
      actions={
        <Button
          variant="text"
          icon="map-marker-radius-outline"
          label="Geofences"
          onPress={() => navigation.navigate("Geofences")}
        />
      }
    />
  );
  if (locations === undefined) {
    return (
      <Screen scroll={query.isError} header={header}>
        {query.isError ? <QueryErrorState query={query} onRetry={refreshAll} /> : <MapSkeleton />}
      </Screen>
    );
  }
  if (locations.length === 0) {
    return (
      <Screen scroll header={header} onRefresh={refreshAll}>
        <StaleDataNotice query={query} onRetry={refreshAll} />
        <EmptyState
          icon="map-marker-off-outline"
          title="No locations yet"
          message="Turn on location reporting in a policy, and its devices appear here."
          action={{ label: "Open policies", onPress: () => navigation.navigate("Policies") }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <View style={styles.notice}>
        <StaleDataNotice query={query} onRetry={refreshAll} spaced />
        {locations.length < totalCount && !selected && (
          <AppText variant="secondary" style={styles.partialNote}>
            Only the {formatNumber(locations.length)} most recently located are saved on your phone.
          </AppText>
        )}
      </View>
      <FleetMap
        locations={locations}
        selected={selected}
        onSelect={setSelectedId}
        onOpenDevice={(deviceId) => navigation.navigate("DeviceDetail", { deviceId })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md },
  partialNote: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
