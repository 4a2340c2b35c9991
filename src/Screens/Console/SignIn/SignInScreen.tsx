import type { ReactNode } from "react";
import { useForm, useFormState } from "react-hook-form";
import { NetworkError } from "../../../Api/errors.ts";
import { setFormErrors } from "../../../Api/formErrors.ts";
import { useSessionStore } from "../../../Api/Connection/sessionStore.ts";
import { useRequestSignInCode } from "../../../Api/signIn.ts";
import { Button } from "../../../Components/Button.tsx";
import { FormTextField } from "../../../Components/FormTextField.tsx";
import { Logo } from "../../../Components/Logo.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { useBackHandler } from "../../../Components/useBackHandler.ts";
import { formatServerAddress, parseServerAddress, validateServerAddress } from "../../../Model/serverAddress.ts";
import { useSettingsStore } from "../../../Model/settingsStore.ts";
import { normalizeEmail, validateEmail } from "../../../Model/signInInput.ts";
import type { RootScreenProps } from "../../../Navigation/types.ts";
import { useServices } from "../../../Services/ServicesContext.ts";
import { SetupScreen } from "./SetupScreen.tsx";

/** The address is new here, so it is as likely a cause as the connection. */
const SERVER_ADDRESS_MESSAGES: Record<NetworkError["reason"], string> = {
  unreachable: "Offline, or no server at this address. Check the address and your connection.",
  timeout: "This server didn’t answer in time. Check the address and try again.",
  unexpectedResponse: "Something other than Tetherline answered at this address.",
};

export function SignInScreen({ navigation }: RootScreenProps<"SignIn">): ReactNode {
  const { defaultServerUrl } = useServices();
  const { lastSignIn, wasRejected } = useSessionStore();
  const setMode = useSettingsStore((settings) => settings.setMode);
  const requestCode = useRequestSignInCode();
  const form = useForm({
    defaultValues: {
      serverAddress: formatServerAddress(lastSignIn?.serverUrl ?? defaultServerUrl),
      email: lastSignIn?.email ?? "",
    },
  });
  const { errors } = useFormState({ control: form.control });
  const leaveConsole = () => setMode(null);
  useBackHandler(true, leaveConsole);

  const showFailure = (error: Error) => {
    if (error instanceof NetworkError)
      form.setError("serverAddress", { message: SERVER_ADDRESS_MESSAGES[error.reason] });
    else setFormErrors(form, error);
  };
  const submitForm = form.handleSubmit((values) => {
    const address = parseServerAddress(values.serverAddress);
    if (!address.isValid || requestCode.isPending) return;
    const target = { serverUrl: address.serverUrl, email: normalizeEmail(values.email) };
    requestCode.mutate(target, { onSuccess: () => navigation.navigate("SignInCode", target), onError: showFailure });
  });

  return (
    <SetupScreen
      emblem={<Logo size={64} />}
      title="Sign in"
      message="We’ll e-mail you a one-time code. If you’re new, you’ll create your organization next."
      onBack={leaveConsole}
      error={errors.root?.message}
      footer={<Button label="Send code" onPress={submitForm} pending={requestCode.isPending} />}
    >
      {wasRejected && (
        <Notice
          tone="warning"
          icon="lock-clock"
          title="You were signed out"
          message="Your sign-in expired, or your access was removed."
        />
      )}
      <FormTextField
        control={form.control}
        name="serverAddress"
        validate={validateServerAddress}
        label="Server address"
        placeholder="mdm.example.com"
        helper="Where your organization runs Tetherline."
        inputMode="url"
        autoCapitalize="none"
        autoComplete="url"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("email")}
        onPage
      />
      <FormTextField
        control={form.control}
        name="email"
        validate={validateEmail}
        label="E-mail address"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submitForm()}
        onPage
      />
    </SetupScreen>
  );
}
