import type { ReactNode } from "react";
import { useForm, useFormState } from "react-hook-form";
import { useAccount, useCreateOrganization, useSignOut } from "../../../Api/account.ts";
import { constraints } from "../../../Api/constraints.ts";
import { setFormErrors } from "../../../Api/formErrors.ts";
import { useIsOffline, useSession } from "../../../Api/useApi.ts";
import { Button } from "../../../Components/Button.tsx";
import { FormTextField } from "../../../Components/FormTextField.tsx";
import { IconTile } from "../../../Components/IconTile.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { OfflineBanner } from "../../../Components/OfflineBanner.tsx";
import { SetupScreen } from "./SetupScreen.tsx";

const NAME_LIMITS = constraints.OrganizationInput.name;

function validateName(name: string): true | string {
  const { length } = name.trim();
  if (length < NAME_LIMITS.minLength) return `Enter at least ${NAME_LIMITS.minLength} characters.`;
  return length <= NAME_LIMITS.maxLength || `Use at most ${NAME_LIMITS.maxLength} characters; this has ${length}.`;
}

export function CreateOrganizationScreen(): ReactNode {
  const { email } = useSession();
  const account = useAccount();
  const isOffline = useIsOffline();
  const signOut = useSignOut();
  const createOrganization = useCreateOrganization();
  const form = useForm({ defaultValues: { name: "" } });
  const { errors } = useFormState({ control: form.control });

  const submit = form.handleSubmit(({ name }) => {
    if (createOrganization.isPending) return;
    createOrganization.mutate({ name: name.trim() }, { onError: (error) => setFormErrors(form, error) });
  });

  return (
    <SetupScreen
      emblem={<IconTile icon="domain" size={64} />}
      title="Create your organization"
      message="You’ll be its owner: you enroll its devices and invite other administrators."
      footer={
        <>
          <Button
            label="Create organization"
            onPress={submit}
            pending={createOrganization.isPending}
            disabled={isOffline}
          />
          <Button variant="text" label="Sign out" onPress={signOut} />
        </>
      }
    >
      {isOffline && <OfflineBanner onRetry={account.refetch} isRetrying={account.isFetching} />}
      <FormTextField
        control={form.control}
        name="name"
        rules={{ validate: validateName }}
        label="Organization name"
        helper="Shown on every device that you manage."
        autoCapitalize="words"
        autoComplete="organization"
        enterKeyHint="done"
        onSubmitEditing={() => submit()}
        onPage
      />
      {errors.root && !isOffline && <Notice tone="error" message={errors.root.message} />}
      <Notice
        tone="neutral"
        icon="account-multiple-outline"
        title="Joining an existing one?"
        message={`Ask its owner to invite ${email}, then sign in again.`}
      />
    </SetupScreen>
  );
}
