import type { KeyValueStorage } from "../Services/KeyValueStorage.ts";
import { createStoredRecord } from "./storedRecord.ts";
import type { Schemas } from "./types.ts";

export const ISSUED_TOKENS_KEY = "console.issuedTokens";

/** The part of an enrollment token that the server returns only once. */
export type TokenSecret = Pick<
  Schemas["IssuedEnrollmentToken"],
  "code" | "provisioningQrPayload" | "deviceAdminComponent"
>;

/** By token ID. */
const tokenSecrets = createStoredRecord<TokenSecret>(ISSUED_TOKENS_KEY);

export const readTokenSecrets = tokenSecrets.read;
export const removeAllTokenSecrets = tokenSecrets.remove;

export async function addTokenSecret(
  secureStorage: KeyValueStorage,
  tokenId: string,
  secret: TokenSecret,
): Promise<void> {
  await tokenSecrets.update(secureStorage, (secrets) => ({ ...secrets, [tokenId]: secret }));
}

export async function removeTokenSecrets(secureStorage: KeyValueStorage, tokenIds: string[]): Promise<void> {
  await tokenSecrets.update(secureStorage, (secrets) =>
    Object.fromEntries(Object.entries(secrets).filter(([id]) => !tokenIds.includes(id))),
  );
}
