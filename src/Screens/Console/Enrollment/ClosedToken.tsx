import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";
import type { EnrollmentToken } from "../../../Api/enrollmentTokens.ts";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { useServices } from "../../../Services/ServicesContext.ts";
import { TokenAssignmentCard } from "./TokenAssignmentCard.tsx";

export function ClosedToken({ token }: { token: EnrollmentToken }): ReactNode {
  return (
    <>
      {token.state === "used" && <EnrolledDevice name={token.deviceName ?? "The device"} />}
      {token.state === "revoked" && (
        <EmptyState icon="cancel" tone="neutral" title="Token revoked" message="No device can enroll with it." />
      )}
      {token.state === "expired" && (
        <EmptyState
          icon="timer-sand-complete"
          tone="warning"
          title="Token expired"
          message="No device used it within 24 hours."
        />
      )}
      <TokenAssignmentCard token={token} />
    </>
  );
}

function EnrolledDevice({ name }: { name: string }): ReactNode {
  const { haptics } = useServices();
  const title = `${name} is enrolled`;
  // The administrator is looking at the other device at this moment.
  useEffect(() => {
    haptics.signalSuccess();
    AccessibilityInfo.announceForAccessibility(title);
  }, [haptics, title]);
  return (
    <EmptyState
      icon="cellphone-check"
      tone="success"
      title={title}
      message="It is in your device list. Each permission granted on it makes more actions available."
    />
  );
}
