import { useState, type ReactNode } from "react";
import { describeError } from "../../../Api/describeError.ts";
import { useDeleteGeofence, type Geofence } from "../../../Api/geofences.ts";
import type { Policy } from "../../../Api/types.ts";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { Card } from "../../../Components/Card.tsx";
import { ConfirmSheet } from "../../../Components/ConfirmSheet.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { OFFLINE_REASON } from "../../../Model/Commands/commandBlockers.ts";
import { formatPolicyNames } from "../../../Model/Location/geofenceText.ts";

type Props = { geofence: Geofence; usingPolicies: Policy[]; onDeleted: () => void };

export function DeleteGeofenceRow({ geofence, usingPolicies, onDeleted }: Props): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const isOffline = useIsOffline();
  const deleteGeofence = useDeleteGeofence(geofence.id);
  const consequence =
    usingPolicies.length > 0
      ? `It is removed from ${formatPolicyNames(usingPolicies)}, and devices stop watching this area.`
      : "No policy uses it.";

  function openConfirmation(): void {
    deleteGeofence.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Card>
        <ListRow
          icon="trash-can-outline"
          title="Delete"
          destructive
          disabledReason={isOffline ? OFFLINE_REASON : null}
          onPress={openConfirmation}
        />
      </Card>
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="map-marker-remove-outline"
        title={`Delete ${geofence.name}?`}
        message={`${consequence} This can’t be undone.`}
        confirmLabel={isOffline ? OFFLINE_REASON : "Delete geofence"}
        confirmDisabled={isOffline}
        destructive
        pending={deleteGeofence.isPending}
        error={deleteGeofence.error && describeError(deleteGeofence.error)}
        onConfirm={() => deleteGeofence.mutate(undefined, { onSuccess: onDeleted })}
      />
    </>
  );
}
