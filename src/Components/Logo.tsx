import type { ReactNode } from "react";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { lightTheme } from "../Model/theme.ts";

/** The app icon: the mark of assets/source/mark.svg on its tile, in the same colours in both themes. */
export function Logo({ size }: { size: number }): ReactNode {
  const markColor = lightTheme.onPrimary;
  return (
    <Svg width={size} height={size} viewBox="-8 -8 40 40" aria-hidden>
      <Rect x={-8} y={-8} width={40} height={40} rx={12} fill={lightTheme.primary} />
      <G fill="none" stroke={markColor} strokeWidth={2} strokeLinecap="round">
        <Rect x={2.5} y={2} width={10} height={14} rx={2.5} />
        <Path d="M6.5 5.25h2" strokeWidth={1.5} />
        <Path d="M7.5 16v1.5a4.5 4.5 0 0 0 4.5 4.5h2.5a4.5 4.5 0 0 0 4.5-4.5V12.5" />
      </G>
      <Circle cx={19} cy={9.5} r={3} fill={markColor} />
    </Svg>
  );
}
