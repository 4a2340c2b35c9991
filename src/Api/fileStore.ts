import { MAX_FILE_BYTES } from "../Model/Files/fileSize.ts";
import { DeviceError } from "../Services/DeviceError.ts";
import type { FileDigest, FileTransfer, TransferRequest } from "../Services/FileTransfer.ts";
import { assertJsonResponse, NetworkError } from "./errors.ts";
import type { Schemas } from "./types.ts";

/** The server's copy of a file is gone, so asking for the same copy again cannot succeed. */
export class FileExpiredError extends Error {
  constructor(url: string) {
    super(`${url} no longer serves a file.`);
    this.name = "FileExpiredError";
  }
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new DeviceError("file_too_large", `The file has ${sizeBytes} bytes; the limit is ${MAX_FILE_BYTES}.`);
  }
}

async function runTransfer<Result>(transfer: () => Promise<Result>): Promise<Result> {
  try {
    return await transfer();
  } catch (error) {
    throw error instanceof DeviceError ? error : new NetworkError("unreachable", String(error));
  }
}

/** Sends a local file to `request.url`, a route of the file store, with the digest that the store verifies. */
export async function uploadFile(fileTransfer: FileTransfer, request: TransferRequest): Promise<Schemas["StoredFile"]> {
  const { sizeBytes, sha256 } = await fileTransfer.computeDigest(request.fileUri);
  assertFileSize(sizeBytes);
  const url = `${request.url}?sizeBytes=${sizeBytes}&sha256=${sha256}`;
  const response = await runTransfer(() => fileTransfer.upload({ ...request, url }));
  assertJsonResponse(response);
  return JSON.parse(response.body) as Schemas["StoredFile"];
}

export type DownloadRequest = Omit<TransferRequest, "fileUri"> & { name: string; expected: FileDigest };

/** Receives a stored file and returns the URI of a verified temporary file. A failure leaves no file behind. */
export async function downloadFile(
  fileTransfer: FileTransfer,
  { name, expected, ...request }: DownloadRequest,
): Promise<string> {
  const fileUri = await fileTransfer.reserveTemporaryFile(name);
  try {
    const status = await runTransfer(() => fileTransfer.download({ ...request, fileUri }));
    if (status === 404) throw new FileExpiredError(request.url);
    if (status !== 200) throw new NetworkError("unexpectedResponse", `${request.url} answered with status ${status}.`);
    const { sizeBytes, sha256 } = await fileTransfer.computeDigest(fileUri);
    if (sizeBytes !== expected.sizeBytes || sha256 !== expected.sha256) {
      throw new DeviceError("checksum_mismatch", `Expected SHA-256 ${expected.sha256}, received ${sha256}.`);
    }
    return fileUri;
  } catch (error) {
    await fileTransfer.deleteTemporaryFile(fileUri);
    throw error;
  }
}
