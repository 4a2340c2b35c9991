import type { ReactNode } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useAccount, useCreateOrganization, useSignOut } from "../../../Api/account.ts";
import { setFormErrors } from "../../../Api/formErrors.ts";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { Button } from "../../../Components/Button.tsx";
import { FormTextField } from "../../../Components/FormTextField.tsx";
import { IconTile } from "../../../Components/IconTile.tsx";
import { OfflineBanner } from "../../../Components/OfflineBanner.tsx";
import { useBackHandler } from "../../../Components/useBackHandler.ts";
import { usePendingAction } from "../../../Components/usePendingAction.ts";
import { OFFLINE_REASON } from "../../../Model/Commands/commandBlockers.ts";
import { validateOrganizationName } from "../../../Model/organizationName.ts";
import { InviteCheckNotice } from "./InviteCheckNotice.tsx";
import { SetupScreen } from "./SetupScreen.tsx";

/** `onBack` returns to the invites of a user who has some. */
export function CreateOrganizationScreen({ onBack }: { onBack?: () => void }): ReactNode {
  const account = useAccount();
  const retry = usePendingAction(account.refetch);
  const isOffline = useIsOffline();
  const signOut = useSignOut();
  const createOrganization = useCreateOrganization();
  const form = useForm({ defaultValues: { name: "" } });
  const { errors } = useFormState({ control: form.control });

  useBackHandler(onBack !== undefined, () => onBack?.());

  const submitForm = form.handleSubmit(({ name }) => {
    if (createOrganization.isPending) return;
    createOrganization.mutate({ name: name.trim() }, { onError: (error) => setFormErrors(form, error) });
  });

  return (
    <SetupScreen
      emblem={<IconTile icon="domain" size={64} />}
      title="Create your organization"
      message="You’ll be its owner: you enroll its devices and invite other administrators."
      onBack={onBack}
      onSignOut={signOut}
      error={isOffline ? null : errors.root?.message}
      footer={
        <Button
          label={isOffline ? OFFLINE_REASON : "Create organization"}
          onPress={submitForm}
          pending={createOrganization.isPending}
          disabled={isOffline}
        />
      }
    >
      {isOffline && <OfflineBanner onRetry={retry.runAction} isRetrying={retry.isPending} />}
      <FormTextField
        control={form.control}
        name="name"
        validate={validateOrganizationName}
        label="Organization name"
        helper="Shown on every device that you manage."
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="done"
        onSubmitEditing={() => submitForm()}
        onPage
      />
      {!onBack && !isOffline && <InviteCheckNotice />}
    </SetupScreen>
  );
}
