import { useState, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useGeofences } from "../../../Api/geofences.ts";
import { useLocationHistory, type DeviceLocation } from "../../../Api/locations.ts";
import { MapView } from "../../../Components/Map/MapView.tsx";
import type { MapFocus } from "../../../Components/Map/useFocusTracking.ts";
import { formatCount } from "../../../Model/Text/formatText.ts";
import { toAccuracyCircle } from "../../../Model/Location/geodesy.ts";
import { toPin } from "../../../Model/Location/locationHistory.ts";
import { radii } from "../../../Model/theme.ts";
import { DevicePickerSheet } from "./DevicePickerSheet.tsx";
import { HistorySheet } from "./HistorySheet.tsx";

/** The history sheet's share of the height. The rest keeps the track in view. */
const SHEET_HEIGHT_RATIO = 0.48;
/** The radius that is shown around a point of the history. */
const POINT_FOCUS_RADIUS_M = 300;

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
  const [pointId, setPointId] = useState<string | null>(null);
  const [coincidentIds, setCoincidentIds] = useState(new Set<string>());
  const windowSize = useWindowDimensions();
  // In landscape neither the map nor the history would be usable in half of the height.
  const isSideBySide = windowSize.width > windowSize.height;
  const sheetHeight = selected && !isSideBySide ? Math.round(height * SHEET_HEIGHT_RATIO) : 0;
  const track = history.data;
  const point = track?.find(({ id }) => id === pointId);
  const isPointUnderPin = point === track?.at(0);

  function selectDevice(deviceId: string | null): void {
    setPointId(null);
    onSelect?.(deviceId);
  }

  function getFocus(): MapFocus {
    if (!selected) return { key: null, label: "Fit to devices", circles: locations.map(toAccuracyCircle) };
    if (point) {
      const circle = { ...point, radiusM: Math.max(point.accuracyM, POINT_FOCUS_RADIUS_M) };
      return { key: point.id, label: "Fit to location", circles: [circle], isTemporary: true };
    }
    return {
      key: [selected.id, history.isPending, sheetHeight].join(),
      label: "Fit to history",
      circles: [selected, ...(track ?? [])].map(toAccuracyCircle),
      isTemporary: true,
    };
  }

  return (
    <View style={styles.frame} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <MapView
        style={styles.map}
        focus={getFocus()}
        pins={selected ? [toPin(selected)] : locations.map(toPin)}
        selectedPinId={selected?.id}
        zones={geofences}
        track={track}
        point={isPointUnderPin ? null : point}
        bottomInset={sheetHeight}
        onPressPin={(pin) => selectDevice(pin.id)}
        onPressCoincidentPins={(pins) => setCoincidentIds(new Set(pins.map((pin) => pin.id)))}
      />
      {selected && (
        <HistorySheet
          location={selected}
          history={history}
          height={isSideBySide ? null : sheetHeight}
          selectedPointId={point?.id}
          onSelectPoint={({ id }) => setPointId(id === pointId ? null : id)}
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
  map: { flex: 1 },
  frame: {
    flex: 1,
    flexDirection: "row",
    overflow: "hidden",
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
});
