import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useGeofences } from "../../../Api/geofences.ts";
import { useLocationHistory, type DeviceLocation, type LocationPoint } from "../../../Api/locations.ts";
import { MapView } from "../../../Components/Map/MapView.tsx";
import { formatCount } from "../../../Model/formatText.ts";
import { toAccuracyCircle } from "../../../Model/geodesy.ts";
import { toPin } from "../../../Model/locationHistory.ts";
import { radii } from "../../../Model/theme.ts";
import { DevicePickerSheet } from "./DevicePickerSheet.tsx";
import { HistorySheet } from "./HistorySheet.tsx";

/** The history sheet's share of the height. The rest keeps the track in view. */
const SHEET_HEIGHT_SHARE = 0.48;

type Props = {
  locations: DeviceLocation[];
  /** While set, the map shows only this device, with its track and its history. */
  selected: DeviceLocation | undefined;
  /** Absent when the selection cannot change. */
  onSelect?: (deviceId: string | null) => void;
  onOpenDevice?: (deviceId: string) => void;
};

export function FleetMap({ locations, selected, onSelect, onOpenDevice }: Props): ReactNode {
  const geofences = useGeofences().data;
  const history = useLocationHistory(selected?.id);
  const [height, setHeight] = useState(0);
  const [point, setPoint] = useState<LocationPoint | null>(null);
  const [coincidentIds, setCoincidentIds] = useState(new Set<string>());
  const sheetHeight = selected ? Math.round(height * SHEET_HEIGHT_SHARE) : 0;
  const track = history.data;

  function selectDevice(deviceId: string | null): void {
    setPoint(null);
    onSelect?.(deviceId);
  }

  function getFocus() {
    if (!selected) return { key: "fleet", circles: locations.map(toAccuracyCircle) };
    if (point) return { key: point.id, circles: [toAccuracyCircle(point)] };
    return { key: `${selected.id}:${history.isPending}`, circles: [selected, ...(track ?? [])].map(toAccuracyCircle) };
  }

  return (
    <View style={styles.frame} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <MapView
        style={StyleSheet.absoluteFill}
        focus={getFocus()}
        fitLabel={selected ? "Fit to history" : "Fit to devices"}
        pins={selected ? [toPin(selected)] : locations.map(toPin)}
        selectedPinId={selected?.id}
        zones={geofences}
        track={track}
        point={selected && point}
        bottomInset={sheetHeight}
        onPressPin={(pin) => selectDevice(pin.id)}
        onPressCoincidentPins={(pins) => setCoincidentIds(new Set(pins.map((pin) => pin.id)))}
      />
      {selected && (
        <HistorySheet
          location={selected}
          history={history}
          height={sheetHeight}
          selectedPointId={point?.id}
          onSelectPoint={(pressedPoint) => setPoint(pressedPoint.id === point?.id ? null : pressedPoint)}
          onOpenDevice={onOpenDevice && (() => onOpenDevice(selected.id))}
          onClose={onSelect && (() => selectDevice(null))}
        />
      )}
      <DevicePickerSheet
        visible={coincidentIds.size > 0}
        title={`${formatCount(coincidentIds.size, "device")} here`}
        locations={locations.filter(({ id }) => coincidentIds.has(id))}
        onSelect={({ id }) => selectDevice(id)}
        onClose={() => setCoincidentIds(new Set())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: "hidden", borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
});
