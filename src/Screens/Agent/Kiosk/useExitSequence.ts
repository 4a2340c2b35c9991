import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useServices } from "../../../Services/ServicesContext.ts";

const SEQUENCE_LENGTH = 5;
/** Leaves time for the Home gesture, which is slower than a button. A single app reopens after the same pause. */
export const SEQUENCE_PAUSE_MS = 2000;

type ExitSequence = {
  /** Changes with every press. */
  pressCount: number;
  registerPress(): void;
};

/** Calls `onComplete` after five presses in a row. Home counts as one, since an open app receives every touch. */
export function useExitSequence(onComplete: () => void): ExitSequence {
  const { clock, kiosk } = useServices();
  const sequence = useRef({ length: 0, lastPressAt: 0 });
  const [pressCount, setPressCount] = useState(0);

  const registerPress = () => {
    const now = clock.now();
    const length = now - sequence.current.lastPressAt < SEQUENCE_PAUSE_MS ? sequence.current.length + 1 : 1;
    sequence.current = { length: length % SEQUENCE_LENGTH, lastPressAt: now };
    setPressCount((count) => count + 1);
    if (length === SEQUENCE_LENGTH) onComplete();
  };
  const handleHomePress = useEffectEvent(registerPress);
  useEffect(() => kiosk.onHomePress(() => handleHomePress()), [kiosk]);

  return { pressCount, registerPress };
}
