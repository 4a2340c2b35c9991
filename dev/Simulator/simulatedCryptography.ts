import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import type { Cryptography } from "../../src/Services/Cryptography.ts";

/** Hermes has no Web Crypto, and a simulated device's secrets protect nothing. */
function createRandomHex(byteCount: number): string {
  return bytesToHex(Uint8Array.from({ length: byteCount }, () => Math.floor(Math.random() * 256)));
}

function createUuid(): string {
  const hex = createRandomHex(15);
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(12, 15)}-8${hex.slice(15, 18)}-${hex.slice(18)}`;
}

export const simulatedCryptography: Cryptography = {
  createUuid,
  createRandomHex,
  computeSha256: async (text) => bytesToHex(sha256(utf8ToBytes(text))),
};
