import { useEffect, useState } from "react";
import { AppState } from "react-native";

export function useIsForeground(): boolean {
  const [isForeground, setIsForeground] = useState(AppState.currentState !== "background");
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => setIsForeground(state !== "background"));
    return () => subscription.remove();
  }, []);
  return isForeground;
}
