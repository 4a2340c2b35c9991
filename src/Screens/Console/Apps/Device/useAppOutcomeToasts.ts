import { useEffect, useRef } from "react";
import type { Schemas } from "../../../../Api/types.ts";
import { useToast } from "../../../../Components/useToast.ts";
import { isCommandOpen } from "../../../../Model/Commands/commandState.ts";
import { describeAppSuccess, type AppCommand } from "../../../../Model/Apps/deviceApps.ts";

/** Confirms each command that succeeds while the screen is open. A failure stays beside its app instead. */
export function useAppOutcomeToasts(commands: Schemas["DeviceApps"]["commands"] | undefined): void {
  const toast = useToast();
  const openCommandIds = useRef(new Set<string>());
  useEffect(() => {
    for (const command of (commands ?? []) as AppCommand[]) {
      if (isCommandOpen(command)) openCommandIds.current.add(command.id);
      else if (openCommandIds.current.delete(command.id) && command.state === "succeeded") {
        toast.showSuccess(describeAppSuccess(command));
      }
    }
  }, [commands, toast]);
}
