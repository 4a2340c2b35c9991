import { existsSync, mkdirSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import type { KeyValueStorage } from "../../src/Services/KeyValueStorage.ts";

/** Keeps each item in a file in `directory`. The calls are synchronous, so that writes cannot overtake each other. */
export function createDirectoryStorage(directory: string): KeyValueStorage {
  mkdirSync(directory, { recursive: true });
  const getItemPath = (key: string): string => path.join(directory, encodeURIComponent(key));
  return {
    getItem: async (key) => (existsSync(getItemPath(key)) ? readFileSync(getItemPath(key), "utf8") : null),
    async setItem(key, value) {
      const temporaryPath = `${getItemPath(key)}.partial`;
      writeFileSync(temporaryPath, value);
      renameSync(temporaryPath, getItemPath(key));
    },
    removeItem: async (key) => rmSync(getItemPath(key), { force: true }),
  };
}
