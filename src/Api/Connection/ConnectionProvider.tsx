import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { useEffect, useState, type ReactNode } from "react";
import { useServices } from "../../Services/ServicesContext.ts";
import { createConnection } from "./connection.ts";
import { startOnlineMonitor } from "./onlineMonitor.ts";
import { createPersistOptions } from "./queryPersistence.ts";
import type { Session } from "./sessionStore.ts";
import { ConnectionContext } from "./useApi.ts";
import { useIsForeground } from "./useIsForeground.ts";

type Props = { session: Session; children: ReactNode };

/** Provides the API client and the query cache of `session`. Give it the session's ID as its `key`. */
export function ConnectionProvider({ session, children }: Props): ReactNode {
  const services = useServices();
  const [connection] = useState(() => createConnection(session, services));
  const isForeground = useIsForeground();

  useEffect(() => (isForeground ? startOnlineMonitor(connection) : undefined), [connection, isForeground]);

  return (
    <ConnectionContext value={connection}>
      <PersistQueryClientProvider
        client={connection.queryClient}
        persistOptions={createPersistOptions(session, services.storage)}
      >
        {children}
      </PersistQueryClientProvider>
    </ConnectionContext>
  );
}
