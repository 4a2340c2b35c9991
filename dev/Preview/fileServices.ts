import { getDocumentAsync } from "expo-document-picker";
import type { FilePicker } from "../../src/Services/FilePicker.ts";
import type { FileSharing } from "../../src/Services/FileSharing.ts";
import type { LocalFiles } from "../Simulator/Files/localFiles.ts";
import { host } from "./host.ts";

/** Offers the host's own files to the simulated phone. */
export function createHostFilePicker(localFiles: LocalFiles): FilePicker {
  return {
    async pickFiles({ allowsMultiple, mimeTypes }) {
      const { assets } = await getDocumentAsync({ multiple: allowsMultiple, type: mimeTypes, base64: false });
      return (assets ?? []).map(({ uri, name, size = 0 }) =>
        localFiles.addDocument(name, size, async () => new Uint8Array(await (await fetch(uri)).arrayBuffer())),
      );
    },
  };
}

/** Both sheets hand the file to the host. */
export function createHostFileSharing(localFiles: LocalFiles): FileSharing {
  const shareFile: FileSharing["shareFile"] = async ({ uri, name }) => host.saveFile(name, await localFiles.read(uri));
  return {
    shareFile,
    async saveFiles(files) {
      for (const file of files) await shareFile(file);
      return true;
    },
  };
}
