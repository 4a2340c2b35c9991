import { useState } from "react";
import type { ScrollViewProps } from "react-native";

type ScrollOverflow = {
  isOverflowing: boolean;
  /** Spread these on the scroll view. */
  measurementProps: Pick<ScrollViewProps, "onLayout" | "onContentSizeChange">;
};

/** Reports whether the content of a scroll view is taller than the view. */
export function useScrollOverflow(): ScrollOverflow {
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  return {
    // Equal heights can differ by a rounded pixel.
    isOverflowing: viewportHeight > 0 && contentHeight > viewportHeight + 1,
    measurementProps: {
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_, height) => setContentHeight(height),
    },
  };
}
