import type { ReactNode } from "react";
import { describeError } from "../../../Api/describeError.ts";
import { hasProblemCode } from "../../../Api/errors.ts";
import { ConfirmSheet } from "../../../Components/ConfirmSheet.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { formatEnrollmentCode } from "../../../Model/Enrollment/enrollmentCode.ts";
import type { EnrollmentQr } from "../../../Model/Enrollment/enrollmentQr.ts";
import { formatServerAddress } from "../../../Model/serverAddress.ts";
import { useEnrollment } from "./useEnrollment.ts";

type Props = { token: EnrollmentQr; onClose: () => void };

/** Anyone can print a QR code, so the device user sees its server before any request is sent. */
export function ConnectSheet({ token, onClose }: Props): ReactNode {
  const enrollment = useEnrollment();
  // Sending a refused token again cannot succeed.
  const isTokenRefused = hasProblemCode(enrollment.error, "token_invalid");
  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      icon="cellphone-link"
      title="Enroll with this server?"
      message="Its administrators will be able to lock and erase this device. Continue only if it is your organization’s."
      confirmLabel={isTokenRefused ? "Scan another" : "Enroll"}
      onConfirm={isTokenRefused ? onClose : () => enrollment.mutate(token)}
      pending={enrollment.isPending}
      error={enrollment.error && describeError(enrollment.error)}
    >
      <Notice
        tone="neutral"
        icon="server-outline"
        title={formatServerAddress(token.serverUrl)}
        message={`Token ${formatEnrollmentCode(token.code)}`}
      />
    </ConfirmSheet>
  );
}
