import { useEffect, useState, type ReactNode } from "react";
import { convertToError } from "../Agent/errors.ts";
import { loadSession } from "../Api/Connection/sessionStore.ts";
import { loadSettings } from "../Model/settingsStore.ts";
import { useAgent } from "../Screens/Agent/AgentContext.ts";
import { useServices } from "../Services/ServicesContext.ts";

/** Renders nothing until the stored state is loaded, which avoids a flash of the wrong theme and of the mode choice. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const { storage, secureStorage } = useServices();
  const agent = useAgent();
  const [status, setStatus] = useState<"loading" | "loaded" | Error>("loading");
  useEffect(() => {
    Promise.all([loadSettings(storage), loadSession(secureStorage), agent.start()]).then(
      () => setStatus("loaded"),
      (error: unknown) => setStatus(convertToError(error)),
    );
  }, [storage, secureStorage, agent]);

  // Going on without the agent's state would offer the mode choice on a managed device. The error boundary retries.
  if (status instanceof Error) throw status;
  return status === "loaded" ? children : null;
}
