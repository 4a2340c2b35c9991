import type { ReactNode } from "react";
import { useGeofences } from "../../../Api/geofences.ts";
import { usePolicies } from "../../../Api/policies.ts";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { Fab } from "../../../Components/Fab.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { SkeletonCards } from "../../../Components/Skeleton.tsx";
import { OFFLINE_REASON } from "../../../Model/Commands/commandBlockers.ts";
import { formatCount } from "../../../Model/Text/formatText.ts";
import { listPoliciesWithGeofence } from "../../../Model/Location/geofenceText.ts";
import type { ConsoleScreenProps } from "../../../Navigation/types.ts";
import { QueryErrorState, StaleDataNotice } from "../QueryStates.tsx";
import { GeofenceCard } from "./GeofenceCard.tsx";

export function GeofencesScreen({ navigation }: ConsoleScreenProps<"Geofences">): ReactNode {
  const query = useGeofences();
  const policies = usePolicies();
  const isOffline = useIsOffline();
  const geofences = query.data;
  const refreshAll = () => Promise.all([query.refetch(), policies.refetch()]);
  const createAction = {
    icon: "plus",
    label: isOffline ? OFFLINE_REASON : "New geofence",
    disabled: isOffline,
    onPress: () => navigation.navigate("GeofenceEditor", {}),
  } as const;

  return (
    <Screen
      scroll
      onRefresh={refreshAll}
      header={
        <ScreenHeader
          title="Geofences"
          subtitle={geofences?.length ? formatCount(geofences.length, "geofence") : undefined}
          onBack={navigation.goBack}
        />
      }
      fab={geofences?.length ? <Fab {...createAction} /> : null}
    >
      {!geofences &&
        (query.isError ? (
          <QueryErrorState query={query} onRetry={refreshAll} />
        ) : (
          <SkeletonCards cardCount={3} label="Loading geofences" />
        ))}
      {geofences && <StaleDataNotice query={query} onRetry={refreshAll} />}
      {geofences?.length === 0 && (
        <EmptyState
          icon="map-marker-radius-outline"
          title="No geofences yet"
          message="Draw an area, and get an alert, lock a device or switch its policy when it leaves or enters."
          action={createAction}
        />
      )}
      {geofences?.map((geofence) => (
        <GeofenceCard
          key={geofence.id}
          geofence={geofence}
          usingPolicies={policies.data && listPoliciesWithGeofence(policies.data, geofence.id)}
          onPress={() => navigation.navigate("GeofenceEditor", { geofence })}
        />
      ))}
    </Screen>
  );
}
