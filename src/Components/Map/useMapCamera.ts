import { useState } from "react";
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type ComposedGesture,
} from "react-native-gesture-handler";
import { Easing, useAnimatedReaction, useSharedValue, withTiming, type SharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Point, Size } from "../../Model/geometry.ts";
import {
  findNearestCopy,
  getCameraTransform,
  panCamera,
  toWorldPoint,
  zoomCamera,
  type Camera,
} from "../../Model/Map/camera.ts";
import { CANVAS_MARGIN } from "../../Model/Map/scene.ts";

const MOVE_DURATION_MS = 280;
const FLING_DURATION_MS = 450;
/** A fling travels as far as the finger would have in this time. */
const FLING_TRAVEL_SEC = 0.15;
/** The map is redrawn during a gesture when the picture has been scaled beyond these factors. */
const REDRAW_SCALES = { minimum: 0.75, maximum: 2 };
/** A larger move would only animate through blank canvas, so it is a cut. */
const MAX_ANIMATED_ZOOM_CHANGE = 3;
/** Below a scroll view's own threshold, so that a drag that starts on the map moves the map. */
const PAN_ACTIVATION_DISTANCE = 4;

type MapCamera = {
  /** Follows the fingers, on the UI thread. */
  liveCamera: SharedValue<Camera>;
  /** What React last drew. It catches up when the map rests, or when the canvas is about to run out. */
  drawnCamera: Camera;
  gesture: ComposedGesture;
  moveCamera(target: Camera): void;
};

/** With `onTap` a tap reports its world point. Without it a double tap zooms in. */
export function useMapCamera(initialCamera: Camera, size: Size, onTap?: (worldPoint: Point) => void): MapCamera {
  const [drawnCamera, setDrawnCamera] = useState(initialCamera);
  const liveCamera = useSharedValue(initialCamera);
  const requestedCamera = useSharedValue(initialCamera);

  const requestRedraw = (camera: Camera) => {
    "worklet";
    // An animation reuses the object that it writes to.
    const snapshot = { x: camera.x, y: camera.y, zoom: camera.zoom };
    requestedCamera.set(snapshot);
    scheduleOnRN(setDrawnCamera, snapshot);
  };

  const animateCamera = (target: Camera, duration: number) => {
    "worklet";
    liveCamera.set(
      withTiming({ ...target }, { duration, easing: Easing.out(Easing.cubic) }, (isFinished) => {
        if (isFinished) requestRedraw(target);
      }),
    );
  };

  useAnimatedReaction(
    () => liveCamera.get(),
    (camera) => {
      const { x, y, scale } = getCameraTransform(requestedCamera.get(), camera);
      const hasDrifted = Math.max(Math.abs(x), Math.abs(y)) > CANVAS_MARGIN * 0.8;
      if (hasDrifted || scale < REDRAW_SCALES.minimum || scale > REDRAW_SCALES.maximum) requestRedraw(camera);
    },
  );

  const pan = usePanGesture({
    minDistance: PAN_ACTIVATION_DISTANCE,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      "worklet";
      liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY }));
    },
    onDeactivate: ({ velocityX, velocityY }) => {
      "worklet";
      const travel = { x: velocityX * FLING_TRAVEL_SEC, y: velocityY * FLING_TRAVEL_SEC };
      animateCamera(panCamera(liveCamera.get(), travel), FLING_DURATION_MS);
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      "worklet";
      liveCamera.set(zoomCamera({ camera: liveCamera.get(), size }, Math.log2(scaleChange), { x: focalX, y: focalY }));
    },
    onDeactivate: () => {
      "worklet";
      requestRedraw(liveCamera.get());
    },
  });

  const tap = useTapGesture({
    numberOfTaps: onTap ? 1 : 2,
    maxDistance: onTap ? PAN_ACTIVATION_DISTANCE : 24,
    onActivate: ({ x, y }) => {
      "worklet";
      const viewport = { camera: liveCamera.get(), size };
      if (onTap) scheduleOnRN(onTap, toWorldPoint({ x, y }, viewport));
      else animateCamera(zoomCamera(viewport, 1, { x, y }), MOVE_DURATION_MS);
    },
  });

  const gesture = useSimultaneousGestures(pan, pinch, tap);

  function moveCamera(camera: Camera): void {
    const target = { ...findNearestCopy(camera, liveCamera.get()), zoom: camera.zoom };
    const { x, y, scale } = getCameraTransform(liveCamera.get(), target);
    const isNearby = Math.hypot(x, y) < size.height * 2 && Math.abs(Math.log2(scale)) <= MAX_ANIMATED_ZOOM_CHANGE;
    animateCamera(target, isNearby ? MOVE_DURATION_MS : 0);
  }

  return { liveCamera, drawnCamera, gesture, moveCamera };
}
