import { Camera, CameraView } from "expo-camera";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { Scanner, ScannerViewProps } from "../Scanner.ts";

function ScannerView({ onScan }: ScannerViewProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const androidScanner: Scanner = {
  async requestAccess() {
    const { granted, canAskAgain } = await Camera.requestCameraPermissionsAsync();
    if (granted) return "granted";
    return canAskAgain ? "denied" : "blocked";
  },
  View: ScannerView,
};
