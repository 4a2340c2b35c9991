import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { describeSizeProblem } from "../Model/Files/fileSize.ts";
import { DeviceError } from "../Services/DeviceError.ts";
import type { LocalFile } from "../Services/FilePicker.ts";
import { readData } from "./client.ts";
import { describeError } from "./describeError.ts";
import { hasProblemCode } from "./errors.ts";
import { assertFileSize, uploadFile } from "./fileStore.ts";
import type { Schemas } from "./types.ts";
import { useConnection } from "./Connection/useApi.ts";

export type Installer = { fileId: string; apk: Schemas["ApkDetails"] };

export type InstallerUpload = {
  /** The file that was chosen last. */
  file: LocalFile | undefined;
  /** Set once the server has stored and read `file`. */
  installer: Installer | undefined;
  isPending: boolean;
  transferredBytes: number;
  failure: { message: string; isRetryable: boolean } | null;
  startUpload(file: LocalFile, onInstallerRead: (installer: Installer) => void): void;
  cancelUpload(): void;
};

function describeFailure(error: Error, file: LocalFile): InstallerUpload["failure"] {
  if (!(error instanceof DeviceError)) {
    return { message: describeError(error), isRetryable: !hasProblemCode(error, "apk_invalid") };
  }
  const message = describeSizeProblem(file.sizeBytes) ?? "This phone couldn’t read the file. Choose it again.";
  return { message, isRetryable: false };
}

/** Sends an APK to the server, which reads its manifest. Leaving the screen cancels the transfer. */
export function useInstallerUpload(): InstallerUpload {
  const { api, services, session } = useConnection();
  const [transferredBytes, setTransferredBytes] = useState(0);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  const upload = useMutation({
    async mutationFn({ file, signal }: { file: LocalFile; signal: AbortSignal }): Promise<Installer> {
      assertFileSize(file.sizeBytes);
      const { id } = await uploadFile(services.fileTransfer, {
        url: `${session.serverUrl}/files`,
        token: session.token,
        fileUri: file.uri,
        signal,
        onProgress: setTransferredBytes,
      });
      return { fileId: id, apk: await readData(api.GET("/files/{id}/apk", { params: { path: { id } } })) };
    },
  });

  return {
    file: upload.variables?.file,
    installer: upload.data,
    isPending: upload.isPending,
    transferredBytes,
    failure: upload.isError ? describeFailure(upload.error, upload.variables.file) : null,
    startUpload(file, onInstallerRead) {
      controller.current?.abort();
      controller.current = new AbortController();
      setTransferredBytes(0);
      upload.mutate({ file, signal: controller.current.signal }, { onSuccess: onInstallerRead });
    },
    cancelUpload() {
      controller.current?.abort();
      upload.reset();
    },
  };
}
