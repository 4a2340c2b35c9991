import { hasProblemCode } from "../../Api/errors.ts";
import { downloadFile, uploadFile } from "../../Api/fileStore.ts";
import type { Schemas } from "../../Api/types.ts";
import { MINUTE_MS } from "../../Model/timeUnits.ts";
import { DeviceError } from "../../Services/DeviceError.ts";
import type { FileDigest, TransferRequest } from "../../Services/FileTransfer.ts";
import type { FeatureContext } from "../AgentFeature.ts";
import type { CommandExecution } from "../Commands/CommandHandler.ts";

/** The server's own limit for one request. */
export const TRANSFER_TIMEOUT_MS = 60 * MINUTE_MS;

function createRequest(
  context: FeatureContext,
  { commandId, signal, reportProgress }: CommandExecution,
  totalBytes: number,
): Omit<TransferRequest, "fileUri"> {
  const { serverUrl, deviceSecret } = context.getCredential();
  return {
    url: `${serverUrl}/agent/commands/${commandId}/file`,
    token: deviceSecret,
    signal,
    onProgress: (transferredBytes) => reportProgress({ phase: "transferring", transferredBytes, totalBytes }),
  };
}

/** Fetches the file that the command names in `fileId`. The caller deletes the verified temporary file it returns. */
export function fetchCommandFile(
  context: FeatureContext,
  execution: CommandExecution,
  expected: FileDigest,
): Promise<string> {
  const request = createRequest(context, execution, expected.sizeBytes);
  return downloadFile(context.services.fileTransfer, { ...request, name: execution.commandId, expected });
}

/** Sends the local file that a download command asks for. */
export async function storeCommandFile(
  context: FeatureContext,
  execution: CommandExecution,
  fileUri: string,
  sizeBytes: number,
): Promise<Schemas["StoredFile"]> {
  try {
    return await uploadFile(context.services.fileTransfer, {
      ...createRequest(context, execution, sizeBytes),
      fileUri,
    });
  } catch (error) {
    if (hasProblemCode(error, "checksum_mismatch")) throw new DeviceError("checksum_mismatch", error.message);
    if (hasProblemCode(error, "file_store_full")) throw new DeviceError("file_store_full", error.message);
    throw error;
  }
}
