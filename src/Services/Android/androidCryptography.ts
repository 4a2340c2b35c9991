import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from "expo-crypto";
import type { Cryptography } from "../Cryptography.ts";

export const androidCryptography: Cryptography = {
  createUuid: () => randomUUID(),
  createRandomHex(byteCount) {
    // Unlike getRandomBytes, getRandomValues never falls back to Math.random in a development build.
    const bytes = getRandomValues(new Uint8Array(byteCount));
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");
  },
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
