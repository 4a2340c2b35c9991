import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { logFailure } from "../../../Agent/errors.ts";
import { getRemainingDelayMs } from "../../../Agent/Kiosk/pinThrottle.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Icon } from "../../../Components/Icon.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { formatCount } from "../../../Model/Text/formatText.ts";
import { formatCountdown } from "../../../Model/Text/formatTime.ts";
import { SECOND_MS } from "../../../Model/timeUnits.ts";
import { PIN_LIMITS } from "../../../Model/Policies/kioskPin.ts";
import { spacing } from "../../../Model/theme.ts";
import { useAgent } from "../AgentContext.ts";
import { PinPad } from "./PinPad.tsx";
import { useDelayedCall } from "./useDelayedCall.ts";
import { useKioskState } from "./useKiosk.ts";

/** A passer-by who finds the sequence must not leave the kiosk on the PIN pad. It outlasts the first throttle delay. */
const IDLE_TIMEOUT_MS = 45 * SECOND_MS;

export function ExitPinView({ onClose }: { onClose: () => void }): ReactNode {
  const { exitKiosk } = useAgent().features.kiosk;
  const kioskState = useKioskState();
  const delayMs = getRemainingDelayMs(kioskState, useNow(SECOND_MS));
  const [pin, setPin] = useState("");
  const [error, setError] = useState<string | null>(null);
  const [isPending, setIsPending] = useState(false);
  useDelayedCall(`${pin.length} ${kioskState.failureCount}`, IDLE_TIMEOUT_MS, onClose);

  const changePin = (nextPin: string) => {
    setPin(nextPin);
    setError(null);
  };
  const submitPin = async () => {
    setIsPending(true);
    const result = await exitKiosk(pin).catch(logFailure);
    setIsPending(false);
    setPin("");
    if (result === "incorrect") setError("That PIN isn’t right.");
    if (result === undefined) setError("Android didn’t end kiosk mode. Try again.");
  };
  const problem = delayMs > 0 ? `Too many attempts. Try again in ${formatCountdown(delayMs)}.` : error;

  return (
    <Screen scroll header={<ScreenHeader title="Exit kiosk mode" closeLabel="Cancel" onBack={onClose} />}>
      <View style={styles.prompt}>
        <AppText variant="headline" role="heading" centered>
          Enter the exit PIN
        </AppText>
        <View accessible role="status" aria-label={`${formatCount(pin.length, "digit")} entered`} style={styles.dots}>
          {Array.from({ length: Math.max(pin.length, PIN_LIMITS.minLength) }, (_, index) => (
            <Icon
              key={index}
              name={index < pin.length ? "circle" : "circle-outline"}
              size={16}
              color={index < pin.length ? "primary" : "outline"}
            />
          ))}
        </View>
        {/* Android announces only live regions. The countdown is not one, because it changes every second. */}
        <AppText
          centered
          aria-live={delayMs > 0 ? "off" : "polite"}
          color={problem ? "error" : "onSurfaceVariant"}
          role={problem ? "alert" : undefined}
        >
          {problem ?? "Your administrators see every exit."}
        </AppText>
      </View>
      <PinPad pin={pin} onChange={changePin} onSubmit={() => void submitPin()} disabled={delayMs > 0 || isPending} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg, paddingBottom: spacing.sm },
  dots: { flexDirection: "row", gap: spacing.sm },
});
