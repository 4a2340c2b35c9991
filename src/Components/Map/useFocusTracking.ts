import { useEffect, useEffectEvent, useRef } from "react";
import type { GeoCircle } from "../../Model/Location/geodesy.ts";
import type { Size } from "../../Model/geometry.ts";
import { findNearestCopy, type Camera } from "../../Model/Map/camera.ts";

/** What the map shows at first, and what its fit button returns to. */
export type MapFocus = {
  /** The map moves to `circles` whenever this changes, except to null. */
  key: string | null;
  /** Names the fit button. */
  label: string;
  circles: readonly GeoCircle[];
  /** When it is replaced by a focus that is not temporary, the map returns to where the user had left it. */
  isTemporary?: boolean;
};

type Options = {
  focus: MapFocus;
  size: Size;
  drawnCamera: Camera;
  moveCamera: (target: Camera) => void;
  /** Returns the camera that shows `focus` at the current size. */
  fitToFocus: () => Camera;
};

function isSameView(first: Camera, second: Camera): boolean {
  const { x, y } = findNearestCopy(first, second);
  return x === second.x && y === second.y && first.zoom === second.zoom;
}

/** Moves the camera when the focus or the view's size changes. The returned function moves it to the focus. */
export function useFocusTracking({ focus, size, drawnCamera, moveCamera, fitToFocus }: Options): () => void {
  const fittedCamera = useRef<Camera | null>(drawnCamera);
  const cameraToRestore = useRef<Camera | null>(null);

  function moveToFocus(): void {
    fittedCamera.current = fitToFocus();
    moveCamera(fittedCamera.current);
  }

  const handleFocusChange = useEffectEvent(() => {
    const previousCamera = cameraToRestore.current;
    cameraToRestore.current = focus.isTemporary ? (previousCamera ?? drawnCamera) : null;
    if (previousCamera && !focus.isTemporary) {
      fittedCamera.current = null;
      moveCamera(previousCamera);
    } else if (focus.key !== null) {
      moveToFocus();
    }
  });
  useEffect(() => handleFocusChange(), [focus.key]);

  // A map that the user has moved stays where it is. A temporary focus can resize the view while its move is animating.
  const handleResize = useEffectEvent(() => {
    const wasFitted = fittedCamera.current !== null && isSameView(fittedCamera.current, drawnCamera);
    const shouldFit = (wasFitted || focus.isTemporary) && focus.circles.length > 0;
    if (shouldFit && !isSameView(fitToFocus(), drawnCamera)) moveToFocus();
  });
  useEffect(() => handleResize(), [size.width, size.height]);

  return moveToFocus;
}
