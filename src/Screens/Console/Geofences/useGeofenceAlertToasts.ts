import { useConsoleEvents } from "../../../Api/Connection/useApi.ts";
import { useToast } from "../../../Components/useToast.ts";
import { describeCrossing } from "../../../Model/Location/geofenceText.ts";

/** Announces geofence alerts on whichever console screen is open. */
export function useGeofenceAlertToasts(): void {
  const toast = useToast();
  useConsoleEvents((event) => {
    if (event.name === "geofenceAlert") toast.showWarning(`${event.deviceName} ${describeCrossing(event)}`);
  });
}
