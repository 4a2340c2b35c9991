import { Directory, File, FileMode } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { LocalFile } from "../FilePicker.ts";
import type { FileSharing } from "../FileSharing.ts";

const CHUNK_BYTES = 1024 * 1024;

/** `File.copy` refuses a name that is in use, or deletes that document first. */
async function copyContent(source: File, target: File): Promise<void> {
  const input = source.open(FileMode.ReadOnly);
  const output = target.open(FileMode.WriteOnly);
  try {
    for (let offset = 0; offset < source.size; offset += CHUNK_BYTES) {
      await output.writeBytes(await input.readBytes(CHUNK_BYTES));
    }
  } finally {
    input.close();
    output.close();
  }
}

async function saveFile({ uri, name }: LocalFile, directory: Directory): Promise<void> {
  const source = new File(uri);
  // The document provider numbers a name that is in use, and needs the type to keep the extension last.
  const target = directory.createFile(name, source.type || "application/octet-stream");
  try {
    await copyContent(source, target);
  } catch (error) {
    // A truncated file under the real name would pass for the download.
    target.delete();
    throw error;
  }
}

async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (error instanceof Error && "code" in error && error.code === "ERR_PICKER_CANCELLED") return null;
    throw error;
  }
}

export const androidFileSharing: FileSharing = {
  shareFile: ({ uri, name }) => shareAsync(uri, { dialogTitle: name }),

  async saveFiles(files) {
    const directory = await pickDirectory();
    if (directory === null) return false;
    for (const file of files) await saveFile(file, directory);
    return true;
  },
};
