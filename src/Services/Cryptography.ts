export type Cryptography = {
  createUuid(): string;
  /** Returns `byteCount` cryptographically secure random bytes in lowercase hexadecimal. */
  createRandomHex(byteCount: number): string;
  /** Returns the SHA-256 digest of the UTF-8 encoding of `text` in lowercase hexadecimal. */
  computeSha256(text: string): Promise<string>;
};
