import type { ReactNode } from "react";
import { useSendInvite } from "../../../Api/admins.ts";
import { describeError } from "../../../Api/describeError.ts";
import { PromptSheet } from "../../../Components/PromptSheet.tsx";
import { useToast } from "../../../Components/useToast.ts";
import { normalizeEmail, validateEmail } from "../../../Model/signInInput.ts";

export function InviteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const toast = useToast();
  const sendInvite = useSendInvite();
  const submitEmail = (text: string) =>
    sendInvite.mutate(normalizeEmail(text), {
      onSuccess: () => {
        onClose();
        toast.showSuccess("Invite sent");
      },
    });
  return (
    <PromptSheet
      visible
      onClose={onClose}
      title="Invite an administrator"
      label="E-mail address"
      helper="They get an e-mail that explains how to join, and can then manage every device."
      submitLabel="Send invite"
      validate={validateEmail}
      onSubmit={submitEmail}
      pending={sendInvite.isPending}
      error={sendInvite.error && describeError(sendInvite.error)}
      inputProps={{ inputMode: "email", autoCapitalize: "none", autoComplete: "off", autoCorrect: false }}
    />
  );
}
