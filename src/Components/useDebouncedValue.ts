import { useEffect, useState } from "react";

/** Longer than the pause between keystrokes, and short enough for results to feel immediate. */
const DEBOUNCE_DELAY_MS = 200;

/** Returns `value` once it has not changed for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs = DEBOUNCE_DELAY_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
