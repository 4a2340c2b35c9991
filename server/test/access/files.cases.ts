import {
  BINARY_HEADERS,
  computeDigest,
  finishDownload,
  startDownload,
  startUpload,
  storeFile,
} from "../support/files.ts";

const content = Buffer.from("price list");

export const unscopedOperations = ["storeFile"];

export const cases = {
  getDirectory: ({ device }) => ({ params: device }),
  listOpenFileCommands: ({ device }) => ({ params: device }),
  getDownloadedFile: async ({ owner, device }) => ({ params: (await finishDownload(owner, device)).command }),
  getCommandFile: async ({ owner, device }) => ({ params: await startUpload(owner, device, await storeFile(owner)) }),
  storeCommandFile: async ({ owner, device }) => ({
    params: await startDownload(owner, device),
    query: computeDigest(content),
    headers: BINARY_HEADERS,
    body: content.toString(),
  }),
};
