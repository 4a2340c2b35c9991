import { useState, type ReactNode } from "react";
import { useMembership } from "../../../Api/account.ts";
import { useRemoveAdmin, type Admin } from "../../../Api/admins.ts";
import { describeError } from "../../../Api/describeError.ts";
import { useOfflineReason } from "../../../Api/Connection/useApi.ts";
import { ConfirmSheet } from "../../../Components/ConfirmSheet.tsx";
import { IconTile } from "../../../Components/IconTile.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Menu, type MenuItem } from "../../../Components/Menu.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { useToast } from "../../../Components/useToast.ts";
import { joinDetails } from "../../../Model/Text/formatText.ts";
import { formatDate } from "../../../Model/Text/formatTime.ts";

export function AdminRow({ admin }: { admin: Admin }): ReactNode {
  const now = useNow();
  const { adminId: ownId, role: ownRole } = useMembership();
  const disabledReason = useOfflineReason();
  const [isConfirming, setIsConfirming] = useState(false);
  const isOwner = admin.role === "owner";
  const removal: MenuItem = {
    label: "Remove",
    description: "End their access at once",
    icon: "account-remove-outline",
    destructive: true,
    disabledReason,
    onPress: () => setIsConfirming(true),
  };
  return (
    <>
      <ListRow
        leading={<IconTile icon={isOwner ? "crown-outline" : "account-outline"} />}
        title={admin.email}
        titleLineCount={4}
        description={joinDetails(
          admin.id === ownId && "You",
          isOwner ? "Owner" : `Joined ${formatDate(admin.createdAt, now)}`,
        )}
        action={
          ownRole === "owner" &&
          !isOwner && <Menu label={`Actions for ${admin.email}`} title={admin.email} items={[removal]} />
        }
      />
      {isConfirming && <RemoveAdminSheet admin={admin} onClose={() => setIsConfirming(false)} />}
    </>
  );
}

function RemoveAdminSheet({ admin, onClose }: { admin: Admin; onClose: () => void }): ReactNode {
  const toast = useToast();
  const removeAdmin = useRemoveAdmin();
  // Success unmounts the row and this sheet, which would drop the callbacks of `mutate`. The sheet shows a failure.
  const confirmRemoval = () =>
    void removeAdmin.mutateAsync(admin.id).then(
      () => toast.showSuccess("Administrator removed"),
      () => undefined,
    );
  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      icon="account-remove-outline"
      title="Remove this administrator?"
      message={`${admin.email} is signed out at once. Their commands that haven’t started are cancelled and their unused enrollment tokens are revoked. The audit log keeps what they did.`}
      confirmLabel="Remove access"
      onConfirm={confirmRemoval}
      destructive
      pending={removeAdmin.isPending}
      error={removeAdmin.error && describeError(removeAdmin.error)}
    />
  );
}
