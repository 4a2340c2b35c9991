import { createHash } from "node:crypto";
import { createWriteStream } from "node:fs";
import { mkdir, open, rename, rm } from "node:fs/promises";
import type { IncomingMessage } from "node:http";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import type { Response } from "express";
import type { Config } from "../config.ts";
import { Problem } from "../http/problem.ts";
import { hasErrorCode } from "../systemErrors.ts";
import { MAX_FILE_BYTES, type FileDigest } from "./schemas.ts";

/** A peer that neither sends nor reads for this long has lost its connection, and must not keep a file open. */
const IDLE_TIMEOUT_MS = 60_000;
/** Lets hashing continue while the disk writes, and bounds the memory of one transfer. */
const BUFFER_BYTES = 1024 * 1024;

export function getContentPath(config: Config, fileId: string): string {
  return join(config.FILE_STORE_DIRECTORY, fileId);
}

function getTemporaryPath(config: Config, fileId: string): string {
  return `${getContentPath(config, fileId)}.part`;
}

export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_BYTES) {
    throw new Problem("file_too_large", { detail: `The limit is ${MAX_FILE_BYTES} bytes.` });
  }
}

async function* readVerifiedChunks(request: IncomingMessage, expected: FileDigest): AsyncGenerator<Buffer> {
  const hash = createHash("sha256");
  let sizeBytes = 0;
  // The connection stays open after a failure, so that the sender receives the problem details.
  for await (const chunk of request.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    sizeBytes += chunk.length;
    assertFileSize(sizeBytes);
    hash.update(chunk);
    yield chunk;
  }
  const sha256 = hash.digest("hex");
  if (sizeBytes !== expected.sizeBytes || sha256 !== expected.sha256) {
    throw new Problem("checksum_mismatch", { detail: `Received ${sizeBytes} bytes with SHA-256 ${sha256}.` });
  }
}

/** Streams the body of `request` to disk. The content appears under `fileId` only if it matches `expected`. */
export async function writeContent(
  config: Config,
  fileId: string,
  request: IncomingMessage,
  expected: FileDigest,
): Promise<void> {
  const temporaryPath = getTemporaryPath(config, fileId);
  request.setTimeout(IDLE_TIMEOUT_MS);
  try {
    await mkdir(config.FILE_STORE_DIRECTORY, { recursive: true });
    const destination = createWriteStream(temporaryPath, { mode: 0o600, highWaterMark: BUFFER_BYTES });
    await pipeline(readVerifiedChunks(request, expected), destination);
    await rename(temporaryPath, getContentPath(config, fileId));
  } catch (error) {
    request.resume();
    if (hasErrorCode(error, "ENOSPC", "EDQUOT")) throw new Problem("file_store_full");
    if (hasErrorCode(error, "ECONNRESET")) throw new Problem("invalid_request", { detail: "The body ended early." });
    throw error;
  }
}

export async function sendContent(
  config: Config,
  file: FileDigest & { id: string },
  response: Response,
): Promise<void> {
  // Opened before the headers are set, so that a missing file is still answered with problem details.
  const handle = await open(getContentPath(config, file.id)).catch((error: unknown) => {
    throw hasErrorCode(error, "ENOENT") ? new Problem("file_expired") : error;
  });
  response.setTimeout(IDLE_TIMEOUT_MS);
  response.set({ "Content-Type": "application/octet-stream", "Content-Length": String(file.sizeBytes) });
  try {
    await pipeline(handle.createReadStream(), response);
  } catch (error) {
    // A receiver that cancels closes the connection, which is no failure of the server.
    if (!hasErrorCode(error, "ERR_STREAM_PREMATURE_CLOSE")) throw error;
  }
}

export async function deleteContent(config: Config, fileId: string): Promise<void> {
  await rm(getTemporaryPath(config, fileId), { force: true });
  await rm(getContentPath(config, fileId), { force: true });
}
