import { useState, type ReactNode } from "react";
import { useMembership, useSignOut } from "../../../Api/account.ts";
import { useSession } from "../../../Api/Connection/useApi.ts";
import { ConfirmSheet } from "../../../Components/ConfirmSheet.tsx";
import { ListRow } from "../../../Components/ListRow.tsx";
import { Section } from "../../../Components/Section.tsx";
import { formatServerAddress } from "../../../Model/serverAddress.ts";

export function AccountSection(): ReactNode {
  const { email, serverUrl } = useSession();
  const { role, organization } = useMembership();
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Section title="Account">
        <ListRow icon="account-outline" title={email} description={role === "owner" ? "Owner" : "Administrator"} />
        <ListRow icon="server-outline" title={formatServerAddress(serverUrl)} description="Server" />
        <ListRow icon="logout" title="Sign out" destructive onPress={() => setIsConfirming(true)} />
      </Section>
      <ConfirmSheet
        visible={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="logout"
        title={`Sign out of ${organization.name}?`}
        message="The device lists and enrollment tokens saved on this phone are removed. Your devices stay managed."
        confirmLabel="Sign out"
        onConfirm={signOut}
        destructive
      />
    </>
  );
}
