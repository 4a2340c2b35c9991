import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { DAY_MS } from "../../Model/timeUnits.ts";
import { DeviceError } from "../DeviceError.ts";
import type { FileTransfer } from "../FileTransfer.ts";

/** An app that received a file from the share sheet may read it much later, so it cannot be deleted at once. */
const TEMPORARY_FILE_LIFETIME_MS = DAY_MS;

/** Each file has a subdirectory of its own, named after its creation time, so that it keeps its original name. */
const TRANSFERS_DIRECTORY_NAME = "transfers";

export async function deleteExpiredTemporaryFiles(): Promise<void> {
  const transfersDirectory = new Directory(Paths.cache, TRANSFERS_DIRECTORY_NAME);
  if (!transfersDirectory.exists) return;
  for (const directory of transfersDirectory.list()) {
    if (Date.now() - Number.parseInt(directory.name) > TEMPORARY_FILE_LIFETIME_MS) directory.delete();
  }
}

export const androidFileTransfer: FileTransfer = {
  async reserveTemporaryFile(name) {
    await deleteExpiredTemporaryFiles();
    const directory = new Directory(Paths.cache, TRANSFERS_DIRECTORY_NAME, `${Date.now()}-${randomUUID()}`);
    directory.create({ intermediates: true });
    // expo-file-system leaves brackets unescaped, and its Kotlin side then rejects them in `URI.create`.
    return Paths.join(directory, name).replace(/[[\]^`{|}]/g, encodeURIComponent);
  },

  async deleteTemporaryFile(fileUri) {
    const directory = new File(fileUri).parentDirectory;
    if (directory.exists) directory.delete();
  },

  async computeDigest(fileUri) {
    const file = new File(fileUri);
    if (!file.exists) throw new DeviceError("path_not_found", `${fileUri} does not exist.`);
    return { sizeBytes: file.size, sha256: await file.digest("SHA-256") };
  },

  async upload({ url, token, fileUri, signal, onProgress }) {
    const { status, headers, body } = await new File(fileUri).upload(url, {
      headers: { Authorization: `Bearer ${token}`, "Content-Type": "application/octet-stream" },
      signal,
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
    });
    return { status, contentType: headers["content-type"] ?? null, body };
  },

  async download({ url, token, fileUri, signal, onProgress }) {
    try {
      await File.downloadFileAsync(url, new File(fileUri), {
        headers: { Authorization: `Bearer ${token}` },
        signal,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return 200;
    } catch (error) {
      // expo-file-system reports a refusal and a full disk only in the message.
      const message = String(error);
      const status = /response has status: (\d+)/.exec(message)?.[1];
      if (status) return Number(status);
      throw message.includes("ENOSPC") ? new DeviceError("storage_full", message) : error;
    }
  },
};
