import type { ComponentType } from "react";

export type ScannerViewProps = { onScan: (text: string) => void };

export type Scanner = {
  /** Asks for the camera permission if needed. `blocked` means that only the system settings can grant it. */
  requestAccess(): Promise<"granted" | "denied" | "blocked">;
  /** Fills its parent with the camera preview and calls `onScan` for every QR code in view, repeatedly. */
  View: ComponentType<ScannerViewProps>;
};
