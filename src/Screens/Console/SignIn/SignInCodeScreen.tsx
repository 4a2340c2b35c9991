import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { describeError } from "../../../Api/describeError.ts";
import { ApiError } from "../../../Api/errors.ts";
import { useRequestSignInCode, useVerifySignInCode } from "../../../Api/signIn.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { IconTile } from "../../../Components/IconTile.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { useToast } from "../../../Components/useToast.ts";
import { formatCountdown } from "../../../Model/Text/formatTime.ts";
import { SECOND_MS } from "../../../Model/timeUnits.ts";
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from "../../../Model/signInInput.ts";
import { spacing } from "../../../Model/theme.ts";
import type { RootScreenProps } from "../../../Navigation/types.ts";
import { useServices } from "../../../Services/ServicesContext.ts";
import { CodeField } from "./CodeField.tsx";
import { SetupScreen } from "./SetupScreen.tsx";

/** Gives the e-mail time to arrive, since a new code invalidates the one on its way. */
const RESEND_DELAY_MS = 30 * SECOND_MS;

export function SignInCodeScreen({ navigation, route: { params: target } }: RootScreenProps<"SignInCode">): ReactNode {
  const { clipboard, clock } = useServices();
  const toast = useToast();
  const verifyCode = useVerifySignInCode(target);
  const requestCode = useRequestSignInCode();
  const [code, setCode] = useState("");
  const [error, setError] = useState<string | null>(null);
  const [sentAt, setSentAt] = useState(() => clock.now());
  const resendDelayMs = Math.min(RESEND_DELAY_MS, sentAt + RESEND_DELAY_MS - useNow(SECOND_MS));

  const submitCode = (completeCode: string) => {
    setError(null);
    verifyCode.mutate(completeCode, {
      onError(failure) {
        setError(describeError(failure));
        // A refused code is of no more use; after any other failure the same code can be sent again.
        if (failure instanceof ApiError && failure.problem.status < 500) setCode("");
      },
    });
  };
  const changeCode = (newCode: string) => {
    // An extra digit leaves a complete code unchanged and must not use up an attempt.
    if (verifyCode.isPending || newCode === code) return;
    setCode(newCode);
    setError(null);
    if (newCode.length === SIGN_IN_CODE_LENGTH) submitCode(newCode);
  };
  const pasteCode = async () => {
    const pastedCode = extractSignInCode(await clipboard.readText());
    if (pastedCode.length === SIGN_IN_CODE_LENGTH) changeCode(pastedCode);
    else setError("There’s no code on the clipboard. Copy it from the e-mail first.");
  };
  const resendCode = () =>
    requestCode.mutate(target, {
      onSuccess() {
        setSentAt(clock.now());
        setCode("");
        setError(null);
        toast.showSuccess("New code sent");
      },
      onError: (failure) => setError(describeError(failure)),
    });

  return (
    <SetupScreen
      emblem={<IconTile icon="email-outline" size={64} />}
      title="Check your e-mail"
      message={
        <>
          Enter the {SIGN_IN_CODE_LENGTH}-digit code that we sent to <AppText variant="button">{target.email}</AppText>.
          It works for 10 minutes.
        </>
      }
      onBack={navigation.goBack}
      footer={
        <Button
          label="Sign in"
          onPress={() => submitCode(code)}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          pending={verifyCode.isPending}
        />
      }
    >
      <CodeField code={code} onChange={changeCode} error={error} />
      <View style={styles.actions}>
        <Button variant="tonal" icon="content-paste" label="Paste" onPress={pasteCode} />
        {resendDelayMs > 0 ? (
          <AppText color="onSurfaceVariant" style={styles.countdown}>
            Send again in {formatCountdown(resendDelayMs)}
          </AppText>
        ) : (
          <Button variant="text" label="Send again" onPress={resendCode} pending={requestCode.isPending} />
        )}
      </View>
    </SetupScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between" },
  countdown: { paddingHorizontal: spacing.xs, fontVariant: ["tabular-nums"] },
});
