import type { ReactNode } from "react";
import { MembershipContext, useAccount } from "../Api/account.ts";
import { ConnectionProvider } from "../Api/Connection/ConnectionProvider.tsx";
import { useSessionStore } from "../Api/Connection/sessionStore.ts";
import { AccountLoadingScreen } from "../Screens/Console/SignIn/AccountLoadingScreen.tsx";
import { OrganizationSetup } from "../Screens/Console/SignIn/OrganizationSetup.tsx";
import { ConsoleStack } from "./ConsoleStack.tsx";

/** The signed-in console. */
export function ConsoleRoot(): ReactNode {
  const session = useSessionStore((state) => state.session);
  if (session === null) return null;
  return (
    <ConnectionProvider key={session.id} session={session}>
      <MembershipGate />
    </ConnectionProvider>
  );
}

function MembershipGate(): ReactNode {
  const { data: account } = useAccount();
  if (account === undefined) return <AccountLoadingScreen />;
  if (account.membership === null) return <OrganizationSetup />;
  return (
    <MembershipContext value={account.membership}>
      <ConsoleStack />
    </MembershipContext>
  );
}
