import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import type { FileTransfer } from "../../../src/Services/FileTransfer.ts";
import type { Network } from "../../../src/Services/Network.ts";
import type { LocalFiles } from "./localFiles.ts";

async function readBody(
  response: Response,
  onProgress: (transferredBytes: number) => void,
): Promise<Uint8Array<ArrayBuffer>> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  let sizeBytes = 0;
  for (let result = await reader?.read(); result?.value; result = await reader?.read()) {
    chunks.push(result.value);
    sizeBytes += result.value.length;
    onProgress(sizeBytes);
  }

  const content = new Uint8Array(sizeBytes);
  let offset = 0;
  for (const chunk of chunks) {
    content.set(chunk, offset);
    offset += chunk.length;
  }
  return content;
}

/** Transfers between `localFiles` and a real server. `fetch` reports no upload progress, only the end. */
export function createSimulatedFileTransfer(localFiles: LocalFiles, network: Network): FileTransfer {
  return {
    reserveTemporaryFile: async (name) => localFiles.createUri(name),
    deleteTemporaryFile: async (fileUri) => localFiles.remove(fileUri),

    async computeDigest(fileUri) {
      const content = await localFiles.read(fileUri);
      return { sizeBytes: content.length, sha256: bytesToHex(sha256(content)) };
    },

    async upload({ url, token, fileUri, signal, onProgress }) {
      const body = await localFiles.read(fileUri);
      const headers = { Authorization: `Bearer ${token}`, "Content-Type": "application/octet-stream" };
      const response = await network.fetch(url, { method: "POST", headers, body, signal });
      onProgress(body.length);
      return {
        status: response.status,
        contentType: response.headers.get("Content-Type"),
        body: await response.text(),
      };
    },

    async download({ url, token, fileUri, signal, onProgress }) {
      const response = await network.fetch(url, { headers: { Authorization: `Bearer ${token}` }, signal });
      if (response.status === 200) localFiles.write(fileUri, await readBody(response, onProgress));
      return response.status;
    },
  };
}
