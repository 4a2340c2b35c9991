import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { FileOperation } from "../../Model/Files/fileOperation.ts";
import type { Connection } from "../Connection/connection.ts";
import { useConnection } from "../Connection/useApi.ts";
import { createOpenCommandsQuery } from "./commandTracking.ts";
import { FileOperationRunner } from "./FileOperationRunner.ts";

const runners = new WeakMap<Connection, FileOperationRunner>();

function getRunner(connection: Connection): FileOperationRunner {
  const runner = runners.get(connection) ?? new FileOperationRunner(connection);
  runners.set(connection, runner);
  return runner;
}

export function useFileOperationRunner(): FileOperationRunner {
  return getRunner(useConnection());
}

/** The operations that match `predicate`, oldest first. The progress of others causes no render. */
export function useFileOperations(predicate: (operation: FileOperation) => boolean): FileOperation[] {
  return useStore(
    useFileOperationRunner().store,
    useShallow(({ operations }) => operations.filter(predicate)),
  );
}

/** Shows the device's open file commands as operations, so that they are still pending after the app restarts. */
export function useOpenFileCommands(deviceId: string): void {
  const runner = useFileOperationRunner();
  const { data: openCommands, dataUpdatedAt } = useQuery(createOpenCommandsQuery(useConnection(), deviceId));
  // An unchanged list counts too: it can name a command whose submission has failed since the last fetch.
  useEffect(() => {
    if (openCommands) runner.resumeUnknownCommands(openCommands);
  }, [runner, openCommands, dataUpdatedAt]);
}
