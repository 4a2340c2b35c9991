import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { create } from "zustand";

/** A toast takes every touch across its width. This leaves a header's outer icon free and still covers its title. */
const ICON_INSET = 46;

const SCREEN_HEADER_INSETS = { left: ICON_INSET, right: ICON_INSET };

/** The space that a toast leaves at each side of the focused screen's header. */
export const useToastInsets = create(() => SCREEN_HEADER_INSETS);

/** Widens toasts while the screen is focused, for a header without a back arrow, whose title starts at the edge. */
export function useWideToasts(hasActions: boolean): void {
  // `useFocusEffect` misses the blur of a tab when another tab and a screen above it open in one update.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    useToastInsets.setState({ left: 0, right: hasActions ? ICON_INSET : 0 }, true);
    return () => useToastInsets.setState(SCREEN_HEADER_INSETS, true);
  }, [isFocused, hasActions]);
}
