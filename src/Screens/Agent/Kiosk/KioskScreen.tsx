import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import type { KioskSettings } from "../../../Agent/Kiosk/kioskMode.ts";
import { useIsForeground } from "../../../Api/Connection/useIsForeground.ts";
import { useBackHandler } from "../../../Components/useBackHandler.ts";
import { useToast } from "../../../Components/useToast.ts";
import { useServices } from "../../../Services/ServicesContext.ts";
import { useAgentState } from "../AgentContext.ts";
import { useConsentPrompt } from "../Sessions/useConsentPrompt.ts";
import { ExitPinView } from "./ExitPinView.tsx";
import { LauncherView } from "./LauncherView.tsx";
import { useDelayedCall } from "./useDelayedCall.ts";
import { SEQUENCE_PAUSE_MS, useExitSequence } from "./useExitSequence.ts";
import { useKioskState } from "./useKiosk.ts";
import { useKioskApps, type KioskApp } from "./useKioskApps.ts";

/** The only screen while kiosk mode is active. */
export function KioskScreen(): ReactNode {
  const { settings } = useKioskState();
  return settings && <Kiosk settings={settings} />;
}

function Kiosk({ settings }: { settings: KioskSettings }): ReactNode {
  const { kiosk } = useServices();
  const toast = useToast();
  const kioskApps = useKioskApps(settings.packageNames);
  const [isEnteringPin, setIsEnteringPin] = useState(false);
  const { pressCount, registerPress } = useExitSequence(() => setIsEnteringPin(true));
  const isUnobstructed = useIsUnobstructed() && !isEnteringPin;
  useBackHandler(true, () => setIsEnteringPin(false));

  const openApp = ({ packageName, label }: KioskApp) =>
    void kiosk.openApp(packageName).catch(() => toast.showError(`${label} couldn’t be opened.`));
  const singleApp = settings.isSingleApp ? kioskApps?.apps[0] : undefined;
  // Each press of the exit sequence postpones the single app, which would otherwise cover the launcher.
  const reopenKey = singleApp && isUnobstructed ? `${singleApp.packageName} ${pressCount}` : null;
  useDelayedCall(reopenKey, SEQUENCE_PAUSE_MS, () => singleApp && openApp(singleApp));

  if (isEnteringPin) return <ExitPinView onClose={() => setIsEnteringPin(false)} />;
  return (
    <LauncherView kioskApps={kioskApps} singleApp={singleApp} onOpenApp={openApp} onPressHeading={registerPress} />
  );
}

/** False while another app is in front, or this app shows something that the device user has to answer. */
function useIsUnobstructed(): boolean {
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const { isRinging } = useAgentState();
  const consentPrompt = useConsentPrompt();
  return isForeground && isFocused && !isRinging && consentPrompt === null;
}
