import { useState, type ReactNode } from "react";
import { useMembership } from "../../../Api/account.ts";
import { useAdmins, useInvites } from "../../../Api/admins.ts";
import { useIsOffline } from "../../../Api/Connection/useApi.ts";
import { Fab } from "../../../Components/Fab.tsx";
import { Notice } from "../../../Components/Notice.tsx";
import { Screen } from "../../../Components/Screen.tsx";
import { ScreenHeader } from "../../../Components/ScreenHeader.tsx";
import { Section } from "../../../Components/Section.tsx";
import { SkeletonRows } from "../../../Components/Skeleton.tsx";
import { OFFLINE_REASON } from "../../../Model/Commands/commandBlockers.ts";
import type { ConsoleScreenProps } from "../../../Navigation/types.ts";
import { QueryErrorState, StaleDataNotice } from "../QueryStates.tsx";
import { AdminRow } from "./AdminRow.tsx";
import { InviteRow } from "./InviteRow.tsx";
import { InviteSheet } from "./InviteSheet.tsx";

export function AdminsScreen({ navigation }: ConsoleScreenProps<"Admins">): ReactNode {
  const { role, organization } = useMembership();
  const isOffline = useIsOffline();
  const admins = useAdmins();
  const invites = useInvites();
  const [isInviting, setIsInviting] = useState(false);
  const header = <ScreenHeader title="Administrators" subtitle={organization.name} onBack={navigation.goBack} />;
  const refreshAll = () => Promise.all([admins.refetch(), invites.refetch()]);
  const leadingQuery = invites.isError ? invites : admins;

  if (admins.data === undefined || invites.data === undefined) {
    return (
      <Screen scroll header={header}>
        {leadingQuery.isError ? (
          <QueryErrorState query={leadingQuery} onRetry={refreshAll} />
        ) : (
          <SkeletonRows rowCount={3} label="Loading administrators" />
        )}
      </Screen>
    );
  }

  const isOwner = role === "owner";
  const owner = admins.data.find((admin) => admin.role === "owner");
  const inviteButton = (
    <Fab
      icon="account-plus-outline"
      label={isOffline ? OFFLINE_REASON : "Invite"}
      onPress={() => setIsInviting(true)}
      disabled={isOffline}
    />
  );
  return (
    <Screen scroll header={header} onRefresh={refreshAll} fab={isOwner && inviteButton}>
      <StaleDataNotice query={leadingQuery} onRetry={refreshAll} />
      {!isOwner && owner && (
        <Notice
          tone="neutral"
          icon="lock-outline"
          title="Only the owner changes this list"
          message={`Ask ${owner.email} to invite or remove an administrator.`}
        />
      )}
      <Section
        title="With access"
        footnote="Every administrator manages all devices, policies and apps. Only the owner changes administrators and the organization’s settings."
      >
        {owner && <AdminRow admin={owner} />}
        {admins.data.map((admin) => admin !== owner && <AdminRow key={admin.id} admin={admin} />)}
      </Section>
      {invites.data.length > 0 && (
        <Section title="Invited">
          {invites.data.map((invite) => (
            <InviteRow key={invite.id} invite={invite} />
          ))}
        </Section>
      )}
      {isInviting && <InviteSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
