import { useState, type ReactNode } from "react";
import { useMembership } from "../../../Api/account.ts";
import { useRevokeInvite, useSendInvite, type Invite } from "../../../Api/admins.ts";
import { describeError } from "../../../Api/describeError.ts";
import { useOfflineReason } from "../../../Api/Connection/useApi.ts";
import { ConfirmSheet } from "../../../Components/ConfirmSheet.tsx";
import { IconTile } from "../../../Components/IconTile.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Menu, type MenuItem } from "../../../Components/Menu.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { useToast } from "../../../Components/useToast.ts";
import { formatDate, toEpochMs } from "../../../Model/Text/formatTime.ts";

export function InviteRow({ invite }: { invite: Invite }): ReactNode {
  const now = useNow();
  const toast = useToast();
  const { role } = useMembership();
  const disabledReason = useOfflineReason();
  const sendInvite = useSendInvite();
  const [isConfirming, setIsConfirming] = useState(false);
  const isExpired = invite.isExpired || toEpochMs(invite.expiresAt) <= now;

  const resendInvite = () =>
    sendInvite.mutate(invite.email, {
      onSuccess: () => toast.showSuccess("Invite sent again"),
      onError: (error) => toast.showError(describeError(error)),
    });
  const items: MenuItem[] = [
    {
      label: "Send again",
      description: "Send a new e-mail and extend the invite",
      icon: "email-sync-outline",
      disabledReason,
      onPress: resendInvite,
    },
    {
      label: "Revoke",
      description: "Withdraw the invite",
      icon: "email-remove-outline",
      destructive: true,
      disabledReason,
      onPress: () => setIsConfirming(true),
    },
  ];
  const hasMenu = role === "owner" && !sendInvite.isPending;
  return (
    <>
      <ListRow
        leading={
          <IconTile
            icon={isExpired ? "email-alert-outline" : "email-outline"}
            tone={isExpired ? "warning" : "neutral"}
          />
        }
        title={invite.email}
        titleLineCount={4}
        description={`${isExpired ? "Expired" : "Expires"} on ${formatDate(invite.expiresAt, now)}`}
        descriptionColor={isExpired ? "warning" : undefined}
        pending={sendInvite.isPending}
        action={hasMenu && <Menu label={`Actions for ${invite.email}`} title={invite.email} items={items} />}
      />
      {isConfirming && <RevokeInviteSheet invite={invite} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function RevokeInviteSheet({ invite, onClose }: { invite: Invite; onClose: () => void }): ReactNode {
  const toast = useToast();
  const revokeInvite = useRevokeInvite();
  // Success unmounts the row and this sheet, which would drop the callbacks of `mutate`. The sheet shows a failure.
  const confirmRevocation = () =>
    void revokeInvite.mutateAsync(invite.id).then(
      () => toast.showSuccess("Invite revoked"),
      () => undefined,
    );
  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      icon="email-remove-outline"
      title="Revoke this invite?"
      message={`${invite.email} can no longer join. You can invite them again later.`}
      confirmLabel="Revoke invite"
      onConfirm={confirmRevocation}
      destructive
      pending={revokeInvite.isPending}
      error={revokeInvite.error && describeError(revokeInvite.error)}
    />
  );
}
