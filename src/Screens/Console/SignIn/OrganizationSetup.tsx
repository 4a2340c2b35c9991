import { useState, type ReactNode } from "react";
import { useReceivedInvites } from "../../../Api/admins.ts";
import { AccountLoadingScreen } from "./AccountLoadingScreen.tsx";
import { CreateOrganizationScreen } from "./CreateOrganizationScreen.tsx";
import { JoinOrganizationScreen } from "./JoinOrganizationScreen.tsx";

/** For a user without an organization. An invite comes first, because creating an organization rules out joining. */
export function OrganizationSetup(): ReactNode {
  const invites = useReceivedInvites();
  const [isCreating, setIsCreating] = useState(false);
  if (!invites.isFetched) return <AccountLoadingScreen />;
  const [firstInvite, ...otherInvites] = invites.data ?? [];
  if (firstInvite === undefined) return <CreateOrganizationScreen />;
  if (isCreating) return <CreateOrganizationScreen onBack={() => setIsCreating(false)} />;
  return (
    <JoinOrganizationScreen invites={[firstInvite, ...otherInvites]} onCreateOrganization={() => setIsCreating(true)} />
  );
}
