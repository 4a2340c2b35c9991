import type { ReactNode } from "react";
import { useReceivedInvites } from "../../../Api/admins.ts";
import { describeError } from "../../../Api/describeError.ts";
import { useSession } from "../../../Api/Connection/useApi.ts";
import { Notice } from "../../../Components/Notice.tsx";
import { useToast } from "../../../Components/useToast.ts";

/** A user without an organization has no event stream, so they ask for new invites themselves. */
export function InviteCheckNotice(): ReactNode {
  const { email } = useSession();
  const toast = useToast();
  const invites = useReceivedInvites();
  const checkInvites = async () => {
    const { data, isSuccess } = await invites.refetch();
    if (isSuccess && data.length === 0) toast.showWarning("No invite has arrived yet.");
  };
  return (
    <Notice
      tone={invites.isError ? "warning" : "primary"}
      icon="account-multiple-outline"
      title={invites.isError ? "Couldn’t check for an invite" : "Joining an existing one?"}
      message={invites.isError ? describeError(invites.error) : `Ask its owner to invite ${email}.`}
      action={{
        label: "Check",
        accessibilityLabel: "Check for an invite",
        onPress: () => void checkInvites(),
        pending: invites.isFetching,
      }}
    />
  );
}
