import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { describeError } from "../../../Api/describeError.ts";
import { hasProblemCode } from "../../../Api/errors.ts";
import { useSendControlInput, type RemoteSession } from "../../../Api/remoteSessions.ts";
import type { Schemas } from "../../../Api/types.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { Illustration } from "../../../Components/Illustration.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { Spinner } from "../../../Components/Spinner.tsx";
import { StatusChip } from "../../../Components/StatusChip.tsx";
import { useToast } from "../../../Components/useToast.ts";
import { formatCountdown } from "../../../Model/Text/formatTime.ts";
import { MINUTE_MS } from "../../../Model/timeUnits.ts";
import { spacing } from "../../../Model/theme.ts";
import { useServices } from "../../../Services/ServicesContext.ts";
import { NavigationKeys } from "./NavigationKeys.tsx";
import type { OpenSessionProps } from "./OpenSessionProps.ts";
import { RemoteScreen } from "./RemoteScreen.tsx";

/** Leaves time to finish a step and tell the device user. */
const TIME_WARNING_MS = 2 * MINUTE_MS;

type Props = OpenSessionProps & { session: RemoteSession };

export function LiveView({ session, deviceName, error, isEnding, onEnd, onBack }: Props): ReactNode {
  const { haptics } = useServices();
  const toast = useToast();
  const sendControlInput = useSendControlInput(session);
  const isConnected = error === null;
  const frame = isConnected ? session.frame : null;

  const sendInput = (input: Schemas["ControlInput"]) => {
    haptics.signalSelection();
    sendControlInput(input).catch((inputError: unknown) => {
      // The next poll shows how the session ended.
      if (!hasProblemCode(inputError, "session_not_active")) toast.showError(describeError(inputError));
    });
  };

  return (
    <Screen
      scroll={!isConnected}
      header={
        <ScreenHeader
          title={deviceName}
          onBack={onBack}
          actions={
            <Button variant="destructive" label="End" onPress={onEnd} pending={isEnding} style={styles.endButton} />
          }
        />
      }
      footer={<NavigationKeys disabled={frame === null} onPress={(key) => sendInput({ type: "key", key })} />}
    >
      {isConnected ? (
        <View style={styles.status}>
          <StatusChip label="Live" tone="success" />
          <StatusChip
            icon="timer-outline"
            label={`${formatCountdown(session.remainingMs)} left`}
            tone={session.remainingMs <= TIME_WARNING_MS ? "warning" : "neutral"}
            outlined={session.remainingMs > TIME_WARNING_MS}
          />
        </View>
      ) : (
        <Illustration
          icon="cloud-off-outline"
          tone="warning"
          title="Reconnecting"
          message="The server isn’t answering. The session ends after 20 seconds without a connection."
        />
      )}
      {frame && <RemoteScreen frame={frame} label={`Screen of ${deviceName}`} onInput={sendInput} />}
      {isConnected && !frame && (
        <View style={styles.placeholder}>
          <Spinner size={32} />
          <AppText color="onSurfaceVariant">Waiting for the screen</AppText>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  endButton: { minWidth: 80, marginRight: spacing.sm },
  status: { flexDirection: "row", justifyContent: "center", gap: spacing.sm },
  placeholder: { flex: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg },
});
