import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import type { Coordinate } from "../../Model/Location/geodesy.ts";
import type { Size } from "../../Model/geometry.ts";
import { fitCamera, panCamera, projectCoordinate, unprojectPoint, zoomCamera } from "../../Model/Map/camera.ts";
import { createMarkerIndex, type Cluster, type Marker, type Pin } from "../../Model/Map/markers.ts";
import { createScene, getCanvasViewport, type MapZone } from "../../Model/Map/scene.ts";
import { getMapColors } from "../../Model/Map/mapTheme.ts";
import { useTheme } from "../useTheme.ts";
import { bundledTileSource } from "./bundledTiles.ts";
import { MapCanvas } from "./MapCanvas.tsx";
import { listControlBoxes, MapControls } from "./MapControls.tsx";
import { ClusterMarker, MapAnchor, PinMarker, PointMarker } from "./MapMarkers.tsx";
import { useFocusTracking, type MapFocus } from "./useFocusTracking.ts";
import { useMapCamera } from "./useMapCamera.ts";

const NONE: readonly never[] = [];
/** Keeps a fitted pin from lying under the scale bar. */
const SCALE_BAR_CLEARANCE = 20;

type Props = {
  focus: MapFocus;
  pins?: readonly Pin[];
  selectedPinId?: string;
  zones?: readonly MapZone[];
  track?: readonly Coordinate[];
  point?: Coordinate | null;
  /** The height of whatever covers the bottom of the map. */
  bottomInset?: number;
  onPressPin?: (pin: Pin) => void;
  /** For a cluster that no zoom separates. */
  onPressCoincidentPins?: (pins: Pin[]) => void;
  onPressCoordinate?: (coordinate: Coordinate) => void;
  style?: StyleProp<ViewStyle>;
};

export function MapView({ style, ...props }: Props): ReactNode {
  const theme = useTheme();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="map"
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen that is hidden in its navigator can report an empty layout.
        if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
      style={[styles.map, { backgroundColor: getMapColors(theme).land }, style]}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

function SizedMap(props: Omit<Props, "style"> & { size: Size }): ReactNode {
  const { size, focus, pins = NONE, zones = NONE, track = NONE, point, bottomInset = 0, onPressCoordinate } = props;
  const fitToFocus = () => fitCamera(focus.circles, size, bottomInset + SCALE_BAR_CLEARANCE);
  const [initialCamera] = useState(fitToFocus);
  const { liveCamera, drawnCamera, gesture, moveCamera } = useMapCamera(
    initialCamera,
    size,
    onPressCoordinate && ((worldPoint) => onPressCoordinate(unprojectPoint(worldPoint))),
  );

  const moveToFocus = useFocusTracking({ focus, size, drawnCamera, moveCamera, fitToFocus });

  // Clustering thousands of pins must never repeat for a camera move, whichever values the compiler groups together.
  const markerIndex = useMemo(() => createMarkerIndex(pins), [pins]);
  const canvas = getCanvasViewport({ camera: drawnCamera, size });
  const markers = markerIndex.listMarkers(canvas);
  const controlBoxes = listControlBoxes(size, bottomInset);
  const scene = createScene(bundledTileSource, canvas, { markers, zones, track, controlBoxes });

  function expandCluster(cluster: Cluster): void {
    const zoom = markerIndex.findExpansionZoom(cluster);
    if (zoom === null) props.onPressCoincidentPins?.(markerIndex.listPins(cluster));
    else moveCamera(panCamera({ ...projectCoordinate(cluster), zoom }, { x: 0, y: -bottomInset / 2 }));
  }

  function changeZoom(zoomChange: number): void {
    const visibleCentre = { x: size.width / 2, y: (size.height - bottomInset) / 2 };
    moveCamera(zoomCamera({ camera: liveCamera.get(), size }, zoomChange, visibleCentre));
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {/* A new key makes the picture and its transform change in the same frame. */}
          <MapCanvas key={JSON.stringify(drawnCamera)} {...{ scene, drawnCamera, liveCamera }} />
          {markers.map((marker) => (
            <MapAnchor
              key={getMarkerKey(marker)}
              coordinate={marker}
              isInteractive={!onPressCoordinate}
              isDimmed={Boolean(onPressCoordinate && point)}
              {...{ liveCamera, size }}
            >
              {marker.kind === "pin" ? (
                <PinMarker
                  pin={marker}
                  isSelected={marker.id === props.selectedPinId}
                  onPress={() => props.onPressPin?.(marker)}
                />
              ) : (
                <ClusterMarker cluster={marker} onPress={() => expandCluster(marker)} />
              )}
            </MapAnchor>
          ))}
          {point && (
            <MapAnchor coordinate={point} isInteractive={false} {...{ liveCamera, size }}>
              <PointMarker isOnTrack={track.length > 0} />
            </MapAnchor>
          )}
        </View>
      </GestureDetector>
      <MapControls
        camera={drawnCamera}
        bottomInset={bottomInset}
        fitLabel={focus.label}
        onFit={focus.circles.length > 0 ? moveToFocus : undefined}
        onZoom={changeZoom}
      />
    </>
  );
}

function getMarkerKey(marker: Marker): string {
  return marker.kind === "pin" ? marker.id : `${marker.lat},${marker.lng}`;
}

const styles = StyleSheet.create({
  map: { overflow: "hidden" },
});
