import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { describeError } from "../../../Api/describeError.ts";
import { hasProblemCode } from "../../../Api/errors.ts";
import { Button } from "../../../Components/Button.tsx";
import { Card } from "../../../Components/Card.tsx";
import { FormTextField } from "../../../Components/FormTextField.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { compactEnrollmentCode, validateEnrollmentCode } from "../../../Model/Enrollment/enrollmentCode.ts";
import { formatServerAddress, parseServerAddress, validateServerAddress } from "../../../Model/serverAddress.ts";
import { spacing } from "../../../Model/theme.ts";
import { useServices } from "../../../Services/ServicesContext.ts";
import { useAgentState } from "../AgentContext.ts";
import type { AgentScreenProps } from "../navigationTypes.ts";
import { useEnrollment } from "./useEnrollment.ts";

export function TypeTokenScreen({ navigation }: AgentScreenProps<"TypeToken">): ReactNode {
  const { defaultServerUrl } = useServices();
  // A managed device may enroll again only with the server that manages it.
  const managingServerUrl = useAgentState().enrollment?.serverUrl;
  const enrollment = useEnrollment();
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: { serverAddress: formatServerAddress(managingServerUrl ?? defaultServerUrl), code: "" },
  });
  const address = parseServerAddress(useWatch({ control, name: "serverAddress" }));

  const showTokenError = (error: Error) => {
    if (hasProblemCode(error, "token_invalid")) setError("code", { message: describeError(error) });
  };
  function submitForm(): void {
    if (enrollment.isPending) return;
    enrollment.reset();
    void handleSubmit(({ code }) => {
      if (!address.isValid) return;
      const token = { serverUrl: address.serverUrl, code: compactEnrollmentCode(code) };
      enrollment.mutate(token, { onError: showTokenError });
    })();
  }

  return (
    <Screen
      scroll
      header={<ScreenHeader title="Type the token" onBack={navigation.goBack} />}
      plainFooter
      footer={
        <>
          {/* In the footer, the open keyboard does not cover it. */}
          {enrollment.isError && !hasProblemCode(enrollment.error, "token_invalid") && (
            <Notice tone="error" message={describeError(enrollment.error)} />
          )}
          <Button label="Enroll" onPress={submitForm} pending={enrollment.isPending} />
        </>
      }
    >
      <Card padded style={styles.fields}>
        {managingServerUrl === undefined && (
          <FormTextField
            control={control}
            name="serverAddress"
            validate={validateServerAddress}
            label="Server address"
            placeholder="mdm.example.com"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus("code")}
          />
        )}
        <FormTextField
          control={control}
          name="code"
          validate={validateEnrollmentCode}
          label="Token"
          helper="The 8 characters below the QR code."
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
      </Card>
      {address.isValid && (
        <Notice
          icon="server-outline"
          title={`Connects to ${formatServerAddress(address.serverUrl)}`}
          message={
            managingServerUrl
              ? "This device can enroll again only with this server."
              : "Its administrators will be able to lock and erase this device."
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ fields: { gap: spacing.md } });
