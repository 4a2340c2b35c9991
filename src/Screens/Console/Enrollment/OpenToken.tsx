import { useEffect, useState, type ReactNode } from "react";
import type { EnrollmentToken } from "../../../Api/enrollmentTokens.ts";
import type { TokenSecret } from "../../../Api/issuedTokenStorage.ts";
import { useSession } from "../../../Api/Connection/useApi.ts";
import { Card } from "../../../Components/Card.tsx";
import { EmptyState } from "../../../Components/EmptyState.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { formatTimeLeft, toEpochMs } from "../../../Model/Text/formatTime.ts";
import { formatServerAddress, isLoopbackUrl } from "../../../Model/serverAddress.ts";
import { TokenAssignmentCard } from "./TokenAssignmentCard.tsx";
import { FullManagementRow } from "./FullManagementRow.tsx";
import { RevokeTokenButton } from "./RevokeTokenButton.tsx";
import { TokenCard, type EnrollmentMethod } from "./TokenCard.tsx";

const INSTRUCTIONS: Record<EnrollmentMethod, string> = {
  app: "Open Tetherline on it, choose Agent, then scan this code or type the token.",
  factoryReset: "Tap its welcome screen six times in one spot, then scan this code.",
};

type Props = {
  token: EnrollmentToken;
  secret: TokenSecret | null;
  /** Called repeatedly once this phone's clock has passed `expiresAt`; the server decides whether it has expired. */
  onExpiryDue: () => void;
};

export function OpenToken({ token, secret, onExpiryDue }: Props): ReactNode {
  const { serverUrl, email } = useSession();
  const now = useNow();
  const [method, setMethod] = useState<EnrollmentMethod>("app");
  useEffect(() => {
    if (now >= toEpochMs(token.expiresAt)) onExpiryDue();
  }, [now, token.expiresAt, onExpiryDue]);

  const creator = token.creatorEmail === email ? "you" : token.creatorEmail;
  const validity = `Single use · expires in ${formatTimeLeft(token.expiresAt, now)}`;
  return (
    <>
      {secret ? (
        <TokenCard secret={secret} validity={validity} method={method} onChangeMethod={setMethod} />
      ) : (
        <Card>
          <EmptyState
            compact
            icon="eye-off-outline"
            tone="neutral"
            title="The token isn’t on this phone"
            message={`It shows only where ${creator} created it.`}
          />
        </Card>
      )}
      <Notice pending title="Waiting for the device" message={secret ? INSTRUCTIONS[method] : validity} />
      <TokenAssignmentCard token={token} />
      <Card divided>
        <ListRow
          icon="server-outline"
          title={formatServerAddress(serverUrl)}
          description={
            isLoopbackUrl(serverUrl) ? "Local server · phones need adb reverse" : "Server address, for typing the token"
          }
        />
        {secret && <FullManagementRow secret={secret} />}
      </Card>
      <RevokeTokenButton tokenId={token.id} />
    </>
  );
}
