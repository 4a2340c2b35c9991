import { createSerialExecutor } from "../Model/serialExecutor.ts";
import type { KeyValueStorage } from "../Services/KeyValueStorage.ts";
import type { Schemas } from "./types.ts";

export const ISSUED_TOKENS_KEY = "console.issuedTokens";

/** The part of an enrollment token that the server returns only once. */
export type TokenSecret = Pick<
  Schemas["IssuedEnrollmentToken"],
  "code" | "provisioningQrPayload" | "deviceAdminComponent"
>;

/** By token ID. */
type TokenSecrets = Record<string, TokenSecret>;

export async function readTokenSecrets(secureStorage: KeyValueStorage): Promise<TokenSecrets> {
  return JSON.parse((await secureStorage.getItem(ISSUED_TOKENS_KEY)) ?? "{}") as TokenSecrets;
}

/** Updates run one after another, because each reads the value that it replaces. */
const runSerially = createSerialExecutor();

function updateTokenSecrets(
  secureStorage: KeyValueStorage,
  update: (secrets: TokenSecrets) => TokenSecrets,
): Promise<void> {
  return runSerially(async () => {
    const secrets = update(await readTokenSecrets(secureStorage));
    await secureStorage.setItem(ISSUED_TOKENS_KEY, JSON.stringify(secrets));
  });
}

export function addTokenSecret(secureStorage: KeyValueStorage, tokenId: string, secret: TokenSecret): Promise<void> {
  return updateTokenSecrets(secureStorage, (secrets) => ({ ...secrets, [tokenId]: secret }));
}

export function removeTokenSecrets(secureStorage: KeyValueStorage, tokenIds: string[]): Promise<void> {
  return updateTokenSecrets(secureStorage, (secrets) =>
    Object.fromEntries(Object.entries(secrets).filter(([id]) => !tokenIds.includes(id))),
  );
}
