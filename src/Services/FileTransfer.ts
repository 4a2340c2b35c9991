import type { TextResponse } from "./Network.ts";

export type FileDigest = { sizeBytes: number; sha256: string };

export type TransferRequest = {
  url: string;
  /** Sent as the bearer token. */
  token: string;
  fileUri: string;
  signal: AbortSignal;
  onProgress(transferredBytes: number): void;
};

/**
 * Streams local files to and from the server. `src/Api/fileStore.ts` adds verification and the API's errors.
 * A local failure, such as a full disk, rejects with a `DeviceError`; any other rejection is a failed connection.
 */
export type FileTransfer = {
  /** Returns the URI of a file named `name` that does not exist yet, in a cache that is emptied eventually. */
  reserveTemporaryFile(name: string): Promise<string>;
  /** Removes a file that `reserveTemporaryFile` named, whether or not it was written. */
  deleteTemporaryFile(fileUri: string): Promise<void>;
  computeDigest(fileUri: string): Promise<FileDigest>;
  /** POSTs the file and resolves with any response. */
  upload(request: TransferRequest): Promise<TextResponse>;
  /** GETs `url` and resolves with the response's status. The file is written only if that is 200. */
  download(request: TransferRequest): Promise<number>;
};
