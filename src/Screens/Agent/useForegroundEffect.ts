import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `callback` on mount and on every return to the foreground, such as from a system settings screen. */
export function useForegroundEffect(callback: () => void): void {
  const handleForeground = useEffectEvent(callback);
  useEffect(() => {
    handleForeground();
    const subscription = AppState.addEventListener("change", (status) => {
      if (status === "active") handleForeground();
    });
    return () => subscription.remove();
  }, []);
}
