import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { describeError } from "../../../Api/describeError.ts";
import type { RemoteSession } from "../../../Api/remoteSessions.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { CountdownRing } from "../../../Components/CountdownRing.tsx";
import { IconTile } from "../../../Components/IconTile.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { CONSENT_TIMEOUT_MS } from "../../../Model/sessionText.ts";
import { spacing } from "../../../Model/theme.ts";
import type { OpenSessionProps } from "./OpenSessionProps.ts";

type Props = OpenSessionProps & { session: RemoteSession | null };

export function WaitingView({ session, deviceName, error, isEnding, onEnd, onBack }: Props): ReactNode {
  const isPrompted = Boolean(session?.promptedAt);
  return (
    <Screen
      scroll
      plainFooter
      header={<ScreenHeader title="Remote session" subtitle={deviceName} onBack={onBack} />}
      footer={<Button variant="tonal" label="Cancel request" onPress={onEnd} pending={isEnding} />}
    >
      {error !== null && <Notice tone="warning" pending title="Reconnecting" message={describeError(error)} />}
      <View style={styles.content}>
        {session && isPrompted && error === null ? (
          <CountdownRing remainingMs={session.remainingMs} totalMs={CONSENT_TIMEOUT_MS} />
        ) : (
          <IconTile icon="cellphone-wireless" size={120} />
        )}
        <AppText variant="headline" role="heading" aria-live="polite" centered style={styles.title}>
          {isPrompted ? "Waiting for an answer" : "Contacting the device"}
        </AppText>
        <AppText color="onSurfaceVariant" centered style={styles.message}>
          {isPrompted
            ? "The device is asking its user to allow the session. A locked device has to be unlocked first."
            : "The request appears on the device as soon as it connects. This can take up to a minute."}
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center", justifyContent: "center", padding: spacing.md },
  title: { marginTop: 20 },
  message: { maxWidth: 340, marginTop: 6 },
});
