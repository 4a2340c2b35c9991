import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { readData } from "./client.ts";
import { invalidateTopic } from "./Connection/invalidation.ts";
import type { Schemas } from "./types.ts";
import { useApi, useConnection } from "./Connection/useApi.ts";
import { useIsForeground } from "./Connection/useIsForeground.ts";

/** The agent's frame rate. */
const POLL_INTERVAL_MS = 500;

export type RemoteSession = Schemas["RemoteSession"];

/** `session` is null until the first answer. `error` is that of the latest poll. */
export type PolledSession = { session: RemoteSession | null; error: unknown };

export function useRequestSession(deviceId: string): UseMutationResult<RemoteSession, Error, void> {
  const { api, services } = useConnection();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn() {
      const body = { id: services.cryptography.createUuid() };
      return readData(api.POST("/devices/{id}/sessions", { params: { path: { id: deviceId } }, body }));
    },
    // A refusal can mean that the device's blockers have changed.
    onError: () => void invalidateTopic(queryClient, "devices", deviceId),
  });
}

/**
 * Polls the session and its latest frame until it ends. It bypasses the query cache, which is written to storage on
 * every change. Polling pauses in the background, so the server ends a session that nobody is watching.
 */
export function usePolledSession(sessionId: string): PolledSession {
  const { api, services } = useConnection();
  const isForeground = useIsForeground();
  const [polled, setPolled] = useState<PolledSession>({ session: null, error: null });
  const shouldPoll = isForeground && !polled.session?.endedAt;

  useEffect(() => {
    if (!shouldPoll) return undefined;
    let frame: RemoteSession["frame"] = null;
    let isCancelled = false;
    let cancelTimer = (): void => undefined;

    function storeSession(session: RemoteSession): void {
      frame = session.endedAt ? null : (session.frame ?? frame);
      if (!isCancelled) setPolled({ session: { ...session, frame }, error: null });
    }

    function storeError(error: unknown): void {
      if (!isCancelled) setPolled(({ session }) => ({ session, error }));
    }

    async function pollSession(): Promise<void> {
      const interval = new Promise<void>((resolve) => {
        cancelTimer = services.clock.schedule(POLL_INTERVAL_MS, resolve);
      });
      const params = { path: { id: sessionId }, query: { afterSequence: frame?.sequence } };
      await readData(api.GET("/sessions/{id}", { params })).then(storeSession, storeError);
      await interval;
      if (!isCancelled) void pollSession();
    }

    void pollSession();
    return () => {
      isCancelled = true;
      cancelTimer();
    };
  }, [api, services, sessionId, shouldPoll]);
  return polled;
}

/**
 * Not a mutation, since each one would rewrite the stored cache. The server refuses input that arrives long after it
 * sent `session`.
 */
export function useSendControlInput(session: RemoteSession): (input: Schemas["ControlInput"]) => Promise<unknown> {
  const api = useApi();
  const params = { path: { id: session.id }, query: { viewedAt: session.viewedAt } };
  return (body) => api.POST("/sessions/{id}/events", { params, body });
}

export function useEndSession(sessionId: string): UseMutationResult<RemoteSession, Error, void> {
  const api = useApi();
  return useMutation({
    mutationFn: () => readData(api.POST("/sessions/{id}/end", { params: { path: { id: sessionId } } })),
  });
}
