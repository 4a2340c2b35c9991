import { findNameProblem } from "../../Model/Files/fileName.ts";
import {
  getRequestTarget,
  type FileCommand,
  type FileOperation,
  type UploadRequest,
} from "../../Model/Files/fileOperation.ts";
import { SECOND_MS } from "../../Model/timeUnits.ts";
import { DeviceError } from "../../Services/DeviceError.ts";
import type { LocalFile } from "../../Services/FilePicker.ts";
import type { FileDigest } from "../../Services/FileTransfer.ts";
import { readData } from "../client.ts";
import type { Connection } from "../Connection/connection.ts";
import { hasProblemCode } from "../errors.ts";
import { downloadFile, uploadFile } from "../fileStore.ts";
import type { Schemas } from "../types.ts";
import { waitForCommand } from "./commandTracking.ts";

/** A connected device starts a command well within this time. */
export const WAITING_DELAY_MS = 2 * SECOND_MS;

export type StepContext = {
  connection: Connection;
  operation: FileOperation;
  /** Aborts the steps that run on this phone. A queued command is cancelled through the server instead. */
  signal: AbortSignal;
  update(changes: Partial<FileOperation>): void;
};

export async function submitCommand(context: StepContext, request = context.operation.request): Promise<FileCommand> {
  const { id, deviceId } = context.operation;
  context.update({ phase: "submitting", transferredBytes: 0 });
  const body = { id, ...request } as Schemas["CommandRequest"];
  const call = context.connection.api.POST("/devices/{id}/commands", { params: { path: { id: deviceId } }, body });
  return (await readData(call)) as FileCommand;
}

/** A retry uses the copy that the first attempt stored, unless that has expired. */
export async function submitUpload(context: StepContext, request: UploadRequest): Promise<FileCommand> {
  const { connection, operation, signal, update } = context;
  if (request.payload.fileId !== undefined) {
    try {
      return await submitCommand(context, request);
    } catch (error) {
      if (!hasProblemCode(error, "file_expired")) throw error;
    }
  }
  if (operation.localFile === null) throw new DeviceError("path_not_found", "The picked file is unknown.");

  update({ phase: "sending" });
  const storedFile = await uploadFile(connection.services.fileTransfer, {
    url: `${connection.session.serverUrl}/files`,
    token: connection.session.token,
    fileUri: operation.localFile.uri,
    signal,
    onProgress: (transferredBytes) => update({ transferredBytes }),
  });
  if (signal.aborted) throw new Error("The upload was cancelled as it ended.");
  const storedRequest = { ...request, payload: { ...request.payload, fileId: storedFile.id } };
  update({ request: storedRequest });
  return submitCommand(context, storedRequest);
}

/** Mirrors the state of `command` in the operation until the command ends. */
export async function followCommand({ connection, update }: StepContext, command: FileCommand): Promise<FileCommand> {
  let latestCommand = command;
  let isDelayed = false;

  function showState(): void {
    const { state, progress, cancelRequested } = latestCommand;
    if (state !== "running") return update({ phase: isDelayed ? "waiting" : "queued" });
    update({ phase: cancelRequested ? "stopping" : "running", transferredBytes: progress?.transferredBytes ?? 0 });
    if (progress?.totalBytes) update({ totalBytes: progress.totalBytes });
  }

  const cancelDelay = connection.services.clock.schedule(WAITING_DELAY_MS, () => {
    isDelayed = true;
    showState();
  });
  try {
    return await waitForCommand(connection, command, (openCommand) => {
      latestCommand = openCommand;
      showState();
    });
  } finally {
    cancelDelay();
  }
}

export async function receiveDownload(context: StepContext, expected: FileDigest): Promise<LocalFile> {
  const { connection, operation, signal, update } = context;
  const remoteName = getRequestTarget(operation.request).name;
  // The name comes from the device, and here it becomes part of a path on the administrator's phone.
  const name = findNameProblem(remoteName) === null ? remoteName : "download";
  update({ phase: "receiving", transferredBytes: 0, totalBytes: expected.sizeBytes });
  const uri = await downloadFile(connection.services.fileTransfer, {
    url: `${connection.session.serverUrl}/commands/${operation.id}/file`,
    token: connection.session.token,
    name,
    expected,
    signal,
    onProgress: (transferredBytes) => update({ transferredBytes }),
  });
  if (signal.aborted) {
    await connection.services.fileTransfer.deleteTemporaryFile(uri);
    throw new Error("The download was cancelled during its verification.");
  }
  return { uri, name, sizeBytes: expected.sizeBytes };
}
