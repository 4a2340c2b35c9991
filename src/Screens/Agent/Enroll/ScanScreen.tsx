import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { parseEnrollmentQr, type EnrollmentQr } from "../../../Model/Enrollment/enrollmentQr.ts";
import { formatServerAddress } from "../../../Model/serverAddress.ts";
import { spacing } from "../../../Model/theme.ts";
import { useServices } from "../../../Services/ServicesContext.ts";
import { useAgentState } from "../AgentContext.ts";
import type { AgentScreenProps } from "../navigationTypes.ts";
import { ConnectSheet } from "./ConnectSheet.tsx";
import { ScannerFrame } from "./ScannerFrame.tsx";
import { useCameraAccess } from "./useCameraAccess.ts";

export function ScanScreen({ navigation }: AgentScreenProps<"Scan">): ReactNode {
  const { scanner, haptics } = useServices();
  const { enrollment } = useAgentState();
  const { access, requestAccess, openSettings } = useCameraAccess();
  const [scannedToken, setScannedToken] = useState<EnrollmentQr | null>(null);
  const [scanError, setScanError] = useState<string | null>(null);

  const handleScan = (text: string) => {
    const result = parseEnrollmentQr(text);
    if (!result.isValid) return setScanError(result.message);
    if (enrollment && enrollment.serverUrl !== result.serverUrl) {
      return setScanError(`This device can enroll again only with ${formatServerAddress(enrollment.serverUrl)}.`);
    }
    setScanError(null);
    haptics.signalSelection();
    setScannedToken({ serverUrl: result.serverUrl, code: result.code });
  };

  return (
    <Screen
      scroll
      header={<ScreenHeader title="Scan QR code" onBack={navigation.goBack} />}
      plainFooter
      footer={<Button variant="text" label="Type the token instead" onPress={() => navigation.replace("TypeToken")} />}
    >
      {access === "denied" && (
        <EmptyState
          icon="camera-outline"
          title="Camera access is needed"
          message="It is used only to read the QR code."
          action={{ label: "Allow camera", onPress: requestAccess }}
        />
      )}
      {access === "blocked" && (
        <EmptyState
          icon="camera-off-outline"
          tone="warning"
          title="Camera is blocked"
          message="Allow it under Permissions in Tetherline’s settings, or type the token."
          action={{ label: "Open settings", onPress: openSettings }}
        />
      )}
      {(access === "granted" || access === null) && (
        <>
          {/* The camera is off while the sheet is open, so another code in view cannot replace the one shown. */}
          <ScannerFrame>{access === "granted" && !scannedToken && <scanner.View onScan={handleScan} />}</ScannerFrame>
          {scanError ? (
            <Notice tone="error" message={scanError} />
          ) : (
            <AppText color="onSurfaceVariant" centered style={styles.hint}>
              Point the camera at your administrator’s QR code.
            </AppText>
          )}
        </>
      )}
      {scannedToken && <ConnectSheet token={scannedToken} onClose={() => setScannedToken(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingVertical: spacing.sm } });
