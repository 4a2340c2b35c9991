import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { describeError } from "../../../Api/describeError.ts";
import { useEndSession, usePolledSession } from "../../../Api/remoteSessions.ts";
import { ConfirmSheet } from "../../../Components/ConfirmSheet.tsx";
import { useToast } from "../../../Components/useToast.ts";
import { describeSessionOutcome } from "../../../Model/Sessions/sessionText.ts";
import type { ConsoleNavigation, ConsoleScreenProps, ConsoleStackParams } from "../../../Navigation/types.ts";
import { LiveView } from "./LiveView.tsx";
import { OutcomeView } from "./OutcomeView.tsx";
import { WaitingView } from "./WaitingView.tsx";

/** The key gives each new request a viewer without the state of the previous one. */
export function RemoteSessionScreen({ route }: ConsoleScreenProps<"RemoteSession">): ReactNode {
  return <SessionViewer key={route.params.sessionId} {...route.params} />;
}

function SessionViewer({ sessionId, deviceId, deviceName }: ConsoleStackParams["RemoteSession"]): ReactNode {
  const navigation = useNavigation<ConsoleNavigation>();
  const toast = useToast();
  const polled = usePolledSession(sessionId);
  const ending = useEndSession(sessionId);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const session = ending.data ?? polled.session;
  const isActive = session?.state === "active";

  // Leaving does not wait for the server, which ends a session that is no longer polled in any case.
  const endAndLeave = (action: NavigationAction) => {
    ending.mutate();
    navigation.dispatch(action);
  };
  usePreventRemove(!session?.endReason, ({ data }) =>
    isActive ? setBlockedAction(data.action) : endAndLeave(data.action),
  );

  if (session?.endReason) {
    return (
      <OutcomeView
        deviceId={deviceId}
        deviceName={deviceName}
        outcome={describeSessionOutcome({ ...session, endReason: session.endReason })}
        onRequested={(id) => navigation.setParams({ sessionId: id })}
        onBack={navigation.goBack}
      />
    );
  }
  const viewProps = {
    deviceName,
    error: polled.error,
    isEnding: ending.isPending,
    onEnd: () => ending.mutate(undefined, { onError: (error) => toast.showError(describeError(error)) }),
    onBack: navigation.goBack,
  };
  if (!session || !isActive) return <WaitingView {...viewProps} session={session} />;
  return (
    <>
      <LiveView {...viewProps} session={session} />
      {blockedAction && (
        <ConfirmSheet
          visible
          onClose={() => setBlockedAction(null)}
          icon="monitor-off"
          title="End this session?"
          message={`To see ${deviceName} again, its user has to allow a new session.`}
          cancelLabel="Keep viewing"
          confirmLabel="End session"
          onConfirm={() => endAndLeave(blockedAction)}
          destructive
        />
      )}
    </>
  );
}
