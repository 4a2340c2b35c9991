import { useRef, useState, type ReactNode } from "react";
import { Image, StyleSheet, View, type GestureResponderEvent } from "react-native";
import type { Schemas } from "../../../Api/types.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Icon } from "../../../Components/Icon.tsx";
import { useStyles } from "../../../Components/useTheme.ts";
import type { Point, Size } from "../../../Model/geometry.ts";
import { createGestureInput, fitFrame } from "../../../Model/Sessions/remoteGestures.ts";
import { radii, spacing, type Theme } from "../../../Model/theme.ts";

const BEZEL_WIDTH = 4;
const MARKER_SIZE = 36;
const HIDDEN_TITLE = "Screen is hidden";

type Frame = Schemas["SequencedFrame"];

type ActiveTouch = { from: Point; startPage: Point; startTime: number; rotation: number };

type Props = { frame: Frame; label: string; onInput: (input: Schemas["ControlInput"]) => void };

/** `locationX` is unreliable once the finger has left the view, so movement is measured in page coordinates. */
function getTouchPoint({ from, startPage }: ActiveTouch, { nativeEvent }: GestureResponderEvent): Point {
  return { x: from.x + nativeEvent.pageX - startPage.x, y: from.y + nativeEvent.pageY - startPage.y };
}

/** The device's screen, as large as fits. A touch is sent when the finger lifts. */
export function RemoteScreen({ frame, label, onInput }: Props): ReactNode {
  const styles = useStyles(createStyles);
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const [loadedFrame, setLoadedFrame] = useState(frame);
  // Not state: Android delivers the touch events of one frame without a render between them.
  const activeTouch = useRef<ActiveTouch | null>(null);
  const [markerPoint, setMarkerPoint] = useState<Point | null>(null);
  // An image is blank while it decodes, so the previous frame stays mounted below it until it has loaded.
  const shownFrame = frame.jpegBase64 === null ? frame : loadedFrame;
  const layers = shownFrame.sequence === frame.sequence ? [frame] : [shownFrame, frame];
  const size = fitFrame(shownFrame, area);
  if (frame.jpegBase64 === null && loadedFrame !== frame) setLoadedFrame(frame);

  const startTouch = ({ nativeEvent: { locationX, locationY, pageX, pageY, timestamp } }: GestureResponderEvent) => {
    const from = { x: locationX, y: locationY };
    const startPage = { x: pageX, y: pageY };
    activeTouch.current = { from, startPage, startTime: timestamp, rotation: shownFrame.rotation };
    setMarkerPoint(from);
  };
  const moveTouch = (event: GestureResponderEvent) => {
    if (activeTouch.current) setMarkerPoint(getTouchPoint(activeTouch.current, event));
  };
  const clearTouch = () => {
    activeTouch.current = null;
    setMarkerPoint(null);
  };
  const finishTouch = (event: GestureResponderEvent) => {
    const touch = activeTouch.current;
    clearTouch();
    if (!touch) return;
    const durationMs = event.nativeEvent.timestamp - touch.startTime;
    onInput(
      createGestureInput({ from: touch.from, to: getTouchPoint(touch, event), durationMs }, size, touch.rotation),
    );
  };

  return (
    <View testID="remote-screen-area" style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
      <View style={styles.bezel}>
        <View
          accessible
          role="img"
          aria-label={shownFrame.jpegBase64 === null ? `${label}, ${HIDDEN_TITLE}` : label}
          style={[styles.screen, size]}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={startTouch}
          onResponderMove={moveTouch}
          onResponderRelease={finishTouch}
          onResponderTerminate={clearTouch}
        >
          <View style={styles.content}>
            {shownFrame.jpegBase64 === null && (
              <View style={styles.hiddenNote}>
                <Icon name="eye-off-outline" size={32} />
                <AppText variant="rowTitle" centered compact>
                  {HIDDEN_TITLE}
                </AppText>
                <AppText variant="secondary" centered compact>
                  The open app doesn’t allow screen sharing.
                </AppText>
              </View>
            )}
            {layers.map(
              (layer) =>
                layer.jpegBase64 !== null && (
                  <Image
                    key={layer.sequence}
                    testID="remote-frame"
                    source={{ uri: `data:image/jpeg;base64,${layer.jpegBase64}` }}
                    resizeMode="stretch"
                    fadeDuration={0}
                    onLoad={() => setLoadedFrame((loaded) => (layer.sequence > loaded.sequence ? layer : loaded))}
                    style={StyleSheet.absoluteFill}
                  />
                ),
            )}
            {markerPoint && <View style={[styles.marker, { left: markerPoint.x, top: markerPoint.y }]} />}
          </View>
        </View>
      </View>
    </View>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    // The side margins keep a swipe from the device's edge clear of this phone's own Back gesture.
    area: { flex: 1, alignItems: "center", justifyContent: "center", marginHorizontal: spacing.xl, marginVertical: 14 },
    bezel: {
      position: "absolute",
      padding: BEZEL_WIDTH,
      borderRadius: radii.card + BEZEL_WIDTH,
      backgroundColor: theme.inverseSurface,
    },
    screen: { overflow: "hidden", borderRadius: radii.card, backgroundColor: theme.surface },
    // Keeps the screen itself the target of every touch, so that locations are relative to it.
    content: { flex: 1, pointerEvents: "none" },
    hiddenNote: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.xs, padding: spacing.lg },
    marker: {
      position: "absolute",
      width: MARKER_SIZE,
      height: MARKER_SIZE,
      margin: -MARKER_SIZE / 2,
      borderRadius: radii.pill,
      borderWidth: 2,
      borderColor: theme.onInverseSurface,
      backgroundColor: theme.scrim,
    },
  });
