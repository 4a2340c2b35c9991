import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { FilePicker } from "../FilePicker.ts";

export const androidFilePicker: FilePicker = {
  async pickFiles({ allowsMultiple, mimeTypes }) {
    // Without a copy, a file over the limit is refused at once and a large one needs no free space.
    const { assets } = await getDocumentAsync({
      multiple: allowsMultiple,
      type: mimeTypes,
      copyToCacheDirectory: false,
    });
    return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, sizeBytes: size ?? new File(uri).size }));
  },
};
