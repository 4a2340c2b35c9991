import type { ReactNode } from "react";
import { describeError } from "../../../Api/describeError.ts";
import { useCreateEnrollmentToken, useEnrollmentToken, useTokenSecret } from "../../../Api/enrollmentTokens.ts";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { Button } from "../../../Components/Button.tsx";
import { ButtonRow } from "../../../Components/ButtonRow.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { OFFLINE_REASON } from "../../../Model/Commands/commandBlockers.ts";
import type { ConsoleScreenProps } from "../../../Navigation/types.ts";
import { QueryErrorState, StaleDataNotice } from "../QueryStates.tsx";
import { ClosedToken } from "./ClosedToken.tsx";
import { OpenToken } from "./OpenToken.tsx";
import { TokenCardSkeleton } from "./TokenCard.tsx";

export function EnrollmentTokenScreen({ navigation, route }: ConsoleScreenProps<"EnrollmentToken">): ReactNode {
  const { tokenId } = route.params;
  const isOffline = useIsOffline();
  const tokenQuery = useEnrollmentToken(tokenId);
  const { data: token, error, refetch } = tokenQuery;
  const secret = useTokenSecret(tokenId);
  const createToken = useCreateEnrollmentToken();
  const header = <ScreenHeader title="Enroll device" onBack={navigation.goBack} />;

  if (!token || secret.isPending) {
    return (
      <Screen scroll header={header}>
        {error && !token ? <QueryErrorState query={tokenQuery} /> : <TokenCardSkeleton />}
      </Screen>
    );
  }

  const { deviceId, state } = token;
  const createNextToken = () =>
    createToken.mutate(token, { onSuccess: ({ id }) => navigation.setParams({ tokenId: id }) });
  const openDevice = (id: string) => {
    // The enrollment is finished, so Back from the device leads to the device list.
    navigation.popToTop();
    navigation.navigate("DeviceDetail", { deviceId: id });
  };
  const nextTokenLabel = state === "used" ? "Enroll another" : "Create a new token";
  const closedFooter = (
    <>
      {createToken.error && !isOffline && <Notice tone="error" message={describeError(createToken.error)} />}
      <ButtonRow>
        <Button
          variant={deviceId ? "tonal" : "filled"}
          label={isOffline ? OFFLINE_REASON : nextTokenLabel}
          onPress={createNextToken}
          pending={createToken.isPending}
          disabled={isOffline}
        />
        {deviceId && <Button label="Open device" onPress={() => openDevice(deviceId)} />}
      </ButtonRow>
    </>
  );
  return (
    <Screen scroll header={header} onRefresh={refetch} footer={state === "open" ? null : closedFooter} plainFooter>
      <StaleDataNotice query={tokenQuery} />
      {state === "open" ? (
        <OpenToken token={token} secret={secret.data ?? null} onExpiryDue={refetch} />
      ) : (
        <ClosedToken token={token} />
      )}
    </Screen>
  );
}
