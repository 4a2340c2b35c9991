import type { ReactNode } from "react";
import { describeError } from "../../../Api/describeError.ts";
import { Notice } from "../../../Components/Notice.tsx";
import { ConfirmSheet } from "../../../Components/ConfirmSheet.tsx";
import { formatEnrollmentCode } from "../../../Model/enrollmentCode.ts";
import type { EnrollmentQr } from "../../../Model/enrollmentQr.ts";
import { formatServerAddress } from "../../../Model/serverAddress.ts";
import { useEnrollment } from "./useEnrollment.ts";

type Props = { token: EnrollmentQr; onClose: () => void };

/** Anyone can print a QR code, so the device user sees its server before any request is sent. */
export function ConnectSheet({ token, onClose }: Props): ReactNode {
  const enrollment = useEnrollment();
  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      icon="cellphone-link"
      title="Enroll with this server?"
      message="Its administrators will be able to lock and erase this device. Continue only if it is your organization’s."
      confirmLabel="Enroll"
      onConfirm={() => enrollment.mutate(token)}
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
