import type { Schemas } from "../Api/types.ts";

/**
 * The device's shared storage. Paths are relative to its root, which is "". Names are case-insensitive.
 * It applies no path or name rules; `src/Agent/Files` does. Every function requires `allFiles` and rejects with a
 * `DeviceError`.
 */
export type SharedStorage = {
  /** Returns `path` with every link resolved, or null if that leaves the root. The path need not exist. */
  resolvePath(path: string): Promise<string | null>;
  /** Returns null if nothing exists at `path`. */
  readEntry(path: string): Promise<Schemas["FileEntry"] | null>;
  /** Returns at most `limit` entries in no particular order, and the number of all entries. */
  listDirectory(path: string, limit: number): Promise<{ entries: Schemas["FileEntry"][]; totalCount: number }>;
  readSpace(): Promise<{ freeBytes: number; totalBytes: number }>;
  /** Rejects with `name_conflict` if `path` exists. */
  createDirectory(path: string): Promise<void>;
  /** Rejects with `name_conflict` if `targetPath` exists, unless `shouldReplace`; a replacement is atomic. */
  move(sourcePath: string, targetPath: string, shouldReplace: boolean): Promise<void>;
  /** Removes a directory with its contents, and a link but not its target. A missing `path` is no error. */
  remove(path: string): Promise<void>;
  /** Copies a local file to `path`, overwriting it. A failure may leave a partial file. */
  importFile(fileUri: string, path: string): Promise<void>;
  /** Copies the file at `path` to a local file. */
  exportFile(path: string, fileUri: string): Promise<void>;
};
