import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useLatestLocation } from "../../../Api/locations.ts";
import { Card } from "../../../Components/Card.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { formatAccuracy, formatCoordinate } from "../../../Model/Location/formatLocation.ts";
import { joinDetails } from "../../../Model/Text/formatText.ts";
import { formatRelativeTime } from "../../../Model/Text/formatTime.ts";
import type { ConsoleNavigation } from "../../../Navigation/types.ts";

/** Shows nothing for a device without a recent position. */
export function DeviceLocationCard({ deviceId }: { deviceId: string }): ReactNode {
  const navigation = useNavigation<ConsoleNavigation>();
  const now = useNow();
  const point = useLatestLocation(deviceId).data;
  if (!point) return null;
  return (
    <Card>
      <ListRow
        icon="map-marker-outline"
        title={`Located ${formatRelativeTime(point.recordedAt, now)}`}
        description={joinDetails(formatCoordinate(point), formatAccuracy(point.accuracyM))}
        chevron
        onPress={() => navigation.navigate("DeviceLocation", { deviceId })}
      />
    </Card>
  );
}
