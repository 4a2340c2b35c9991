import { describeCommandError, describeCommandFailure } from "../../Model/Commands/commandErrors.ts";
import { describeNameProblem } from "../../Model/Files/fileName.ts";
import type { FileCommand, FileFailure } from "../../Model/Files/fileOperation.ts";
import { describeSizeProblem } from "../../Model/Files/fileSize.ts";
import { DeviceError } from "../../Services/DeviceError.ts";
import type { LocalFile } from "../../Services/FilePicker.ts";
import { describeError } from "../describeError.ts";
import { FileExpiredError } from "../fileStore.ts";
import type { CommandErrorCode } from "../types.ts";

/** The same codes as a managed device's, but here the administrator's own phone is at fault. */
const LOCAL_ERRORS: Partial<Record<CommandErrorCode, string>> = {
  storage_full: "Not enough storage on this phone.",
  path_not_found: "The file is no longer on this phone.",
};

/** Returns why `file` is refused before anything is sent, or null. */
export function describeUploadProblem(file: LocalFile): string | null {
  return describeSizeProblem(file.sizeBytes) ?? describeNameProblem(file.name);
}

/** For a failure on this phone or on the way to the server. The command, if there is one, is unaffected. */
export function createLocalFailure(error: unknown): FileFailure {
  if (error instanceof FileExpiredError) {
    return { message: "The server’s copy has expired. Retry to fetch it from the device.", recovery: "restart" };
  }
  if (error instanceof DeviceError) {
    return { message: LOCAL_ERRORS[error.code] ?? describeCommandError({ errorCode: error.code }), recovery: "resume" };
  }
  return { message: describeError(error), recovery: "resume" };
}

/** The other codes get `restart`. Sending the same request again cannot change a `none` failure. */
const RECOVERIES: Partial<Record<CommandErrorCode, FileFailure["recovery"]>> = {
  name_conflict: "resolveConflict",
  name_invalid: "none",
  name_too_long: "none",
  path_not_accessible: "none",
  path_not_found: "none",
  storage_root_protected: "none",
};

/** For a command that failed or expired. */
export function createCommandFailure(command: FileCommand): FileFailure {
  const recovery = (command.errorCode && RECOVERIES[command.errorCode]) ?? "restart";
  return { message: describeCommandFailure(command), recovery };
}
