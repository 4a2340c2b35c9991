import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { PLACEHOLDER_STORAGE } from "../../Model/placeholderStorage.ts";
import type { KeyValueStorage } from "../../Services/KeyValueStorage.ts";

export type Session = {
  /** Random for each sign-in. It ties cached data to the session without revealing `token`. */
  id: string;
  serverUrl: string;
  email: string;
  token: string;
};

type SessionState = {
  session: Session | null;
  /** Prefills the sign-in form. */
  lastSignIn: Pick<Session, "serverUrl" | "email"> | null;
  /** The server ended the last session, not the user. */
  wasRejected: boolean;
};

const SIGNED_OUT_STATE: SessionState = { session: null, lastSignIn: null, wasRejected: false };

export const useSessionStore = create<SessionState>()(
  persist(() => SIGNED_OUT_STATE, {
    name: "console.session",
    version: 1,
    storage: PLACEHOLDER_STORAGE,
    skipHydration: true,
    merge: (stored) => ({ ...SIGNED_OUT_STATE, ...(stored as SessionState | undefined) }),
  }),
);

/** Reads the session from `secureStorage` and persists every later change there. */
export async function loadSession(secureStorage: KeyValueStorage): Promise<void> {
  useSessionStore.persist.setOptions({ storage: createJSONStorage(() => secureStorage) });
  await useSessionStore.persist.rehydrate();
}

export function startSession(session: Session): void {
  const { serverUrl, email } = session;
  useSessionStore.setState({ session, lastSignIn: { serverUrl, email }, wasRejected: false });
}

export function isCurrentSession(session: Session): boolean {
  return useSessionStore.getState().session?.id === session.id;
}
