import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useServices } from "../Services/ServicesContext.ts";
import { createApiClient, readData } from "./client.ts";
import { startSession } from "./Connection/sessionStore.ts";

export type SignInTarget = { serverUrl: string; email: string };

export function useRequestSignInCode(): UseMutationResult<void, Error, SignInTarget> {
  const services = useServices();
  return useMutation({
    async mutationFn({ serverUrl, email }) {
      await createApiClient({ serverUrl, services }).POST("/auth/code", { body: { email } });
    },
  });
}

/** Starts the session when `code` is correct. */
export function useVerifySignInCode({ serverUrl, email }: SignInTarget): UseMutationResult<void, Error, string> {
  const services = useServices();
  return useMutation({
    async mutationFn(code) {
      const api = createApiClient({ serverUrl, services });
      const { token } = await readData(api.POST("/auth/verify", { body: { email, code } }));
      startSession({ id: services.cryptography.createUuid(), serverUrl, email, token });
    },
    // The mutation cache would keep the code.
    gcTime: 0,
  });
}
