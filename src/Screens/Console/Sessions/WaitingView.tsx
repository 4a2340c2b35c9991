import type { ReactNode } from "react";
import { describeError } from "../../../Api/describeError.ts";
import type { RemoteSession } from "../../../Api/remoteSessions.ts";
import { Button } from "../../../Components/Button.tsx";
import { Illustration } from "../../../Components/Illustration.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { CONSENT_TIMEOUT_MS } from "../../../Model/Sessions/sessionText.ts";
import type { OpenSessionProps } from "./OpenSessionProps.ts";

type Props = OpenSessionProps & { session: RemoteSession | null };

export function WaitingView({ session, deviceName, error, isEnding, onEnd, onBack }: Props): ReactNode {
  const isPrompted = Boolean(session?.promptedAt);
  const isCounting = session !== null && isPrompted && error === null;
  return (
    <Screen
      scroll
      plainFooter
      header={<ScreenHeader title="Remote session" subtitle={deviceName} onBack={onBack} />}
      footer={<Button variant="tonal" label="Cancel request" onPress={onEnd} pending={isEnding} />}
    >
      {error !== null && <Notice tone="warning" pending title="Reconnecting" message={describeError(error)} />}
      <Illustration
        icon="cellphone-wireless"
        countdown={isCounting ? { remainingMs: session.remainingMs, totalMs: CONSENT_TIMEOUT_MS } : undefined}
        title={isPrompted ? "Waiting for an answer" : "Contacting the device"}
        message={
          isPrompted
            ? "The device user is asked to allow the session. If the device is locked, they have to unlock it first."
            : "The request appears on the device as soon as it connects. This can take up to a minute."
        }
      />
    </Screen>
  );
}
