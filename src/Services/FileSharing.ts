import type { LocalFile } from "./FilePicker.ts";

/** Hands files that the app downloaded to the user. */
export type FileSharing = {
  /** Opens the system's share sheet. */
  shareFile(file: LocalFile): Promise<void>;
  /** Asks for a directory and copies `files` there, overwriting nothing. Resolves with false if the user cancels. */
  saveFiles(files: LocalFile[]): Promise<boolean>;
};
