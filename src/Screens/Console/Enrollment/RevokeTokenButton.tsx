import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useMembership } from "../../../Api/account.ts";
import { describeError } from "../../../Api/describeError.ts";
import { useRevokeEnrollmentToken } from "../../../Api/enrollmentTokens.ts";
import { useOfflineReason } from "../../../Api/Connection/useApi.ts";
import { AppText } from "../../../Components/AppText.tsx";
import { Button } from "../../../Components/Button.tsx";
import { ConfirmSheet } from "../../../Components/ConfirmSheet.tsx";

export function RevokeTokenButton({ tokenId }: { tokenId: string }): ReactNode {
  const { role } = useMembership();
  const offlineReason = useOfflineReason();
  const revokeToken = useRevokeEnrollmentToken();
  const [isConfirming, setIsConfirming] = useState(false);
  const disabledReason = role === "owner" ? offlineReason : "Only the organization’s owner can revoke a token.";
  const openConfirmation = () => {
    revokeToken.reset();
    setIsConfirming(true);
  };
  return (
    <View>
      <Button
        variant="destructiveText"
        label="Revoke token"
        onPress={openConfirmation}
        disabled={disabledReason !== null}
      />
      {disabledReason !== null && (
        <AppText variant="secondary" centered>
          {disabledReason}
        </AppText>
      )}
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="cancel"
        title="Revoke this token?"
        message="No device will be able to enroll with it, wherever it was shared."
        confirmLabel="Revoke"
        onConfirm={() => revokeToken.mutate(tokenId, { onSuccess: () => setIsConfirming(false) })}
        pending={revokeToken.isPending}
        error={revokeToken.error && describeError(revokeToken.error)}
        destructive
      />
    </View>
  );
}
