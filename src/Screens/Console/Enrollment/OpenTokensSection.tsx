import { useState, type ReactNode } from "react";
import { useOpenEnrollmentTokens, useTokenSecret, type EnrollmentToken } from "../../../Api/enrollmentTokens.ts";
import { useSession } from "../../../Api/Connection/useApi.ts";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Section } from "../../../Components/Section.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { formatEnrollmentCode } from "../../../Model/Enrollment/enrollmentCode.ts";
import { formatNumber, joinDetails } from "../../../Model/Text/formatText.ts";
import { formatTimeLeft } from "../../../Model/Text/formatTime.ts";
import { SectionPlaceholder } from "../SectionPlaceholder.tsx";

const TITLE = "Open tokens";
/** The rows are not virtualized, and a script can create hundreds of tokens. */
const ROWS_PER_STEP = 20;

type Props = { onOpenToken: (tokenId: string) => void };

export function OpenTokensSection({ onOpenToken }: Props): ReactNode {
  const query = useOpenEnrollmentTokens();
  const [rowCount, setRowCount] = useState(ROWS_PER_STEP);
  const tokens = query.data;
  if (!tokens) return <SectionPlaceholder title={TITLE} query={query} rowCount={1} />;
  return (
    <Section title={TITLE}>
      {tokens.length === 0 && (
        <ListRow
          icon="ticket-outline"
          title="No open tokens"
          description="A token stays here until a device uses it."
        />
      )}
      {tokens.slice(0, rowCount).map((token) => (
        <TokenRow key={token.id} token={token} onPress={() => onOpenToken(token.id)} />
      ))}
      {tokens.length > rowCount && (
        <ListRow
          icon="chevron-down"
          title="Show more"
          description={`${formatNumber(tokens.length - rowCount)} older`}
          onPress={() => setRowCount(rowCount + ROWS_PER_STEP)}
        />
      )}
    </Section>
  );
}

function TokenRow({ token, onPress }: { token: EnrollmentToken; onPress: () => void }): ReactNode {
  const { email } = useSession();
  const { data: secret } = useTokenSecret(token.id);
  const now = useNow();
  const creator = token.creatorEmail === email ? "you" : token.creatorEmail;
  return (
    <ListRow
      icon={secret ? "qrcode" : "ticket-outline"}
      title={secret ? formatEnrollmentCode(secret.code) : `Created by ${creator}`}
      description={joinDetails(token.groupName, token.policyName, `${formatTimeLeft(token.expiresAt, now)} left`)}
      chevron
      onPress={onPress}
    />
  );
}
