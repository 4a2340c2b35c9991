import { useState, type ReactNode } from "react";
import { useSignOut } from "../../../Api/account.ts";
import { useAcceptInvite, type ReceivedInvite } from "../../../Api/admins.ts";
import { describeError } from "../../../Api/describeError.ts";
import { hasProblemCode } from "../../../Api/errors.ts";
import { useIsOffline, useSession } from "../../../Api/Connection/useApi.ts";
import { Button } from "../../../Components/Button.tsx";
import { Card } from "../../../Components/Card.tsx";
import { IconTile } from "../../../Components/IconTile.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { OptionRow } from "../../../Components/OptionSheet.tsx";
import { useNow } from "../../../Components/useNow.ts";
import { OFFLINE_REASON } from "../../../Model/Commands/commandBlockers.ts";
import { formatDate } from "../../../Model/Text/formatTime.ts";
import { SetupScreen } from "./SetupScreen.tsx";

type Props = { invites: [ReceivedInvite, ...ReceivedInvite[]]; onCreateOrganization: () => void };

function describeJoinError(error: Error): string {
  return hasProblemCode(error, "not_found")
    ? "This invite has expired or was revoked. Ask the owner to send a new one."
    : describeError(error);
}

export function JoinOrganizationScreen({ invites, onCreateOrganization }: Props): ReactNode {
  const now = useNow();
  const { email } = useSession();
  const isOffline = useIsOffline();
  const signOut = useSignOut();
  const acceptInvite = useAcceptInvite();
  const [selectedId, setSelectedId] = useState<string>();
  const selectedInvite = invites.find(({ id }) => id === selectedId) ?? invites[0];
  const describeInvite = ({ inviterEmail, expiresAt }: ReceivedInvite) =>
    `From ${inviterEmail}\nExpires on ${formatDate(expiresAt, now)}`;

  return (
    <SetupScreen
      emblem={<IconTile icon="email-open-outline" size={64} />}
      title="You’re invited"
      message={`Join as an administrator with ${email}. An address can belong to only one organization.`}
      onSignOut={signOut}
      error={acceptInvite.error && describeJoinError(acceptInvite.error)}
      footer={
        <Button
          label={isOffline ? OFFLINE_REASON : "Join organization"}
          onPress={() => acceptInvite.mutate(selectedInvite.id)}
          pending={acceptInvite.isPending}
          disabled={isOffline}
        />
      }
    >
      <Card divided>
        {invites.length === 1 ? (
          <ListRow
            leading={<IconTile icon="domain" />}
            title={selectedInvite.organizationName}
            description={describeInvite(selectedInvite)}
          />
        ) : (
          invites.map((invite) => (
            <OptionRow
              key={invite.id}
              label={invite.organizationName}
              description={describeInvite(invite)}
              isSelected={invite === selectedInvite}
              onPress={() => setSelectedId(invite.id)}
            />
          ))
        )}
      </Card>
      <Button variant="text" label="Create my own organization instead" onPress={onCreateOrganization} />
    </SetupScreen>
  );
}
