import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Rect } from "react-native-svg";
import { create } from "zustand";
import { darkTheme } from "../../src/Model/theme.ts";
import type { Scanner, ScannerViewProps } from "../../src/Services/Scanner.ts";

export type CameraAccess = Awaited<ReturnType<Scanner["requestAccess"]>>;

type Camera = {
  access: CameraAccess;
  /** The content of the QR code that the next open viewfinder reads. */
  pendingText: string | null;
};

export const useCameraStore = create<Camera>(() => ({ access: "granted", pendingText: null }));

/** Holds a QR code with `text` in front of the camera until a viewfinder has read it. */
export function presentQrCode(text: string): void {
  useCameraStore.setState({ pendingText: text });
}

export function setCameraAccess(access: CameraAccess): void {
  useCameraStore.setState({ access });
}

/** Draws what a camera would see: another phone on a desk. */
function Viewfinder({ onScan }: ScannerViewProps): ReactNode {
  const pendingText = useCameraStore((camera) => camera.pendingText);
  useEffect(() => {
    if (pendingText === null) return;
    useCameraStore.setState({ pendingText: null });
    onScan(pendingText);
  }, [pendingText, onScan]);

  return (
    <View role="img" aria-label="Simulated camera" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        <Rect width={100} height={100} fill={darkTheme.inverseSurface} />
        <G transform="rotate(-7 50 50)">
          <Rect x={30} y={14} width={40} height={80} rx={6} fill={darkTheme.background} />
          <Rect x={32} y={16} width={36} height={76} rx={4.5} fill={darkTheme.outline} />
          <Rect x={36} y={24} width={18} height={3} rx={1.5} fill={darkTheme.outlineVariant} />
          <Rect x={36} y={36} width={28} height={28} rx={2} fill={darkTheme.neutral} />
          <Rect x={40} y={70} width={20} height={3} rx={1.5} fill={darkTheme.outlineVariant} />
        </G>
      </Svg>
    </View>
  );
}

export const simulatedScanner: Scanner = {
  requestAccess: async () => useCameraStore.getState().access,
  View: Viewfinder,
};
