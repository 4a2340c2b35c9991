import type { ReactNode } from "react";
import { describeError } from "../../../Api/describeError.ts";
import { useDismissGeofenceAlerts, useGeofenceStatus } from "../../../Api/geofences.ts";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { Notice } from "../../../Components/Notice.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { useToast } from "../../../Components/useToast.ts";
import { OFFLINE_REASON } from "../../../Model/Commands/commandBlockers.ts";
import { capitalizeFirst, formatCount, joinDetails } from "../../../Model/Text/formatText.ts";
import { formatDateTime } from "../../../Model/Text/formatTime.ts";
import { describeCrossing } from "../../../Model/Location/geofenceText.ts";

/** A device's open geofence alert, and the alternate policy that it enforces. */
export function GeofenceNotices({ deviceId }: { deviceId: string }): ReactNode {
  const now = useNow();
  const toast = useToast();
  const isOffline = useIsOffline();
  const status = useGeofenceStatus(deviceId).data;
  const dismissAlerts = useDismissGeofenceAlerts(deviceId);
  if (!status) return null;
  const { latestAlert, alertCount, alternatePolicy } = status;
  return (
    <>
      {latestAlert && (
        <Notice
          tone={latestAlert.outcome === "alerted" ? "warning" : "error"}
          icon="map-marker-alert"
          title={capitalizeFirst(describeCrossing(latestAlert))}
          message={joinDetails(
            formatDateTime(latestAlert.occurredAt, now),
            alertCount > 1 && formatCount(alertCount - 1, "earlier alert"),
          )}
          action={{
            label: isOffline ? OFFLINE_REASON : "Dismiss",
            accessibilityLabel: "Dismiss geofence alert",
            onPress: () =>
              dismissAlerts.mutate(latestAlert.id, { onError: (error) => toast.showError(describeError(error)) }),
            pending: dismissAlerts.isPending,
            disabled: isOffline,
          }}
        />
      )}
      {alternatePolicy && (
        <Notice
          icon="shield-sync-outline"
          title={`Switched to ${alternatePolicy.policyName}`}
          message={`This policy applies while the device is ${alternatePolicy.trigger === "exit" ? "outside" : "inside"} ${alternatePolicy.geofenceName}.`}
        />
      )}
    </>
  );
}
