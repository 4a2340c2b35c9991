import type { ReactNode } from "react";
import { describeError } from "../../../Api/describeError.ts";
import { useRequestSession } from "../../../Api/remoteSessions.ts";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { Button } from "../../../Components/Button.tsx";
import { ButtonRow } from "../../../Components/ButtonRow.tsx";
import { Illustration } from "../../../Components/Illustration.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { OFFLINE_REASON } from "../../../Model/Commands/commandBlockers.ts";
import type { SessionOutcome } from "../../../Model/Sessions/sessionText.ts";

type Props = {
  deviceId: string;
  deviceName: string;
  outcome: SessionOutcome;
  onRequested: (sessionId: string) => void;
  onBack: () => void;
};

export function OutcomeView({ deviceId, deviceName, outcome, onRequested, onBack }: Props): ReactNode {
  const { canAskAgain, ...description } = outcome;
  const request = useRequestSession(deviceId);
  const isOffline = useIsOffline();
  return (
    <Screen
      scroll
      plainFooter
      header={<ScreenHeader title="Remote session" subtitle={deviceName} onBack={onBack} />}
      footer={
        <>
          {request.error && !isOffline && <Notice tone="error" message={describeError(request.error)} />}
          <ButtonRow>
            {canAskAgain && (
              <Button
                variant="tonal"
                label={isOffline ? OFFLINE_REASON : "Ask again"}
                onPress={() => request.mutate(undefined, { onSuccess: ({ id }) => onRequested(id) })}
                pending={request.isPending}
                disabled={isOffline}
              />
            )}
            <Button label="Done" onPress={onBack} />
          </ButtonRow>
        </>
      }
    >
      <Illustration {...description} />
    </Screen>
  );
}
