import { randomUUID } from "node:crypto";
import type { AdminClient } from "../../dev/Stack/adminClient.ts";
import type { Session } from "../../src/Api/Connection/sessionStore.ts";

/** The preview's `sessionStorage` entries after a sign-in. e2e/signIn.spec.ts covers the screens that write them. */
export function createSignedInStorage({ serverUrl, email, token }: AdminClient): Record<string, string> {
  const session: Session = { id: randomUUID(), serverUrl, email, token };
  return {
    "simulator.storage.settings": JSON.stringify({ version: 1, state: { mode: "console" } }),
    "simulator.secureStorage.console.session": JSON.stringify({
      version: 1,
      state: { session, lastSignIn: { serverUrl, email } },
    }),
  };
}
